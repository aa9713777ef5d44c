import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/ui/AppText.tsx';
import { spacing } from '../../theme/metrics.ts';

interface Props {
  emblem?: ReactNode;
  title: string;
  message: string;
}

export function StepHeading({ emblem, title, message }: Props): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        {emblem}
        <AppText role="heading" variant="title" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, marginBottom: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
