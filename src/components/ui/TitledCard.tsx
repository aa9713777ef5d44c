import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/metrics.ts';
import { AppText } from './AppText.tsx';
import { Card } from './Card.tsx';

interface Props {
  title: string;
  /** Shown at the end of the title's line. */
  detail?: string;
  children: ReactNode;
}

export function TitledCard({ title, detail, children }: Props): ReactElement {
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="label" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
