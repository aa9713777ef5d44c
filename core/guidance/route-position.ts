import { clamp } from 'es-toolkit';

import { measureDistanceM } from '../geo/distance.ts';
import { getPointAtOffset } from '../geo/polyline.ts';
import {
  createInitialMatch,
  matchRoute,
  MAX_CONTINUOUS_SHIFT_M,
  OFF_ROUTE_DISTANCE_M,
  REJOIN_DISTANCE_M,
  type RouteMatch,
} from './match-route.ts';
import type { Motion } from './motion.ts';
import type { RouteLine } from './route-line.ts';

const OFF_ROUTE_DURATION_MS = 10_000;
/** After this long without a match, the rider may be anywhere along the route. */
const MATCH_EXPIRY_MS = 4_000;
const ARRIVAL_DISTANCE_M = 15;
/** A smaller move backwards is GPS error, and leaves the progress unchanged. */
const BACKWARD_TOLERANCE_M = 15;
/** Progress may outrun the rider's speed by this much, so one bad fix cannot pass a turn. */
const CATCH_UP_SPEED_MPS = 8;
/** A fix is practically never off by more than this multiple of its reported accuracy. */
const MAX_ERROR_PER_ACCURACY = 3;
const WRONG_DIRECTION_DISTANCE_M = 30;
const WRONG_DIRECTION_DURATION_MS = 3_000;

/** `approaching` lasts until the rider first joins the route. `arrived` is final. */
export type RouteStatus = 'approaching' | 'on-route' | 'wrong-direction' | 'off-route' | 'arrived';

/** Where the rider is in relation to a route. Times are fix timestamps. */
export interface RoutePosition {
  status: RouteStatus;
  progressM: number;
  /** The highest progress since the rider last joined the route or turned around. */
  peakProgressM: number;
  matches: readonly RouteMatch[];
  matchedAt?: number;
  strayingSince?: number;
  reversingSince?: number;
  /** While `approaching`, the shortest distance to the route so far. */
  closestApproachM?: number;
}

export function createRoutePosition(progressM = 0): RoutePosition {
  return {
    status: 'approaching',
    progressM,
    peakProgressM: progressM,
    matches: [createInitialMatch(progressM)],
  };
}

export function updateRoutePosition(
  line: RouteLine,
  position: RoutePosition,
  motion: Motion,
): RoutePosition {
  const { status, matchedAt = -Infinity } = position;
  if (status === 'arrived') return position;

  const canSkip = status !== 'on-route' || motion.fix.t - matchedAt >= MATCH_EXPIRY_MS;
  const matches = matchRoute(line, position.matches, motion, canSkip);
  if (
    matches.length === 0 ||
    (status === 'off-route' && matches[0].distanceM > REJOIN_DISTANCE_M)
  ) {
    return applyMissingMatch(line, position, motion);
  }
  const newPosition = applyMatches(position, matches, motion);
  return line.lengthM - newPosition.progressM <= ARRIVAL_DISTANCE_M
    ? { ...newPosition, status: 'arrived', progressM: line.lengthM, peakProgressM: line.lengthM }
    : newPosition;
}

function applyMatches(
  position: RoutePosition,
  matches: RouteMatch[],
  motion: Motion,
): RoutePosition {
  const [{ offsetM, isOpposed }] = matches;
  const time = motion.fix.t;
  const wasOnRoute = position.status === 'on-route';
  const progressM = smoothProgress(position, offsetM, motion);
  const peakProgressM = wasOnRoute ? Math.max(position.peakProgressM, progressM) : progressM;

  const isReversing =
    isOpposed && motion.speedMps > 0 && peakProgressM - offsetM >= WRONG_DIRECTION_DISTANCE_M;
  const reversingSince = isReversing ? (position.reversingSince ?? time) : undefined;
  const isWrongDirection = wasOnRoute
    ? time - (reversingSince ?? time) >= WRONG_DIRECTION_DURATION_MS
    : isOpposed;

  const status = isWrongDirection ? 'wrong-direction' : 'on-route';
  return { status, progressM, peakProgressM, reversingSince, matches, matchedAt: time };
}

function smoothProgress(
  { status, progressM, matchedAt = 0 }: RoutePosition,
  offsetM: number,
  { fix, speedMps }: Motion,
): number {
  const shiftM = Math.abs(offsetM - progressM);
  if (status === 'approaching' && shiftM <= MAX_ERROR_PER_ACCURACY * fix.accuracyM)
    return progressM;
  if (status !== 'on-route' || shiftM > MAX_CONTINUOUS_SHIFT_M) return offsetM;

  const maxAdvanceM = ((speedMps + CATCH_UP_SPEED_MPS) * (fix.t - matchedAt)) / 1000;
  return Math.min(
    clamp(progressM, offsetM, offsetM + BACKWARD_TOLERANCE_M),
    progressM + maxAdvanceM,
  );
}

function applyMissingMatch(
  line: RouteLine,
  position: RoutePosition,
  { fix }: Motion,
): RoutePosition {
  if (position.status === 'approaching') {
    // A route cannot start inside a courtyard, so only moving away from it counts as straying.
    const distanceM = measureDistanceM(fix, getPointAtOffset(line, position.progressM));
    const closestApproachM = Math.min(position.closestApproachM ?? Infinity, distanceM);
    if (distanceM - closestApproachM <= OFF_ROUTE_DISTANCE_M) {
      return { ...position, closestApproachM, strayingSince: undefined };
    }
  }

  const strayingSince = position.strayingSince ?? fix.t;
  const isOffRoute = fix.t - strayingSince >= OFF_ROUTE_DURATION_MS;
  return { ...position, strayingSince, status: isOffRoute ? 'off-route' : position.status };
}
