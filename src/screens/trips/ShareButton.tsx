import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import type { Trip } from '../../api/trips/trip.ts';
import { Button } from '../../components/ui/Button.tsx';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.ts';
import { useRequireSignIn } from '../../hooks/account/useRequireSignIn.ts';
import { ShareSheet } from './ShareSheet.tsx';

interface Props {
  trip: Trip;
  style?: StyleProp<ViewStyle>;
}

export function ShareButton({ trip, style }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const requireSignIn = useRequireSignIn();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      {trip.shared ? (
        <Button
          label={t('trips.share.openFeed')}
          icon="people-outline"
          onPress={() =>
            navigation.navigate(
              'Tabs',
              { screen: 'Community', params: { section: 'feed' } },
              { pop: true },
            )
          }
          style={style}
        />
      ) : (
        <Button
          label={t('trips.share.action')}
          icon="share-outline"
          onPress={() => requireSignIn(() => setIsSheetOpen(true))}
          style={style}
        />
      )}
      {isSheetOpen && user && (
        <ShareSheet
          tripId={trip.id}
          authorName={user.displayName}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
