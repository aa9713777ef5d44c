import { createHash } from 'node:crypto';

import { measureDistanceM, offsetPoint } from '../../../../core/geo/distance.ts';
import type { LatLng } from '../../../../core/geo/lat-lng.ts';

// Both limits leave a margin inside the promised 200–500 m, for sampling and rounding.
const MIN_HIDDEN_DISTANCE_M = 210;
const MAX_HIDDEN_DISTANCE_M = 480;
const MIN_OFFSET_M = 40;
const MAX_OFFSET_M = 120;

// The offset's direction turns once in a few kilometres: slowly enough to be stable at one door.
const MIN_TURNS_PER_DEGREE = 10;
const MAX_TURNS_PER_DEGREE = 30;

export interface HiddenZone {
  center: LatLng;
  radiusM: number;
}

/**
 * Returns a circle over each end of `track`. Its radius and offset are the same for every ride from
 * one door, so a circle fitted to many shared rides is never centred on that door. The direction
 * of the offset varies with the position, so a known end, such as a station, reveals no other.
 */
export function createHiddenZones(track: readonly LatLng[], zoneSecret: string): HiddenZone[] {
  const digest = createHash('sha256').update(zoneSecret).digest();
  const deriveValue = (index: number, min: number, max: number): number =>
    min + ((max - min) * digest.readUInt32BE(4 * index)) / 2 ** 32;

  const baseTurns = deriveValue(0, 0, 1);
  const offsetM = deriveValue(1, MIN_OFFSET_M, MAX_OFFSET_M);
  const radiusM = deriveValue(2, MIN_HIDDEN_DISTANCE_M + offsetM, MAX_HIDDEN_DISTANCE_M - offsetM);
  const turnsPerLat = deriveValue(3, MIN_TURNS_PER_DEGREE, MAX_TURNS_PER_DEGREE);
  const turnsPerLng = deriveValue(4, -MAX_TURNS_PER_DEGREE, MAX_TURNS_PER_DEGREE);
  return [track[0], track[track.length - 1]].map((endpoint) => {
    const turns = baseTurns + turnsPerLat * endpoint.lat + turnsPerLng * endpoint.lng;
    const angle = 2 * Math.PI * turns;
    const center = offsetPoint(endpoint, offsetM * Math.cos(angle), offsetM * Math.sin(angle));
    return { center, radiusM };
  });
}

export function isHiddenPoint(zones: readonly HiddenZone[], point: LatLng): boolean {
  return zones.some(({ center, radiusM }) => measureDistanceM(center, point) <= radiusM);
}
