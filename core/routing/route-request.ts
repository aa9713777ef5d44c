import type { LatLng } from '../geo/lat-lng.ts';

export const ROUTE_MODES = ['safe', 'fast', 'flat', 'cool'] as const;
export type RouteMode = (typeof ROUTE_MODES)[number];

export const BIKE_TYPES = ['city', 'ebike', 'cargo'] as const;
export type BikeType = (typeof BIKE_TYPES)[number];

export const MAX_STOP_COUNT = 5;
export const MAX_AVOIDED_STRETCH_COUNT = 20;
export const MAX_AVOIDED_POINT_COUNT = 1_000;

/** A part of an earlier route's polyline. Coordinates stay valid across imports and packs. */
export interface AvoidedStretch {
  polyline: LatLng[];
}

export interface RouteRequest {
  origin: LatLng;
  destination: LatLng;
  mode: RouteMode;
  avoidUnpaved: boolean;
  /** ISO 8601. Without it the route is planned for daylight. */
  departAt?: string;
  /** Visited in order between origin and destination. */
  stops?: LatLng[];
  /** Defaults to `city`. */
  bikeType?: BikeType;
  avoidedStretches?: AvoidedStretch[];
  /** Direction of travel at the origin, in degrees from north. Set by a reroute. */
  heading?: number;
  /** ISO 8601. Set by a reroute, so that a ride that began on Cool finishes on Cool. */
  rideStartedAt?: string;
}
