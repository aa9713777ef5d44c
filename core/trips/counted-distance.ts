import { sumBy } from 'es-toolkit';

import { measurePolyline } from '../geo/polyline.ts';
import type { TrackPoint } from '../track/track-point.ts';

const MAX_CYCLING_SPEED_MPS = 45 / 3.6;

/** Speed is averaged over at least this time, so that GPS noise is not mistaken for a motor. */
const MIN_INTERVAL_MS = 10_000;

/** In epoch milliseconds. */
export interface TimeRange {
  startTime: number;
  endTime: number;
}

interface TrackInterval extends TimeRange {
  startM: number;
  endM: number;
  isMotorSpeed: boolean;
}

/** Splits a track into consecutive intervals that cover it without gaps. */
export function splitIntoIntervals(track: readonly TrackPoint[]): TrackInterval[] {
  const { offsetsM } = measurePolyline(track);
  const intervals: TrackInterval[] = [];
  let startIndex = 0;
  for (let index = 1; index < track.length; index++) {
    const [startTime, endTime] = [track[startIndex].t, track[index].t];
    if (endTime - startTime < MIN_INTERVAL_MS && index < track.length - 1) continue;

    const [startM, endM] = [offsetsM[startIndex], offsetsM[index]];
    const isMotorSpeed = endM - startM > (MAX_CYCLING_SPEED_MPS * (endTime - startTime)) / 1000;
    intervals.push({ startTime, endTime, startM, endM, isMotorSpeed });
    startIndex = index;
  }
  return intervals;
}

/** Returns the whole metres covered at cycling speed outside `excludedRanges`. */
export function measureCountedDistanceM(
  track: readonly TrackPoint[],
  excludedRanges: readonly TimeRange[] = [],
): number {
  const countedIntervals = splitIntoIntervals(track).filter(
    ({ startTime, endTime, isMotorSpeed }) =>
      !isMotorSpeed &&
      !excludedRanges.some((range) => startTime < range.endTime && range.startTime < endTime),
  );
  return Math.round(sumBy(countedIntervals, ({ startM, endM }) => endM - startM));
}
