import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../../theme/define-styles.ts';
import { radii } from '../../theme/metrics.ts';

interface Props {
  /** The accessible name. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  height?: number;
}

export function ProgressBar({ label, fraction, height = 10 }: Props): ReactElement {
  const styles = useStyles();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, height }]} />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: { borderRadius: radii.full, backgroundColor: palette.inset, overflow: 'hidden' },
  fill: { borderRadius: radii.full, backgroundColor: palette.primary },
}));
