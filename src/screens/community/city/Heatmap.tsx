import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { computeBoundingBox } from '../../../../core/geo/bounding-box.ts';
import type { HeatmapStreet } from '../../../api/community/community-queries.ts';
import { Notice } from '../../../components/feedback/Notice.tsx';
import { CityMap } from '../../../components/map/CityMap.tsx';
import { AppText } from '../../../components/ui/AppText.tsx';
import { MARKER_COLORS } from '../../../theme/map-palettes.ts';
import { radii } from '../../../theme/metrics.ts';

interface Props {
  /** Most ridden first. */
  streets: readonly HeatmapStreet[];
  isInteractive: boolean;
}

export function Heatmap({ streets, isInteractive }: Props): ReactElement {
  const { t } = useTranslation();
  if (streets.length === 0)
    return (
      <Notice icon="eye-off-outline" tone="neutral" message={t('community.city.heatmapEmpty')} />
    );

  const bounds = computeBoundingBox(streets.flatMap(({ polyline }) => polyline));
  const lines = streets.map(({ polyline, rideCount }, index) => {
    const intensity = rideCount / streets[0].rideCount;
    return {
      id: `heatmap-${index}`,
      points: polyline,
      color: MARKER_COLORS.position,
      width: 2 + 4 * intensity,
      opacity: 0.5 + 0.5 * intensity,
    };
  });

  return (
    <>
      <View style={styles.map}>
        <CityMap camera={{ bounds, durationMs: 0 }} lines={lines} isInteractive={isInteractive} />
      </View>
      <AppText variant="caption" color="textSecondary">
        {t('community.city.heatmapLegend')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1, minHeight: 260, borderRadius: radii.control, overflow: 'hidden' },
});
