import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MAX_RIDING_FONT_SCALE, radii, sizes, spacing } from '../../theme/metrics.ts';
import { TONES, type ColorName } from '../../theme/palettes.ts';
import { usePalette } from '../../theme/usePalette.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

type Variant = 'primary' | 'secondary' | 'neutral' | 'text' | 'danger' | 'dangerSecondary';

const VARIANTS: Record<Variant, { content: ColorName; fill?: ColorName }> = {
  primary: { content: 'onPrimary', fill: 'primary' },
  secondary: TONES.primary,
  neutral: { content: 'text', fill: 'inset' },
  text: { content: 'primary' },
  danger: { content: 'onDanger', fill: 'danger' },
  dangerSecondary: TONES.danger,
};

const HEIGHTS = { compact: sizes.touchTarget, regular: sizes.control, riding: sizes.ridingTarget };

interface Props {
  label: string;
  onPress: () => void;
  variant?: Variant;
  size?: keyof typeof HEIGHTS;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for a screen reader, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const { content, fill } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { minHeight: HEIGHTS[size], backgroundColor: fill && palette[fill] },
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={palette[content]} />}
      {icon && !isBusy && <Icon name={icon} color={palette[content]} />}
      <AppText
        variant={size === 'compact' ? 'body' : 'heading'}
        weight="600"
        color={content}
        isCentered
        maxFontSizeMultiplier={size === 'riding' ? MAX_RIDING_FONT_SCALE : 1.5}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  label: { flexShrink: 1 },
});
