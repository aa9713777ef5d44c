import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { HazardType } from '../../../core/hazards/hazard.ts';
import { MARKER_COLORS } from '../../theme/map-palettes.ts';
import { radii } from '../../theme/metrics.ts';
import { Icon } from '../ui/Icon.tsx';
import { HAZARD_ICONS } from './hazard-icons.ts';

interface Props {
  type: HazardType;
}

/** The large form of a hazard's pin, for banners and sheets. */
export function HazardBadge({ type }: Props): ReactElement {
  return (
    <View style={styles.badge}>
      <Icon name={HAZARD_ICONS[type]} color={MARKER_COLORS.onHazard} size={24} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: 46,
    height: 46,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: MARKER_COLORS.hazard,
  },
});
