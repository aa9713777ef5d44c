import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { defineStyles } from '../../theme/define-styles.ts';
import { radii, spacing } from '../../theme/metrics.ts';

export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  return <View {...viewProps} style={[useStyles().card, style]} />;
}

const useStyles = defineStyles((palette) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}));
