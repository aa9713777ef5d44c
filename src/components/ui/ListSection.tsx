import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { defineStyles } from '../../theme/define-styles.ts';
import { spacing } from '../../theme/metrics.ts';
import { AppText } from './AppText.tsx';
import { Card } from './Card.tsx';

interface Props {
  title?: string;
  footer?: string;
  children: ReactNode;
}

/** Rows that share a card, with a divider between each two. */
export function ListSection({ title, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={styles.section}>
      {title !== undefined && (
        <AppText role="heading" variant="section" color="textSecondary" style={styles.text}>
          {title}
        </AppText>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </Card>
      {footer !== undefined && (
        <AppText variant="caption" color="textSecondary" style={styles.text}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  section: { gap: spacing.sm },
  text: { paddingHorizontal: spacing.xs },
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  divider: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: palette.border },
}));
