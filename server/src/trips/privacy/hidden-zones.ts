import { createHash } from 'node:crypto';

import { measureDistanceM, offsetPoint } from '../../../../core/geo/distance.ts';
import type { LatLng } from '../../../../core/geo/lat-lng.ts';

// Both limits leave a margin inside the promised 200–500 m, for sampling and rounding.
const MIN_HIDDEN_DISTANCE_M = 210;
const MAX_HIDDEN_DISTANCE_M = 480;
const MIN_OFFSET_M = 40;
const MAX_OFFSET_M = 120;

export interface HiddenZone {
  center: LatLng;
  radiusM: number;
}

/**
 * Returns a circle over each end of `track`. Its radius and its offset from that end depend only
 * on `zoneSecret`, so a circle fitted to many shared rides is never centred on the rider's door.
 */
export function createHiddenZones(track: readonly LatLng[], zoneSecret: string): HiddenZone[] {
  const digest = createHash('sha256').update(zoneSecret).digest();
  const deriveValue = (index: number, min: number, max: number): number =>
    min + ((max - min) * digest.readUInt32BE(4 * index)) / 2 ** 32;

  const angle = deriveValue(0, 0, 2 * Math.PI);
  const offsetM = deriveValue(1, MIN_OFFSET_M, MAX_OFFSET_M);
  const radiusM = deriveValue(2, MIN_HIDDEN_DISTANCE_M + offsetM, MAX_HIDDEN_DISTANCE_M - offsetM);
  return [track[0], track[track.length - 1]].map((endpoint) => ({
    center: offsetPoint(endpoint, offsetM * Math.cos(angle), offsetM * Math.sin(angle)),
    radiusM,
  }));
}

export function isHiddenPoint(zones: readonly HiddenZone[], point: LatLng): boolean {
  return zones.some(({ center, radiusM }) => measureDistanceM(center, point) <= radiusM);
}
