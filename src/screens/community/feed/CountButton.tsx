import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../components/ui/AppText.tsx';
import { Icon, type IconName } from '../../../components/ui/Icon.tsx';
import { Touchable } from '../../../components/ui/Touchable.tsx';
import { defineStyles } from '../../../theme/define-styles.ts';
import { radii, sizes, spacing } from '../../../theme/metrics.ts';
import { usePalette } from '../../../theme/usePalette.ts';

interface Props {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  icon?: IconName;
  emoji?: string;
  count?: number;
  /** Makes the button a checkbox. */
  isSelected?: boolean;
}

export function CountButton({
  label,
  onPress,
  icon,
  emoji,
  count = 0,
  isSelected,
}: Props): ReactElement {
  const palette = usePalette();
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textSecondary';

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.pill, isSelected && styles.selected]}>
        {icon ? <Icon name={icon} color={palette[color]} size={18} /> : <AppText>{emoji}</AppText>}
        {count > 0 && (
          <AppText variant="label" color={color}>
            {count}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minWidth: sizes.touchTarget,
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 9,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: palette.inset,
    backgroundColor: palette.inset,
  },
  selected: { borderColor: palette.primary, backgroundColor: palette.primaryTint },
}));
