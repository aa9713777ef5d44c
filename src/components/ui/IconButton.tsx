import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { defineStyles } from '../../theme/define-styles.ts';
import { radii, shadows, sizes } from '../../theme/metrics.ts';
import type { ColorName } from '../../theme/palettes.ts';
import { usePalette } from '../../theme/usePalette.ts';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface Props {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `floating` sits on a map; `inset` sits beside a `Button`. */
  variant?: 'plain' | 'floating' | 'inset';
  size?: number;
  color?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = sizes.touchTarget,
  color = 'text',
  isDisabled,
  style,
}: Props): ReactElement {
  const palette = usePalette();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], { width: size, height: size }, style]}
    >
      <Icon name={icon} color={palette[color]} size={size >= sizes.ridingTarget ? 26 : 22} />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: { alignItems: 'center', justifyContent: 'center' },
  plain: { borderRadius: radii.full },
  floating: {
    borderRadius: radii.full,
    backgroundColor: palette.surface,
    boxShadow: shadows.floating,
  },
  inset: { borderRadius: radii.control, backgroundColor: palette.inset },
}));
