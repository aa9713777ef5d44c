import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/ui/AppText.tsx';
import { IconCircle } from '../../components/ui/IconCircle.tsx';
import { useAnnouncement } from '../../hooks/common/useAnnouncement.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { MAX_RIDING_FONT_SCALE, radii, shadows, sizes, spacing } from '../../theme/metrics.ts';

const STATUS_ICONS = {
  locating: { icon: 'locate', tone: 'neutral' },
  recording: { icon: 'radio-button-on', tone: 'danger' },
  approaching: { icon: 'navigate', tone: 'primary' },
  'wrong-direction': { icon: 'material:arrow-u-down-left-bold', tone: 'warning' },
  'off-route': { icon: 'material:map-marker-path', tone: 'warning' },
  arrived: { icon: 'flag', tone: 'primary' },
} as const;

interface Props {
  status: keyof typeof STATUS_ICONS;
  message: string;
}

export function StatusBanner({ status, message }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`ride.banner.${status}.title`);
  useAnnouncement(title);

  return (
    <View accessible style={styles.banner}>
      <IconCircle {...STATUS_ICONS[status]} size={sizes.ridingTarget} />
      <View style={styles.text}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText
          variant="heading"
          weight="400"
          color="textSecondary"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_RIDING_FONT_SCALE}
        >
          {message}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
    boxShadow: shadows.floating,
  },
  text: { flex: 1 },
}));
