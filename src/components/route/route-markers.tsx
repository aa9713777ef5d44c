import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { i18n } from '../../i18n/i18n.ts';
import type { MapMarker } from '../../services/map/map-adapter.ts';
import { MARKER_COLORS } from '../../theme/map-palettes.ts';
import { MapPin } from '../map/MapPin.tsx';
import { PositionDot } from '../map/PositionDot.tsx';
import { StopPin } from './StopPin.tsx';

/** Above the pins of hazards and points of interest. */
export const WAYPOINT_Z_INDEX = 5;

/** An origin away from the rider is a pin, so that it is not mistaken for the rider's position. */
export function createOriginMarker(position: LatLng, isAtRider = true): MapMarker {
  return {
    id: isAtRider ? 'rider' : 'origin',
    position,
    view: isAtRider ? <PositionDot /> : <MapPin color={MARKER_COLORS.position} icon="bicycle" />,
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
