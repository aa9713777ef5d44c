import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../../theme/define-styles.ts';
import { radii, shadows, sizes, spacing } from '../../theme/metrics.ts';
import { usePalette } from '../../theme/usePalette.ts';
import { AppText } from './AppText.tsx';
import { Icon, type IconName } from './Icon.tsx';
import { Touchable } from './Touchable.tsx';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Makes the chip a checkbox. Without it, the chip is a button. */
  isSelected?: boolean;
  /** For a chip that sits on a map. */
  isFloating?: boolean;
}

export function Chip({ label, onPress, icon, isSelected, isFloating }: Props): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'text';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isFloating && styles.floating, isSelected && styles.selected]}>
        {icon && <Icon name={icon} color={palette[color]} size={16} />}
        <AppText variant="label" color={color} maxFontSizeMultiplier={1.5}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    backgroundColor: palette.inset,
  },
  floating: { backgroundColor: palette.surface, boxShadow: shadows.low },
  selected: { backgroundColor: palette.primary },
}));
