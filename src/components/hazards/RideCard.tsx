import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MARKER_COLORS } from '../../theme/map-palettes.ts';
import { shadows, spacing } from '../../theme/metrics.ts';
import { Card } from '../ui/Card.tsx';

interface Props {
  children: ReactNode;
}

/** The amber-edged card in which Navigation shows anything about a hazard. */
export function RideCard({ children }: Props): ReactElement {
  return <Card style={styles.card}>{children}</Card>;
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderColor: MARKER_COLORS.hazard, boxShadow: shadows.floating },
});
