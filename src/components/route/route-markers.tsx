import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { i18n } from '../../i18n/i18n.ts';
import type { MapMarker } from '../../services/map/map-adapter.ts';
import { MARKER_COLORS } from '../../theme/map-palettes.ts';
import { MapPin } from '../map/MapPin.tsx';
import { PositionDot } from '../map/PositionDot.tsx';
import { StopPin } from './StopPin.tsx';

/** Above the pins of hazards and points of interest. */
export const WAYPOINT_Z_INDEX = 5;

export function createOriginMarker(position: LatLng): MapMarker {
  return {
    id: 'origin',
    position,
    view: <PositionDot />,
    accessibilityLabel: i18n.t('planner.waypoints.origin'),
    zIndex: WAYPOINT_Z_INDEX,
  };
}

export function createStopMarkers(stops: readonly LatLng[]): MapMarker[] {
  return stops.map((position, index) => ({
    id: `stop-${index}`,
    position,
    view: <StopPin index={index} />,
    accessibilityLabel: i18n.t('planner.waypoints.stop', { number: index + 1 }),
    zIndex: WAYPOINT_Z_INDEX,
  }));
}

export function createDestinationMarker(position: LatLng): MapMarker {
  return {
    id: 'destination',
    position,
    view: <MapPin color={MARKER_COLORS.destination} icon="flag" />,
    accessibilityLabel: i18n.t('planner.waypoints.destination'),
    zIndex: WAYPOINT_Z_INDEX,
  };
}
