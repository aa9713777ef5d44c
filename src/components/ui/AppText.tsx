import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ColorName } from '../../theme/palettes.ts';
import { textStyles } from '../../theme/text-styles.ts';
import { usePalette } from '../../theme/usePalette.ts';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  weight?: '400' | '500' | '600' | '700';
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  style,
  ...textProps
}: Props): ReactElement {
  const palette = usePalette();
  const isLarge = variant === 'display' || variant === 'title' || variant === 'metric';

  return (
    <Text
      maxFontSizeMultiplier={isLarge ? 1.5 : 2}
      {...textProps}
      style={[
        textStyles[variant],
        { color: palette[color] },
        weight && { fontWeight: weight },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
