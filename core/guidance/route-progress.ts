import { clamp, sumBy } from 'es-toolkit';

import { measureDistanceM } from '../geo/distance.ts';
import { toLatLng, type LatLng } from '../geo/lat-lng.ts';
import { getPointAtOffset } from '../geo/polyline.ts';
import type { RouteStep } from '../routing/route.ts';
import { findNextStepIndex, type GuidedRoute } from './guided-route.ts';
import { REJOIN_DISTANCE_M } from './match-route.ts';
import type { Motion } from './motion.ts';
import { getBearingAtOffset } from './route-line.ts';
import type { RoutePosition, RouteStatus } from './route-position.ts';
import { findActiveWarning, type StretchWarning } from './stretch-warnings.ts';

const STOP_VISIT_DISTANCE_M = 30;

export interface RouteProgress {
  status: RouteStatus;
  progressM: number;
  /** The point of the route at `progressM`. */
  routePoint: LatLng;
  remainingM: number;
  remainingS: number;
  nextStep: RouteStep;
  nextStepDistanceM: number;
  followingStep?: RouteStep;
  warning?: StretchWarning;
  unvisitedStopCount: number;
}

export interface RiderPose {
  position: LatLng;
  heading: number;
}

export function getRouteProgress(
  { line, steps, warnings }: GuidedRoute,
  { status, progressM, peakProgressM }: RoutePosition,
): RouteProgress {
  const index = findNextStepIndex(steps, progressM);
  const currentStep = steps[index - 1];
  const nextStepDistanceM = Math.max(steps[index].startM - progressM, 0);
  const remainingShare = clamp(nextStepDistanceM / Math.max(currentStep.distM, 1), 0, 1);

  return {
    status,
    progressM,
    routePoint: getPointAtOffset(line, progressM),
    remainingM: line.lengthM - progressM,
    remainingS:
      currentStep.durationS * remainingShare + sumBy(steps.slice(index), (step) => step.durationS),
    nextStep: steps[index],
    nextStepDistanceM,
    followingStep: steps.at(index + 1),
    warning: status === 'on-route' ? findActiveWarning(warnings, progressM) : undefined,
    unvisitedStopCount: steps.filter(
      (step) => step.maneuver === 'stop' && step.startM - peakProgressM > STOP_VISIT_DISTANCE_M,
    ).length,
  };
}

/** Returns where to draw the rider: on the line while they follow it, and otherwise at the fix. */
export function getRiderPose(
  { line }: GuidedRoute,
  { status, progressM }: RoutePosition,
  { fix, heading }: Motion,
): RiderPose {
  const routePose = {
    position: getPointAtOffset(line, progressM),
    heading: getBearingAtOffset(line, progressM),
  };
  const isOnLine =
    status === 'on-route' && measureDistanceM(fix, routePose.position) <= REJOIN_DISTANCE_M;
  return isOnLine ? routePose : { position: toLatLng(fix), heading: heading ?? routePose.heading };
}
