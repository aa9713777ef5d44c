import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TRIP_WRITE } from '../../api/trips/trip-write.ts';
import { SignInPanel } from '../../components/account/SignInPanel.tsx';
import { CardList } from '../../components/ui/CardList.tsx';
import { useQueuedWrites } from '../../hooks/sync/useQueuedWrites.ts';
import { GuestTripNotice } from './GuestTripNotice.tsx';
import { TripRow } from './TripRow.tsx';

export function GuestTripList(): ReactElement {
  const { t } = useTranslation();
  const trips = useQueuedWrites(TRIP_WRITE)
    .map(({ payload }) => payload)
    .reverse();

  return (
    <CardList
      data={trips}
      renderItem={({ item }) => <TripRow trip={item} />}
      ListHeaderComponent={trips.length > 0 ? <GuestTripNotice /> : null}
      ListEmptyComponent={
        <SignInPanel
          icon="bicycle-outline"
          title={t('trips.signedOut.title')}
          message={t('trips.signedOut.message')}
        />
      }
    />
  );
}
