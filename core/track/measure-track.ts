import { measurePolyline } from '../geo/polyline.ts';
import type { TrackPoint } from './track-point.ts';

export const MIN_TRIP_DISTANCE_M = 200;
const MIN_TRIP_DURATION_S = 60;

export interface TrackMeasures {
  distanceM: number;
  durationS: number;
}

/** Measures a track that the recorder or `filterTrack` produced. */
export function measureTrack(track: readonly TrackPoint[]): TrackMeasures {
  return {
    distanceM: measurePolyline(track).lengthM,
    durationS: track.length === 0 ? 0 : (track[track.length - 1].t - track[0].t) / 1000,
  };
}

export function isTooShortForTrip({ distanceM, durationS }: TrackMeasures): boolean {
  return distanceM < MIN_TRIP_DISTANCE_M || durationS < MIN_TRIP_DURATION_S;
}
