import type { LatLng } from '../geo/lat-lng.ts';
import { measurePolyline } from '../geo/polyline.ts';
import { createGuidance, updateGuidance, type Guidance } from '../guidance/guidance.ts';
import { createGuidedRoute, type GuidedRoute } from '../guidance/guided-route.ts';
import { updateMotion, type Motion } from '../guidance/motion.ts';
import type { Maneuver, RouteStep, RouteStretch } from '../routing/route.ts';
import type { LocationFix } from '../track/location-fix.ts';
import { createFixes, samplePath } from './location-fixes.ts';
import { parsePath, toGridPoint } from './street-networks.ts';

const PLANNED_SPEED_MPS = 5;

interface RouteOptions {
  /** One for each inner position of the path. They default to `right`. */
  maneuvers?: Maneuver[];
  stretches?: RouteStretch[];
}

export function parseGridPoints(path: string): LatLng[] {
  return parsePath(path).map(toGridPoint);
}

/** Returns a route with a step at each position of `path`. */
export function createGridRoute(
  path: string,
  { maneuvers = [], stretches = [] }: RouteOptions = {},
): GuidedRoute {
  const polyline = parseGridPoints(path);
  const offsetsM = measurePolyline(polyline).offsetsM.map(Math.round);
  const innerManeuvers = polyline.slice(2).map((_, index) => maneuvers[index] ?? 'right');

  const steps = (['depart', ...innerManeuvers, 'arrive'] as const).map(
    (maneuver, index): RouteStep => {
      const startM = offsetsM[index];
      const distM = (offsetsM[index + 1] ?? startM) - startM;
      const durationS = distM / PLANNED_SPEED_MPS;
      return { maneuver, instruction: maneuver, startM, distM, durationS, wayKind: 'street' };
    },
  );
  return createGuidedRoute({ polyline, steps, stretches });
}

export function createGridFixes(path: string, speedMps?: number): LocationFix[] {
  return createFixes(samplePath(parseGridPoints(path), speedMps));
}

/** Returns the guidance after each fix. */
export function replayFixes(route: GuidedRoute, fixes: readonly LocationFix[]): Guidance[] {
  let motion: Motion | undefined;
  let guidance = createGuidance();
  return fixes.map((fix) => {
    motion = updateMotion(motion, fix);
    guidance = updateGuidance(route, guidance, motion);
    return guidance;
  });
}
