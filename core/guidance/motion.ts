import { measureBearing, measureDistanceM } from '../geo/distance.ts';
import type { LocationFix } from '../track/location-fix.ts';

const WINDOW_MS = 6_000;
const MIN_DISPLACEMENT_M = 10;
/** Below this speed, a device's heading is noise. */
const MIN_MOVING_SPEED_MPS = 1;

export interface Motion {
  fix: LocationFix;
  /** The last known direction of travel, in degrees from north. */
  heading?: number;
  /** Zero at a standstill. */
  speedMps: number;
  /** The earlier fixes of the last few seconds, oldest first. */
  recentFixes: readonly LocationFix[];
}

/** Takes speed and heading from the device where it reports them, else from recent positions. */
export function updateMotion(previous: Motion | undefined, fix: LocationFix): Motion {
  const recentFixes = previous
    ? [...previous.recentFixes.filter(({ t }) => fix.t - t <= WINDOW_MS), previous.fix]
    : [];
  const estimate = estimateVelocity(recentFixes[0] ?? fix, fix);
  const speedMps = fix.speedMps ?? estimate?.speedMps ?? 0;

  if (speedMps < MIN_MOVING_SPEED_MPS) {
    return { fix, recentFixes, speedMps: 0, heading: previous?.heading };
  }
  const heading = fix.heading ?? estimate?.heading ?? previous?.heading;
  return { fix, recentFixes, speedMps, heading };
}

function estimateVelocity(
  from: LocationFix,
  to: LocationFix,
): { speedMps: number; heading: number } | undefined {
  const distanceM = measureDistanceM(from, to);
  if (distanceM < Math.max(MIN_DISPLACEMENT_M, from.accuracyM + to.accuracyM)) return undefined;
  return { speedMps: (distanceM * 1000) / (to.t - from.t), heading: measureBearing(from, to) };
}
