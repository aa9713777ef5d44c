import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '../../theme/metrics.ts';
import { usePalette } from '../../theme/usePalette.ts';

interface SkeletonProps {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A loading state made of blocks in the shape of the content. */
export function Skeleton({ children, style }: SkeletonProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('status.loading')}
      style={[{ gap: spacing.md }, style]}
    >
      {children}
    </View>
  );
}

interface BlockProps {
  height: number;
  width?: DimensionValue;
  borderRadius?: number;
  flex?: number;
}

export function SkeletonBlock({ borderRadius = radii.small, ...size }: BlockProps): ReactElement {
  const backgroundColor = usePalette().border;
  return <View style={{ ...size, borderRadius, backgroundColor, opacity: 0.55 }} />;
}
