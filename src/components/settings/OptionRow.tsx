import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics.ts';
import type { IconName } from '../ui/Icon.tsx';
import { ListRow } from '../ui/ListRow.tsx';
import { OptionTabs } from '../ui/OptionTabs.tsx';

interface Props<Value extends string> extends ComponentProps<typeof OptionTabs<Value>> {
  icon: IconName;
  subtitle?: string;
}

/** A setting whose few choices sit under its title. */
export function OptionRow<Value extends string>({
  icon,
  subtitle,
  ...tabs
}: Props<Value>): ReactElement {
  return (
    <View>
      <ListRow icon={icon} title={tabs.label} subtitle={subtitle} style={styles.title} />
      <View style={styles.tabs}>
        <OptionTabs {...tabs} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { paddingBottom: spacing.sm },
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
