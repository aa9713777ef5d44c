import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { BoundingBox } from '../../../core/geo/bounding-box.ts';
import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { CityMap } from '../../components/map/CityMap.tsx';
import { PositionDot } from '../../components/map/PositionDot.tsx';
import { Tag } from '../../components/ui/Tag.tsx';
import type { MapLine } from '../../services/map/map-adapter.ts';
import type { OfflineArea } from '../../store/packs/offline-areas.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { radii, spacing } from '../../theme/metrics.ts';
import { usePalette } from '../../theme/usePalette.ts';

const WINDOW_HEIGHT_SHARE = 0.3;

export function useAreaMapHeight(): number {
  return useWindowDimensions().height * WINDOW_HEIGHT_SHARE;
}

interface Props {
  areas: OfflineArea[];
  selectedArea: OfflineArea;
  position?: LatLng;
}

/** Outlines the selected area, and with dots every area that is on the phone. */
export function AreaMap({ areas, selectedArea, position }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const height = useAreaMapHeight();
  const color = usePalette().primary;
  const { bbox, name } = selectedArea.pack;
  const readyOutlines = areas
    .flatMap(({ readyPack }) => readyPack ?? [])
    .map((pack) => ({ ...createOutline(pack.id, pack.bbox, color), isDashed: true }));
  const accessibilityLabel = t('offline.yourPosition');

  return (
    <View style={[styles.frame, { height }]}>
      <CityMap
        camera={{ bounds: bbox }}
        lines={[...readyOutlines, createOutline('selection', bbox, color)]}
        markers={
          position && [{ id: 'position', position, view: <PositionDot />, accessibilityLabel }]
        }
        isInteractive={false}
      />
      <View aria-hidden style={styles.name}>
        <Tag label={name} tone="primary" />
      </View>
    </View>
  );
}

function createOutline(
  id: string,
  [west, south, east, north]: BoundingBox,
  color: string,
): MapLine {
  const corners = [
    { lat: south, lng: west },
    { lat: south, lng: east },
    { lat: north, lng: east },
    { lat: north, lng: west },
  ];
  return { id, points: [...corners, corners[0]], color, width: 2.5 };
}

const useStyles = defineStyles((palette) => ({
  frame: {
    marginHorizontal: spacing.lg,
    marginVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
    overflow: 'hidden',
  },
  name: { alignItems: 'flex-start', padding: spacing.sm },
}));
