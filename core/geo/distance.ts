import CheapRuler from 'cheap-ruler';

import { toPosition, type LatLng } from './lat-lng.ts';

const RULERS_PER_DEGREE = 100;
const rulers = new Map<number, CheapRuler>();

/** Returns a cached flat-earth ruler in metres, accurate to 0.1% at city scale around `lat`. */
export function getRuler(lat: number): CheapRuler {
  const key = Math.round(lat * RULERS_PER_DEGREE);
  let ruler = rulers.get(key);
  if (!ruler) {
    ruler = new CheapRuler(key / RULERS_PER_DEGREE, 'meters');
    rulers.set(key, ruler);
  }
  return ruler;
}

export function measureDistanceM(from: LatLng, to: LatLng): number {
  return getRuler((from.lat + to.lat) / 2).distance(toPosition(from), toPosition(to));
}

/** Returns degrees clockwise from north, in [0, 360). */
export function measureBearing(from: LatLng, to: LatLng): number {
  return (getRuler(from.lat).bearing(toPosition(from), toPosition(to)) + 360) % 360;
}

/** Returns the signed angle between two bearings in [-180, 180). Positive is clockwise. */
export function measureTurnAngle(fromBearing: number, toBearing: number): number {
  return ((((toBearing - fromBearing) % 360) + 540) % 360) - 180;
}

export function offsetPoint(origin: LatLng, eastM: number, northM: number): LatLng {
  const [lng, lat] = getRuler(origin.lat).offset(toPosition(origin), eastM, northM);
  return { lat, lng };
}
