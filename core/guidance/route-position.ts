import { clamp } from 'es-toolkit';

import { measureDistanceM } from '../geo/distance.ts';
import { getPointAtOffset } from '../geo/polyline.ts';
import {
  matchRoute,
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
  matchedAt?: number;
  strayingSince?: number;
  reversingSince?: number;
  /** While `approaching`, the shortest distance to the route so far. */
  closestApproachM?: number;
}

export function createRoutePosition(progressM = 0): RoutePosition {
  return { status: 'approaching', progressM, peakProgressM: progressM };
}

export function updateRoutePosition(
  line: RouteLine,
  position: RoutePosition,
  motion: Motion,
): RoutePosition {
  const { status, progressM, matchedAt = -Infinity } = position;
  if (status === 'arrived') return position;

  const canSkip = status !== 'on-route' || motion.fix.t - matchedAt >= MATCH_EXPIRY_MS;
  const match = matchRoute(line, motion, { progressM, canSkip });
  if (!match || (status === 'off-route' && match.distanceM > REJOIN_DISTANCE_M)) {
    return applyMissingMatch(line, position, motion);
  }
  if (line.lengthM - match.offsetM <= ARRIVAL_DISTANCE_M) {
    return { status: 'arrived', progressM: line.lengthM, peakProgressM: line.lengthM };
  }
  return applyMatch(position, match, motion.fix.t);
}

function applyMatch(position: RoutePosition, match: RouteMatch, time: number): RoutePosition {
  const { offsetM, isOpposed } = match;
  const wasOnRoute = position.status === 'on-route';
  const progressM = wasOnRoute
    ? clamp(position.progressM, offsetM, offsetM + BACKWARD_TOLERANCE_M)
    : offsetM;
  const peakProgressM = wasOnRoute ? Math.max(position.peakProgressM, progressM) : progressM;

  const isReversing = isOpposed && peakProgressM - offsetM >= WRONG_DIRECTION_DISTANCE_M;
  const reversingSince = isReversing ? (position.reversingSince ?? time) : undefined;
  const isWrongDirection = wasOnRoute
    ? time - (reversingSince ?? time) >= WRONG_DIRECTION_DURATION_MS
    : isOpposed;

  const status = isWrongDirection ? 'wrong-direction' : 'on-route';
  return { status, progressM, peakProgressM, reversingSince, matchedAt: time };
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
