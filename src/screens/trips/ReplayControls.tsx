import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/ui/Button.tsx';
import { IconButton } from '../../components/ui/IconButton.tsx';
import type { Replay } from '../../hooks/trips/useReplay.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { sizes, spacing } from '../../theme/metrics.ts';
import { usePalette } from '../../theme/usePalette.ts';

interface Props {
  replay: Replay;
}

export function ReplayControls({ replay }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const { isPlaying, speed } = replay;

  return (
    <View style={styles.bar}>
      <IconButton
        icon={isPlaying ? 'pause' : 'play'}
        label={t(isPlaying ? 'trips.replay.pause' : 'trips.replay.play')}
        color="onPrimary"
        onPress={replay.togglePlaying}
        style={styles.play}
      />
      <Slider
        accessibilityLabel={t('trips.replay.position')}
        value={replay.elapsedS}
        maximumValue={replay.durationS}
        tapToSeek
        onSlidingStart={replay.pause}
        onValueChange={replay.seek}
        minimumTrackTintColor={palette.primary}
        maximumTrackTintColor={palette.borderStrong}
        thumbTintColor={palette.primary}
        style={styles.slider}
      />
      <Button
        label={t('trips.replay.speed', { speed })}
        accessibilityLabel={t('trips.replay.speedLabel', { speed })}
        variant="neutral"
        size="compact"
        onPress={replay.cycleSpeed}
        style={styles.speed}
      />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.border,
    backgroundColor: palette.surface,
  },
  play: { backgroundColor: palette.primary },
  slider: { flex: 1, height: sizes.touchTarget },
  speed: { minWidth: 60, paddingHorizontal: spacing.sm },
}));
