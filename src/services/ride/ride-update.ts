import type { MeasuredPolyline } from '../../../core/geo/polyline.ts';
import type { LocationFix } from '../../../core/track/location-fix.ts';

/** What the ride's subscribers receive after each accurate fix. */
export interface RideUpdate {
  rideId: string;
  fix: LocationFix;
  /** Direction of travel in degrees from north. Absent until the rider has moved. */
  heading?: number;
  /** Absent while the rider is off the route or has none. */
  routeProgress?: { line: MeasuredPolyline; progressM: number };
}
