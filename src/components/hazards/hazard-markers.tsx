import { i18n } from '../../i18n/i18n.ts';
import type { MapMarker } from '../../services/map/map-adapter.ts';
import type { VisibleHazard } from '../../store/hazards/hazard-selectors.ts';
import { MARKER_COLORS } from '../../theme/map-palettes.ts';
import { PALETTES } from '../../theme/palettes.ts';
import type { PointCluster } from '../map/cluster-points.ts';
import { ClusterPin } from '../map/ClusterPin.tsx';
import { MapPin } from '../map/MapPin.tsx';
import { WAYPOINT_Z_INDEX } from '../route/route-markers.tsx';
import { HAZARD_ICONS } from './hazard-icons.ts';

/** Above the rider's dot, which would otherwise hide a hazard reported where the rider stands. */
const CLUSTER_Z_INDEX = WAYPOINT_Z_INDEX + 1;

const PIN_COLORS = { color: MARKER_COLORS.hazard, contentColor: MARKER_COLORS.onHazard };

export function createHazardClusterMarker(cluster: PointCluster<VisibleHazard>): MapMarker {
  const { id, position, count, members } = cluster;
  if (count === 1) return { ...createHazardMarker(members[0]), zIndex: CLUSTER_Z_INDEX };

  return {
    id: `hazards-${id}`,
    position,
    zIndex: CLUSTER_Z_INDEX,
    accessibilityLabel: i18n.t('hazards.cluster', { count }),
    view: <ClusterPin {...PIN_COLORS} count={count} />,
  };
}

export function createHazardMarker(hazard: VisibleHazard): MapMarker {
  const { id, lat, lng, unsentReport } = hazard;
  const type = i18n.t(`hazards.types.${hazard.type}`);

  return {
    id: `hazard-${id}${unsentReport ? '-unsent' : ''}`,
    position: { lat, lng },
    accessibilityLabel: unsentReport ? i18n.t('hazards.unsentPin', { type }) : type,
    view: unsentReport ? (
      <MapPin {...PIN_COLORS} icon="cloud-upload" color={PALETTES.light.warningTint} />
    ) : (
      <MapPin {...PIN_COLORS} icon={HAZARD_ICONS[hazard.type]} />
    ),
  };
}
