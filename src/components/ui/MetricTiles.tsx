import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme/metrics.ts';
import { AppText } from './AppText.tsx';
import { Card } from './Card.tsx';

const MIN_TILE_WIDTH = 84;

interface Props {
  metrics: readonly { label: string; value: string }[];
}

/** A row of figures, which wraps at a large font size. */
export function MetricTiles({ metrics }: Props): ReactElement {
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;

  return (
    <View style={styles.row}>
      {metrics.map(({ label, value }) => (
        <Card key={label} accessible style={[styles.tile, { flexBasis }]}>
          <AppText variant="metric" isCentered>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered>
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
