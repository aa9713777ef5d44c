import type { ReactElement } from 'react';
import { View } from 'react-native';

import { defineStyles } from '../../theme/define-styles.ts';
import { radii, sizes, spacing } from '../../theme/metrics.ts';
import { AppText } from './AppText.tsx';
import { Touchable } from './Touchable.tsx';

interface Props<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Value[];
  value: Value;
  getLabel: (option: Value) => string;
  onChange: (value: Value) => void;
}

/** One choice among a few, side by side. */
export function OptionTabs<Value extends string>({
  label,
  options,
  value,
  getLabel,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.option, option === value && styles.selected]}
        >
          <AppText
            variant="label"
            color={option === value ? 'onPrimary' : 'textSecondary'}
            isCentered
            maxFontSizeMultiplier={1.4}
          >
            {getLabel(option)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  track: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: palette.inset,
  },
  option: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - spacing.xxs,
  },
  selected: { backgroundColor: palette.primary },
}));
