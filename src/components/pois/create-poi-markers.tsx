import type { Poi, PoiState } from '../../api/pois/usePois.ts';
import { i18n } from '../../i18n/i18n.ts';
import type { MapMarker, MapViewport } from '../../services/map/map-adapter.ts';
import { MARKER_COLORS } from '../../theme/map-palettes.ts';
import {
  canExpandClusters,
  clusterPoints,
  getClusterCamera,
  type ClusterCamera,
} from '../map/cluster-points.ts';
import { ClusterPin } from '../map/ClusterPin.tsx';
import { MapPin } from '../map/MapPin.tsx';
import { POI_ICONS } from './poi-icons.ts';

interface Handlers {
  selectPoi: (poi: Poi) => void;
  moveCamera: (camera: ClusterCamera) => void;
}

export function createPoiMarkers(
  { items, clusters }: Pick<PoiState, 'items' | 'clusters'>,
  viewport: MapViewport,
  { selectPoi, moveCamera }: Handlers,
): MapMarker[] {
  return clusterPoints([...items, ...clusters], viewport).map((cluster) => {
    const { id, position, count, members } = cluster;
    const [member] = members;
    if ('category' in member && (count === 1 || !canExpandClusters(viewport))) {
      return {
        id: `poi:${member.id}`,
        position,
        view: <MapPin color={MARKER_COLORS.poi} icon={POI_ICONS[member.category]} />,
        accessibilityLabel: describePoi(member),
        onPress: () => selectPoi(member),
      };
    }
    return {
      id: `poi-cluster:${id}`,
      position,
      view: <ClusterPin color={MARKER_COLORS.poi} count={count} />,
      accessibilityLabel: i18n.t('pois.cluster', { count }),
      onPress: () => moveCamera(getClusterCamera(cluster, viewport)),
    };
  });
}

function describePoi({ name, category: categoryKey }: Poi): string {
  const category = i18n.t(`pois.categories.${categoryKey}`);
  return name ? i18n.t('pois.namedMarker', { category, name }) : category;
}
