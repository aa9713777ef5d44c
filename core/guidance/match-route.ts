import { minBy } from 'es-toolkit';

import { measureTurnAngle } from '../geo/distance.ts';
import type { Motion } from './motion.ts';
import {
  getBearingAtOffset,
  projectOntoLine,
  type LineProjection,
  type RouteLine,
} from './route-line.ts';

export const OFF_ROUTE_DISTANCE_M = 40;
/** Less than `OFF_ROUTE_DISTANCE_M`, so that GPS error at the limit does not toggle the status. */
export const REJOIN_DISTANCE_M = 25;

/** A match that is farther than this along the route from the last one skips part of it. */
const MAX_CONTINUOUS_SHIFT_M = 80;
const MAX_REJOIN_ANGLE = 60;
const MIN_OPPOSED_ANGLE = 120;

// Where the route passes the rider twice, these penalties outweigh a few metres of distance.
const PENALTY_PER_SHIFTED_METER = 0.4;
const MAX_SHIFT_PENALTY_M = 25;
const OPPOSED_PENALTY_M = 30;

export interface RouteMatch extends LineProjection {
  /** The rider's heading is against the direction of the route. */
  isOpposed: boolean;
}

interface MatchOptions {
  progressM: number;
  /** Allows a match on any part of the route that the rider is riding along. */
  canSkip: boolean;
}

/** Returns the rider's most likely position on the line, or undefined if they are not on it. */
export function matchRoute(
  line: RouteLine,
  { fix, heading, speedMps }: Motion,
  { progressM, canSkip }: MatchOptions,
): RouteMatch | undefined {
  const measureShiftM = ({ offsetM }: LineProjection): number => Math.abs(offsetM - progressM);
  const measureAngle = ({ offsetM }: LineProjection): number =>
    heading === undefined
      ? 0
      : Math.abs(measureTurnAngle(heading, getBearingAtOffset(line, offsetM)));

  function canSkipTo(projection: LineProjection): boolean {
    // The end of a loop lies beside its start.
    const skipsWholeRoute =
      progressM === 0 && line.lengthM - projection.offsetM < MAX_CONTINUOUS_SHIFT_M;
    return (
      canSkip &&
      !skipsWholeRoute &&
      projection.distanceM <= REJOIN_DISTANCE_M &&
      measureAngle(projection) <= MAX_REJOIN_ANGLE
    );
  }

  const matches = projectOntoLine(line, fix, OFF_ROUTE_DISTANCE_M)
    .filter((each) => measureShiftM(each) <= MAX_CONTINUOUS_SHIFT_M || canSkipTo(each))
    .map((each) => ({ ...each, isOpposed: measureAngle(each) >= MIN_OPPOSED_ANGLE }));

  return minBy(
    matches,
    (match) =>
      match.distanceM +
      Math.min(measureShiftM(match) * PENALTY_PER_SHIFTED_METER, MAX_SHIFT_PENALTY_M) +
      (match.isOpposed && speedMps > 0 ? OPPOSED_PENALTY_M : 0),
  );
}
