import { measureDistanceM } from '../geo/distance.ts';
import type { TrackPoint } from './track-point.ts';

export const MAX_ACCURACY_M = 30;

/** A stationary phone's fixes wander by less than this. */
const MIN_STEP_M = 20;
const MAX_SPEED_MPS = 35;

/** Builds a track from fixes, without inaccurate fixes, jumps and standstill jitter. */
export class TrackRecorder {
  distanceM = 0;

  /** The point from which the next step is measured. */
  private anchor?: TrackPoint;
  private lastPlausiblePoint?: TrackPoint;

  /** Returns the points that the fix appended to the track. */
  addFix({ accuracyM = 0, lat, lng, t }: TrackPoint & { accuracyM?: number }): TrackPoint[] {
    const point = { lat, lng, t };
    const { anchor, lastPlausiblePoint } = this;
    const hasStarted = this.distanceM > 0;
    if (accuracyM > MAX_ACCURACY_M || (lastPlausiblePoint && t <= lastPlausiblePoint.t)) return [];

    if (!anchor || !lastPlausiblePoint || isJump(lastPlausiblePoint, point)) {
      // Until a second point confirms the first, either one can be the outlier.
      if (!hasStarted) this.anchor = this.lastPlausiblePoint = point;
      return [];
    }

    this.lastPlausiblePoint = point;
    const stepM = measureDistanceM(anchor, point);
    if (stepM < Math.max(MIN_STEP_M, accuracyM)) return [];

    this.distanceM += stepM;
    this.anchor = point;
    return hasStarted ? [point] : [anchor, point];
  }
}

function isJump(from: TrackPoint, to: TrackPoint): boolean {
  return measureDistanceM(from, to) > (MAX_SPEED_MPS * (to.t - from.t)) / 1000;
}

/** Applies the recorder's rules to a whole track. A recorded track passes unchanged. */
export function filterTrack(track: readonly TrackPoint[]): TrackPoint[] {
  const recorder = new TrackRecorder();
  return track.flatMap((point) => recorder.addFix(point));
}
