import { offsetPoint } from '../../core/geo/distance.ts';
import type { LatLng } from '../../core/geo/lat-lng.ts';
import type { RouteMode, RouteRequest } from '../../core/routing/route-request.ts';
import type { Route } from '../../core/routing/route.ts';

/** Every fake route runs 1 km north from here, then 2 km east. */
export const FAKE_ORIGIN: LatLng = { lat: 60.17, lng: 24.94 };
const FAKE_TURN = offsetPoint(FAKE_ORIGIN, 0, 1000);
export const FAKE_DESTINATION = offsetPoint(FAKE_TURN, 2000, 0);

export function createFakeRoute(fields: Partial<Route> = {}): Route {
  return {
    id: `fake-${fields.mode ?? 'safe'}`,
    mode: 'safe',
    polyline: [FAKE_ORIGIN, FAKE_TURN, FAKE_DESTINATION],
    distanceM: 3000,
    durationS: 720,
    safetyScore: 84,
    riskBandsM: [2000, 1000, 0, 0, 0],
    busyRoadM: 0,
    climbM: 14,
    descentM: 9,
    maxGradientPct: 2.4,
    elevationProfile: [
      { distM: 0, elevM: 34 },
      { distM: 1500, elevM: 48 },
      { distM: 3000, elevM: 39 },
    ],
    steps: [
      {
        instruction: 'Start on Linden Street',
        maneuver: 'depart',
        startM: 0,
        distM: 1000,
        durationS: 240,
        wayKind: 'street',
        streetName: 'Linden Street',
      },
      {
        instruction: 'Turn right onto Canal Road',
        maneuver: 'right',
        startM: 1000,
        distM: 2000,
        durationS: 480,
        wayKind: 'street',
        streetName: 'Canal Road',
      },
      {
        instruction: 'Arrive at the destination',
        maneuver: 'arrive',
        startM: 3000,
        distM: 0,
        durationS: 0,
        wayKind: 'street',
      },
    ],
    stretches: [
      { startM: 0, endM: 1000, riskBand: 1, isPushed: false },
      { startM: 1000, endM: 3000, riskBand: 0, isPushed: false },
    ],
    hardStretches: [],
    isAfterDusk: false,
    ...fields,
  };
}

/** Answers each request with the fixed route of its mode. */
export class FakeRouter {
  readonly requests: RouteRequest[] = [];
  readonly routes: Record<RouteMode, Route> = {
    safe: createFakeRoute({ shadePct: 25 }),
    fast: createFakeRoute({ mode: 'fast', durationS: 660, safetyScore: 58, shadePct: 12 }),
    flat: createFakeRoute({ mode: 'flat', durationS: 840, safetyScore: 71, shadePct: 18 }),
    cool: createFakeRoute({ mode: 'cool', durationS: 780, safetyScore: 77, shadePct: 46 }),
  };

  planRoute(request: RouteRequest): Route {
    this.requests.push(request);
    return this.routes[request.mode];
  }
}
