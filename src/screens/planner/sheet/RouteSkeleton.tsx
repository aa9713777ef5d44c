import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../../components/feedback/Skeleton.tsx';
import { radii, spacing } from '../../../theme/metrics.ts';

export const COMPARISON_HEIGHT = 38;

/** As tall as the summary that replaces it, so that the sheet does not jump. */
export function RouteSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.row}>
        <View style={styles.figures}>
          <SkeletonBlock width="70%" height={24} />
          <SkeletonBlock width="55%" height={14} />
        </View>
        <SkeletonBlock width={56} height={56} borderRadius={radii.full} />
      </View>
      <SkeletonBlock height={COMPARISON_HEIGHT} borderRadius={radii.control} />
      <SkeletonBlock height={10} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingTop: spacing.md, paddingBottom: 22 },
  row: { flexDirection: 'row', alignItems: 'center' },
  figures: { flex: 1, gap: spacing.sm },
});
