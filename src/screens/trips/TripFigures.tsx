import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Trip } from '../../api/trips/trip.ts';
import { AppText } from '../../components/ui/AppText.tsx';
import { MetricTiles } from '../../components/ui/MetricTiles.tsx';
import { ScoreRing } from '../../components/ui/ScoreRing.tsx';
import { useCurrentTime } from '../../hooks/common/useCurrentTime.ts';
import { useSettings } from '../../hooks/common/useSettings.ts';
import { spacing } from '../../theme/metrics.ts';
import {
  describeTripMode,
  formatTripStart,
  getTripTitle,
  listRideMetrics,
} from '../../utils/describe-trip.ts';
import { TripNotice } from './TripNotice.tsx';

interface Props {
  trip: Trip;
}

export function TripFigures({ trip }: Props): ReactElement {
  const { units } = useSettings();
  const currentTime = useCurrentTime();

  return (
    <>
      <View style={styles.header}>
        <View style={styles.text}>
          <AppText role="heading" variant="title">
            {getTripTitle(trip)}
          </AppText>
          <AppText color="textSecondary">
            {formatTripStart(trip, currentTime)} · {describeTripMode(trip.mode)}
          </AppText>
        </View>
        {typeof trip.safetyScore === 'number' && <ScoreRing score={trip.safetyScore} />}
      </View>
      <MetricTiles metrics={listRideMetrics(trip, units)} />
      <TripNotice trip={trip} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
