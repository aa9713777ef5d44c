import { setImmediate } from 'node:timers/promises';

import { chunk } from 'es-toolkit';

import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import { findFloorIndex } from '../../../../core/geo/polyline.ts';
import { matchTrack, type MatchedPoint } from '../../../../core/graph/match-track.ts';
import type { StreetGraph } from '../../../../core/graph/street-graph.ts';
import type { TrackPoint } from '../../../../core/track/track-point.ts';
import { splitIntoIntervals } from '../../../../core/trips/counted-distance.ts';
import { sampleTrack } from './sample-track.ts';

const SAMPLES_PER_BATCH = 500;

export type GraphFinder = (point: LatLng) => StreetGraph | undefined;

/** One of the evenly spaced points of a ride. */
export interface RideSample {
  point: LatLng;
  offsetM: number;
  isMotorSpeed: boolean;
  /** Absent at motor speed, and where no imported street is near. */
  match?: MatchedPoint;
}

export async function matchRide(
  track: readonly TrackPoint[],
  findGraph: GraphFinder,
): Promise<RideSample[]> {
  const { points, offsetsM } = sampleTrack(track);
  const matches: (MatchedPoint | undefined)[] = [];
  for (const batch of chunk(points, SAMPLES_PER_BATCH)) {
    const coveredPoint = batch.find(findGraph);
    const graph = coveredPoint && findGraph(coveredPoint);
    matches.push(...(graph ? matchTrack(graph, batch) : batch.map(() => undefined)));
    // Lets other requests run during a long ride.
    await setImmediate();
  }

  const intervals = splitIntoIntervals(track);
  const intervalStartsM = intervals.map(({ startM }) => startM);
  return offsetsM.map((offsetM, index) => {
    const { isMotorSpeed } = intervals[findFloorIndex(intervalStartsM, offsetM)];
    const match = isMotorSpeed ? undefined : matches[index];
    return { point: points[index], offsetM, isMotorSpeed, match };
  });
}
