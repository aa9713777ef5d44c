import type { LatLng } from '../geo/lat-lng.ts';
import { measurePolyline } from '../geo/polyline.ts';
import { samplePolyline } from '../geo/sample-polyline.ts';
import type { TrackPoint } from '../track/track-point.ts';
import { parsePath, toGridPoint } from './street-networks.ts';

export interface TrackTiming {
  startTime?: number;
  speedMps?: number;
  spacingM?: number;
}

/** Returns the track of a ride along `polyline` at a steady speed. */
export function createTimedTrack(
  polyline: readonly LatLng[],
  { startTime = Date.now(), speedMps = 5, spacingM = 25 }: TrackTiming = {},
): TrackPoint[] {
  const { points, offsetsM } = samplePolyline(measurePolyline(polyline), spacingM);
  return points.map(({ lat, lng }, index) => ({
    lat,
    lng,
    t: Math.round(startTime + (1000 * offsetsM[index]) / speedMps),
  }));
}

/** `path` holds metres east and north, as in `'0,0 2000,0'`. */
export function createGridTrack(path: string, timing?: TrackTiming): TrackPoint[] {
  return createTimedTrack(parsePath(path).map(toGridPoint), timing);
}
