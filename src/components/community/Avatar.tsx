import { sumBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../theme/metrics.ts';
import { TONES } from '../../theme/palettes.ts';
import { usePalette } from '../../theme/usePalette.ts';
import { AppText } from '../ui/AppText.tsx';

const AVATAR_TONES = [TONES.primary, TONES.accent, TONES.warning];

interface Props {
  name: string;
  size?: number;
}

/** The initials of a name's first and last word, on a colour that the name determines. */
export function Avatar({ name, size = 40 }: Props): ReactElement {
  const palette = usePalette();
  const toneIndex = sumBy([...name], (character) => character.charCodeAt(0)) % AVATAR_TONES.length;
  const { content, fill } = AVATAR_TONES[toneIndex];
  const [firstInitial, ...otherInitials] = name.split(/\s+/).map((word) => [...word][0]);

  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: palette[fill] }]}
    >
      <AppText
        weight="700"
        color={content}
        allowFontScaling={false}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5, textTransform: 'uppercase' }}
      >
        {firstInitial}
        {otherInitials.at(-1)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.full },
});
