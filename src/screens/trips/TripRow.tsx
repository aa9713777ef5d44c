import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createOutline } from '../../../core/trips/outline.ts';
import { useTrip } from '../../api/trips/trip-queries.ts';
import type { TripBasics, TripOverview } from '../../api/trips/trip.ts';
import { UnsentTag } from '../../components/sync/UnsentTag.tsx';
import { RideShape } from '../../components/trips/RideShape.tsx';
import { AppText } from '../../components/ui/AppText.tsx';
import { Card } from '../../components/ui/Card.tsx';
import { ScoreRing } from '../../components/ui/ScoreRing.tsx';
import { Touchable } from '../../components/ui/Touchable.tsx';
import { useCurrentTime } from '../../hooks/common/useCurrentTime.ts';
import { useSettings } from '../../hooks/common/useSettings.ts';
import { useTripWrite } from '../../hooks/trips/useTripWrite.ts';
import { spacing } from '../../theme/metrics.ts';
import { formatTripStart, getTripTitle } from '../../utils/describe-trip.ts';
import { formatDistance } from '../../utils/format-distance.ts';
import { formatDuration } from '../../utils/format-time.ts';

interface Props {
  trip: TripBasics & Partial<TripOverview>;
}

export function TripRow({ trip }: Props): ReactElement {
  const navigation = useNavigation();
  const { units } = useSettings();
  const currentTime = useCurrentTime();
  const write = useTripWrite(trip.id);

  return (
    <Touchable onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}>
      <Card style={styles.card}>
        {trip.outline ? (
          <RideShape outline={trip.outline} size="thumbnail" />
        ) : (
          <UnsentThumbnail trip={trip} />
        )}
        <View style={styles.text}>
          <AppText weight="700">{getTripTitle(trip)}</AppText>
          <AppText variant="detail" color="textSecondary">
            {formatTripStart(trip, currentTime)}
          </AppText>
          <AppText variant="label">
            {formatDistance(trip.distanceM, units)} · {formatDuration(trip.durationS)}
          </AppText>
          {write && <UnsentTag write={write} />}
        </View>
        {typeof trip.safetyScore === 'number' && <ScoreRing score={trip.safetyScore} size={44} />}
      </Card>
    </Touchable>
  );
}

function UnsentThumbnail({ trip }: Props): ReactElement {
  const { data } = useTrip(trip.id);
  return <RideShape outline={data ? createOutline([data.track]) : []} size="thumbnail" />;
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    paddingRight: spacing.lg,
  },
  text: { flex: 1, gap: spacing.xxs },
});
