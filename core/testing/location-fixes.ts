import { range } from 'es-toolkit';

import { offsetPoint } from '../geo/distance.ts';
import type { LatLng } from '../geo/lat-lng.ts';
import { getPointAtOffset, measurePolyline } from '../geo/polyline.ts';
import type { LocationFix } from '../track/location-fix.ts';

export const RIDE_START_TIME = Date.UTC(2026, 5, 1, 8);

/** Returns one accurate fix a second, at each of `points`. */
export function createFixes(points: readonly LatLng[], startTime = RIDE_START_TIME): LocationFix[] {
  return points.map(({ lat, lng }, index) => ({
    lat,
    lng,
    t: startTime + index * 1000,
    accuracyM: 5,
  }));
}

/** Returns a rider's position each second along `path`, including both of its ends. */
export function samplePath(path: readonly LatLng[], speedMps = 5): LatLng[] {
  const line = measurePolyline(path);
  const durationS = Math.ceil(Math.round(line.lengthM) / speedMps);
  return range(durationS + 1).map((second) => getPointAtOffset(line, second * speedMps));
}

/** Moves a fix by a normally distributed error, with a standard deviation of `noiseM` per axis. */
export function addNoise(fix: LocationFix, noiseM: number, random: () => number): LocationFix {
  const errorM = noiseM * Math.sqrt(-2 * Math.log(1 - random()));
  const angle = 2 * Math.PI * random();
  return {
    ...fix,
    ...offsetPoint(fix, errorM * Math.sin(angle), errorM * Math.cos(angle)),
    // Devices report the radius that holds 68% of their fixes.
    accuracyM: Math.max(fix.accuracyM, noiseM * 1.5),
  };
}
