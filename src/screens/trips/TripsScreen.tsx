import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/ui/Screen.tsx';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.ts';
import { GuestTripList } from './GuestTripList.tsx';
import { TripList } from './TripList.tsx';

export function TripsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <Screen isTab title={t('tabs.Trips')} isScrollable={false}>
      {user ? <TripList /> : <GuestTripList />}
    </Screen>
  );
}
