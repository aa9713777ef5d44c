import { measureDistanceM } from '../../../core/geo/distance.ts';
import type { LatLng } from '../../../core/geo/lat-lng.ts';

const BASE_ELEVATION_M = 3;

/** Invented hills, high enough for the Flat mode to ride around them. */
const HILLS = [
  { lat: 60.1665, lng: 24.9405, heightM: 24, radiusM: 190 },
  { lat: 60.1712, lng: 24.9495, heightM: 28, radiusM: 170 },
  { lat: 60.1765, lng: 24.9445, heightM: 14, radiusM: 220 },
];

export function getSyntheticElevationM(point: LatLng): number {
  return HILLS.reduce((elevationM, hill) => {
    const relativeDistance = measureDistanceM(point, hill) / hill.radiusM;
    return elevationM + hill.heightM * Math.exp(-(relativeDistance ** 2) / 2);
  }, BASE_ELEVATION_M);
}
