import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme/metrics.ts';
import { TONES, type Tone } from '../../theme/palettes.ts';
import { usePalette } from '../../theme/usePalette.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';

interface Props {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

/** A tinted pill of metadata. It cannot be pressed. */
export function Tag({ label, icon, tone = 'neutral' }: Props): ReactElement {
  const palette = usePalette();
  const { content, fill } = TONES[tone];

  return (
    <View style={[styles.tag, { backgroundColor: palette[fill] }]}>
      {icon && <Icon name={icon} color={palette[content]} size={13} />}
      <AppText variant="caption" weight="600" color={content} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  label: { flexShrink: 1 },
});
