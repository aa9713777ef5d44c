import { sortBy } from 'es-toolkit';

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
/** A longer move along the route between two fixes skips part of it. */
export const MAX_CONTINUOUS_SHIFT_M = 80;

const MAX_REJOIN_ANGLE = 60;
const MIN_OPPOSED_ANGLE = 120;

// Costs are in metres of distance from the line.
const OPPOSED_COST = 20;
const SHIFT_COST_SCALE = 40;
const MAX_COST_GAP = 150;

/** One possible position of the rider on the route. */
export interface RouteMatch extends LineProjection {
  /** The rider's heading is against the direction of the route. */
  isOpposed: boolean;
  /** Summed over the most likely sequence of matches that leads here. */
  cost: number;
}

export function createInitialMatch(offsetM: number): RouteMatch {
  return { offsetM, distanceM: 0, isOpposed: false, cost: 0 };
}

/**
 * One step of the Viterbi algorithm. Returns the plausible matches, best first, or none if the
 * rider is not on the line. Keeping several lets guidance recover on hairpins and ramps.
 * `canSkip` allows a match on any part of the route that the rider is riding along.
 */
export function matchRoute(
  line: RouteLine,
  previousMatches: readonly RouteMatch[],
  { fix, heading, speedMps }: Motion,
  canSkip: boolean,
): RouteMatch[] {
  const matches = projectOntoLine(line, fix, OFF_ROUTE_DISTANCE_M).flatMap((projection) => {
    const { offsetM, distanceM } = projection;
    const bearing = getBearingAtOffset(line, offsetM);
    const angle = Math.abs(measureTurnAngle(heading ?? bearing, bearing));

    const isContinuous = previousMatches.some(
      (previous) => Math.abs(offsetM - previous.offsetM) <= MAX_CONTINUOUS_SHIFT_M,
    );
    const isRejoining = canSkip && distanceM <= REJOIN_DISTANCE_M && angle <= MAX_REJOIN_ANGLE;
    // The end of a loop lies beside its start.
    const skipsWholeRoute =
      previousMatches[0].offsetM === 0 && line.lengthM - offsetM < MAX_CONTINUOUS_SHIFT_M;
    if (!isContinuous && (!isRejoining || skipsWholeRoute)) return [];

    const isOpposed = angle >= MIN_OPPOSED_ANGLE;
    const headingCost = isOpposed && speedMps > 0 ? OPPOSED_COST : 0;
    const cost = computeCostToReach(offsetM, previousMatches) + distanceM + headingCost;
    return [{ offsetM, distanceM, isOpposed, cost }];
  });

  const sortedMatches = sortBy(matches, ['cost']);
  return sortedMatches.filter(({ cost }) => cost - sortedMatches[0].cost <= MAX_COST_GAP);
}

function computeCostToReach(offsetM: number, previousMatches: readonly RouteMatch[]): number {
  const costs = previousMatches.map((previous) => {
    const shiftM = Math.abs(offsetM - previous.offsetM);
    return previous.cost + SHIFT_COST_SCALE * Math.log1p(shiftM / MAX_CONTINUOUS_SHIFT_M);
  });
  return Math.min(...costs);
}
