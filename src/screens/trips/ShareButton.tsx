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
  const user = useCurrentUser();
  const requireSignIn = useRequireSignIn();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        label={t(trip.shared ? 'trips.share.done' : 'trips.share.action')}
        icon={trip.shared ? 'checkmark' : 'share-outline'}
        variant={trip.shared ? 'neutral' : 'primary'}
        isDisabled={trip.shared}
        onPress={() => requireSignIn(() => setIsSheetOpen(true))}
        style={style}
      />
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
