import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useAnnouncement } from '../../hooks/common/useAnnouncement.ts';
import { radii, sizes, spacing } from '../../theme/metrics.ts';
import { TONES, type Tone } from '../../theme/palettes.ts';
import { usePalette } from '../../theme/usePalette.ts';
import { AppText } from '../ui/AppText.tsx';
import { Icon, type IconName } from '../ui/Icon.tsx';
import { Touchable } from '../ui/Touchable.tsx';

interface Props {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  /** Has a screen reader speak `message`. Defaults to true for a warning or a failure. */
  isAnnounced?: boolean;
  textProps?: Pick<ComponentProps<typeof AppText>, 'variant' | 'maxFontSizeMultiplier'>;
  style?: StyleProp<ViewStyle>;
}

/** A tinted line of information within a screen. */
export function Notice({
  icon,
  message,
  tone = 'primary',
  action,
  isAnnounced = tone === 'warning' || tone === 'danger',
  textProps,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const { content, fill } = TONES[tone];
  useAnnouncement(isAnnounced ? message : undefined);

  return (
    <View style={[styles.notice, { backgroundColor: palette[fill] }, style]}>
      <Icon name={icon} color={palette[content]} size={17} />
      <AppText variant="label" color={content} {...textProps} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="label" weight="700" color={content} style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: {
    minWidth: sizes.touchTarget,
    maxWidth: '40%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
});
