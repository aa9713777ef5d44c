import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../src/components/ui/AppText.tsx';
import { Chip } from '../../src/components/ui/Chip.tsx';
import { spacing } from '../../src/theme/metrics.ts';

interface Props<Value> {
  title: string;
  /** Keyed by label. */
  choices: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceRow<Value>({ title, choices, value, onChange }: Props<Value>): ReactElement {
  return (
    <View style={styles.row}>
      <AppText weight="500">{title}</AppText>
      <View style={styles.choices}>
        {Object.entries(choices).map(([label, choice]) => (
          <Chip
            key={label}
            label={label}
            isSelected={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
