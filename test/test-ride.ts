import { offsetPoint } from '../core/geo/distance.ts';
import type { LatLng } from '../core/geo/lat-lng.ts';
import type { RouteRequest } from '../core/routing/route-request.ts';
import { createFixes, samplePath } from '../core/testing/location-fixes.ts';
import { parsePath } from '../core/testing/street-networks.ts';
import type { RidePlan } from '../src/services/ride/ride-plan.ts';
import { createFakeRoute, FAKE_DESTINATION, FAKE_ORIGIN } from './fakes/fake-router.ts';
import type { TestRuntime } from './test-runtime.ts';

/** A plan for the fake route, which runs `0,0 0,1000 2000,1000`. */
export function createFakePlan(requestFields: Partial<RouteRequest> = {}): RidePlan {
  return {
    route: createFakeRoute(),
    destinationName: 'Harbour',
    request: {
      origin: FAKE_ORIGIN,
      destination: FAKE_DESTINATION,
      mode: 'safe',
      avoidUnpaved: false,
      ...requestFields,
    },
  };
}

/** `path` lists metres east and north of the fake route's start. */
export function parseFakePath(path: string): LatLng[] {
  return parsePath(path).map(([eastM, northM]) => offsetPoint(FAKE_ORIGIN, eastM, northM));
}

/** Emits a fix each second along `path` at 5 m/s, then lets pending requests and writes finish. */
export async function rideAlong({ services }: TestRuntime, path: string): Promise<void> {
  const { location } = services;
  const fixes = createFixes(samplePath(parseFakePath(path)), location.lastFix.t + 1000);
  fixes.forEach((fix) => location.emitFix(fix));
  await new Promise((resolve) => setTimeout(resolve));
}
