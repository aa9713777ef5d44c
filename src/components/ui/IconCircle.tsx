import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/metrics.ts';
import { TONES, type Tone } from '../../theme/palettes.ts';
import { usePalette } from '../../theme/usePalette.ts';
import { Icon, type IconName } from './Icon.tsx';

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({ icon, tone = 'primary', size = 34 }: Props): ReactElement {
  const palette = usePalette();
  const { content, fill } = TONES[tone];

  return (
    <View style={[styles.circle, { width: size, height: size, backgroundColor: palette[fill] }]}>
      <Icon name={icon} color={palette[content]} size={Math.round(size * 0.35 + 6)} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
