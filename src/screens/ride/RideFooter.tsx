import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/ui/AppText.tsx';
import { Button } from '../../components/ui/Button.tsx';
import { useCurrentTime } from '../../hooks/common/useCurrentTime.ts';
import { useSettings } from '../../hooks/common/useSettings.ts';
import { useAppSelector } from '../../store/hooks.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { MAX_RIDING_FONT_SCALE, radii, spacing } from '../../theme/metrics.ts';
import { describeRide } from './describe-ride.ts';

interface Props {
  isEnding: boolean;
  onEnd: () => void;
  onHeightChange: (height: number) => void;
}

export function RideFooter({ isEnding, onEnd, onHeightChange }: Props): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { units } = useSettings();
  const currentTime = useCurrentTime();
  const ride = useAppSelector((state) => state.ride.active);
  if (!ride) return null;

  const { headline, details, accessibilityLabel } = describeRide(ride, units, currentTime);
  const hasArrived = ride.progress?.status === 'arrived';

  return (
    <View
      style={[styles.footer, { paddingBottom: insets.bottom + spacing.lg }]}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <View accessible aria-label={accessibilityLabel} style={styles.figures}>
        <AppText
          variant="display"
          color="primary"
          maxFontSizeMultiplier={MAX_RIDING_FONT_SCALE}
          style={styles.figure}
        >
          {headline}
        </AppText>
        <AppText
          variant="heading"
          weight="400"
          color="textSecondary"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_RIDING_FONT_SCALE}
          style={styles.figure}
        >
          {details.join(' · ')}
        </AppText>
      </View>
      <Button
        label={t(hasArrived ? 'ride.controls.finish' : 'ride.controls.end')}
        variant={hasArrived ? 'primary' : 'danger'}
        size="riding"
        isBusy={isEnding}
        onPress={onEnd}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: palette.surface,
    boxShadow: `0 -1px 0 ${palette.border}`,
  },
  figures: { flex: 1 },
  figure: { fontVariant: ['tabular-nums'] },
  button: { paddingHorizontal: spacing.xl, borderRadius: radii.full },
}));
