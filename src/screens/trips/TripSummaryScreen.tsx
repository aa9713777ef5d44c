import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.ts';
import { spacing } from '../../theme/metrics.ts';
import { ShareButton } from './ShareButton.tsx';
import { TripFigures } from './TripFigures.tsx';
import { TripLayout } from './TripLayout.tsx';
import { TripLoader } from './TripLoader.tsx';
import { TripRewards } from './TripRewards.tsx';

export function TripSummaryScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const closeSummary = (): void => navigation.dispatch(StackActions.popToTop());

  return (
    <TripLoader tripId={route.params.tripId}>
      {(trip) => (
        <TripLayout
          trip={trip}
          exitButton={
            <IconButton
              icon="close"
              variant="floating"
              label={t('actions.close')}
              onPress={closeSummary}
            />
          }
          footer={
            <>
              <View style={styles.actions}>
                <Button
                  label={t('actions.done')}
                  variant="secondary"
                  onPress={closeSummary}
                  style={styles.action}
                />
                <ShareButton trip={trip} style={styles.action} />
              </View>
              <AppText
                variant="caption"
                color="textSecondary"
                isCentered
                maxFontSizeMultiplier={1.3}
              >
                {t('trips.share.promise')}
              </AppText>
            </>
          }
        >
          <TripFigures trip={trip} />
          {user && trip.countedDistanceM !== undefined && (
            <TripRewards tripId={trip.id} countedDistanceM={trip.countedDistanceM} />
          )}
        </TripLayout>
      )}
    </TripLoader>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
