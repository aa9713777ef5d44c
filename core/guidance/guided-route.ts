import type { Route, RouteStep } from '../routing/route.ts';
import { createRouteLine, type RouteLine } from './route-line.ts';
import { listStretchWarnings, type StretchWarning } from './stretch-warnings.ts';

/** A maneuver stays current this far past its position, so that GPS error does not end it early. */
export const MANEUVER_EXIT_M = 8;

/** A route, prepared once so that a fix costs the same on a route of any length. */
export interface GuidedRoute {
  line: RouteLine;
  steps: readonly RouteStep[];
  warnings: readonly StretchWarning[];
}

export function createGuidedRoute({
  polyline,
  steps,
  stretches,
}: Pick<Route, 'polyline' | 'steps' | 'stretches'>): GuidedRoute {
  return { line: createRouteLine(polyline), steps, warnings: listStretchWarnings(stretches) };
}

/** Returns the index of the next maneuver, which is never the departure. */
export function findNextStepIndex(steps: readonly RouteStep[], progressM: number): number {
  const nextIndex = steps.findIndex(
    ({ startM }, index) => index > 0 && progressM < startM + MANEUVER_EXIT_M,
  );
  return nextIndex === -1 ? steps.length - 1 : nextIndex;
}
