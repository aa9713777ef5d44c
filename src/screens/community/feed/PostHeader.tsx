import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Post } from '../../../api/community/community-queries.ts';
import { RideShape } from '../../../components/trips/RideShape.tsx';
import { AppText } from '../../../components/ui/AppText.tsx';
import { useSettings } from '../../../hooks/common/useSettings.ts';
import { spacing } from '../../../theme/metrics.ts';
import { describeTripMode } from '../../../utils/describe-trip.ts';
import { formatDistance } from '../../../utils/format-distance.ts';

interface Props {
  post: Post;
}

/** The short form of a post, which leaves room for its comments above the keyboard. */
export function PostHeader({ post: { authorName, caption, ride } }: Props): ReactElement {
  const { units } = useSettings();

  return (
    <View accessible style={styles.header}>
      {ride.outline.length > 0 && <RideShape outline={ride.outline} size="thumbnail" />}
      <View style={styles.text}>
        <AppText weight="700">{authorName}</AppText>
        <AppText variant="detail" color="textSecondary">
          {formatDistance(ride.distanceM, units)} · {describeTripMode(ride.mode)}
        </AppText>
        {caption !== '' && <AppText numberOfLines={3}>{caption}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
  text: { flex: 1, gap: spacing.xxs },
});
