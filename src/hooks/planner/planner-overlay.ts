import type { LatLng } from '../../../core/geo/lat-lng.ts';
import type { WaypointRole } from './route-draft.ts';

/** The one search or sheet that covers the Planner. */
export type PlannerOverlay =
  | { kind: 'search'; target: WaypointRole }
  | { kind: 'pin'; position: LatLng }
  | { kind: 'options' | 'stops' | 'departure' | 'save' };

/** Closes the current overlay, and opens `overlay` if there is one. */
export type ShowOverlay = (overlay: PlannerOverlay | undefined) => void;

export const SEARCH_PROMPT_KEYS = {
  origin: 'planner.waypoints.chooseOrigin',
  stop: 'planner.stops.add',
  destination: 'planner.waypoints.chooseDestination',
} as const;
