import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton.tsx';
import { radii, spacing } from '../../theme/metrics.ts';
import { useAreaMapHeight } from './AreaMap.tsx';

export function OfflineMapsSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.content}>
      <SkeletonBlock height={useAreaMapHeight()} borderRadius={radii.card} />
      <SkeletonBlock height={18} width="55%" />
      <SkeletonBlock height={14} width="85%" />
      <SkeletonBlock height={180} borderRadius={radii.card} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
});
