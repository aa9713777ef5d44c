import { describe, expect, it } from 'vitest';

import {
  createGridRequest,
  createTestRouter,
  toGridPoint,
  type TestStreet,
} from '../testing/street-networks.ts';
import type { RoutingHazard } from './costs/hazard-risks.ts';
import type { RouteRequest } from './route-request.ts';

interface Scenario extends Partial<RouteRequest> {
  /** 600 m. */
  direct?: Partial<TestStreet>;
  /** 800 m. */
  detour?: Partial<TestStreet>;
  hazards?: RoutingHazard[];
}

function planRoute({ direct, detour, hazards, ...options }: Scenario) {
  return createTestRouter([
    { name: 'direct', path: '0,0 300,0 600,0', ...direct },
    { name: 'detour', path: '0,0 0,100 600,100 600,0', ...detour },
  ]).planRoute(createGridRequest('0,0 600,0', options), hazards);
}

const chooseWay = (scenario: Scenario) => planRoute(scenario).steps[0].streetName;

describe('Safe', () => {
  it.each([
    [0.15 - 0.01, 'direct'],
    [0.15 + 0.01, 'detour'],
  ])('weighs length by 1 + 4 × risk: at risk %f it takes the %s way', (risk, expected) => {
    expect(chooseWay({ direct: { risk }, detour: { risk: 0.05 } })).toBe(expected);
  });

  it('rides the worst road rather than pushing along a slightly shorter pavement', () => {
    const detour = { path: '0,0 0,10 600,10 600,0', risk: 1 };
    expect(chooseWay({ direct: { wayKind: 'footway' }, detour })).toBe('detour');
  });
});

describe('Fast', () => {
  const getDurationS = (direct: Partial<TestStreet>, options?: Partial<RouteRequest>) =>
    createTestRouter([{ path: '0,0 600,0', ...direct }]).planRoute(
      createGridRequest('0,0 600,0', { mode: 'fast', ...options }),
    ).durationS;

  it('ignores risk', () => {
    expect(chooseWay({ mode: 'fast', direct: { risk: 1 } })).toBe('direct');
  });

  it('takes a longer way that is quicker', () => {
    expect(chooseWay({ mode: 'fast', direct: { signalCount: 3 } })).toBe('detour');
  });

  it.each<[string, Partial<TestStreet>, number]>([
    ['a level street', {}, 120],
    ['cobblestones', { surface: 'rough' }, 171],
    ['two signals', { signalCount: 2 }, 150],
    ['a 10 m climb', { elevationsM: [0, 10] }, 180],
    ['a 10 m descent', { elevationsM: [10, 0] }, 100],
    ['a footway', { wayKind: 'footway' }, 480],
    ['a ferry', { wayKind: 'ferry', ferryDurationS: 900 }, 900],
  ])('times 600 m with %s', (_, street, expected) => {
    expect(getDurationS(street)).toBe(expected);
  });

  it.each([
    ['ebike', 94],
    ['cargo', 144],
  ] as const)('times 600 m at the speed of bike type %s', (bikeType, expected) => {
    expect(getDurationS({}, { bikeType })).toBe(expected);
  });

  it.each([
    ['right', 46],
    ['left', 43],
  ] as const)('times a left turn where traffic keeps %s', (drivingSide, expected) => {
    const router = createTestRouter([{ path: '0,0 100,0' }, { path: '100,0 100,100' }], {
      drivingSide,
    });
    expect(router.planRoute(createGridRequest('0,0 100,100')).durationS).toBe(expected);
  });
});

describe('Flat', () => {
  it('goes around a hill that Fast crosses', () => {
    const direct = { elevationsM: [0, 4, 0] };
    expect(chooseWay({ mode: 'fast', direct })).toBe('direct');
    expect(chooseWay({ mode: 'flat', direct })).toBe('detour');
  });

  it('crosses a hill whose 10 s per metre cost less than the detour', () => {
    expect(chooseWay({ mode: 'flat', direct: { elevationsM: [0, 2, 0] } })).toBe('direct');
  });
});

describe('Cool', () => {
  it('takes a shaded way that is 20% longer than Fast', () => {
    const detour = { path: '0,0 0,60 600,60 600,0', treeCover: 0.8 };
    expect(planRoute({ mode: 'cool', detour }).shadePct).toBe(80);
  });

  it('refuses a shaded way that is 33% longer than Fast', () => {
    expect(chooseWay({ mode: 'cool', detour: { treeCover: 1 } })).toBe('direct');
  });

  it('reports no shade in a region without tree data', () => {
    expect(planRoute({ mode: 'cool' }).shadePct).toBeUndefined();
  });
});

describe('exclusions', () => {
  const unpaved = { surface: 'unpaved' } as const;

  it('goes around an unpaved way on request', () => {
    expect(chooseWay({ avoidUnpaved: true, direct: unpaved })).toBe('detour');
  });

  it('reports NO_PAVED_ROUTE when every way is unpaved', () => {
    expect(() => planRoute({ avoidUnpaved: true, direct: unpaved, detour: unpaved })).toThrow(
      expect.objectContaining({ code: 'NO_PAVED_ROUTE' }),
    );
  });

  it('never takes a cargo bike over steps', () => {
    const steps = { wayKind: 'steps' } as const;
    expect(() => planRoute({ bikeType: 'cargo', direct: steps, detour: steps })).toThrow(
      expect.objectContaining({ code: 'NO_ROUTE' }),
    );
  });

  it('goes around an avoided stretch', () => {
    const polyline = [toGridPoint([200, 0]), toGridPoint([260, 0])];
    expect(chooseWay({ avoidedStretches: [{ polyline }] })).toBe('detour');
  });
});

describe('darkness', () => {
  const direct = { lighting: 'unlit-park', risk: 0.05 } as const;

  it.each([
    [undefined, 'direct'],
    ['2026-06-21T18:00:00Z', 'direct'],
    ['2026-12-21T18:00:00Z', 'detour'],
    ['20261221T19+01', 'detour'],
  ])('with departAt %s, takes the %s way past an unlit park', (departAt, expected) => {
    expect(chooseWay({ direct, departAt })).toBe(expected);
  });

  it('marks a route that departs before dawn as after dusk', () => {
    expect(planRoute({ departAt: '2026-12-21T05:00:00Z' }).isAfterDusk).toBe(true);
  });
});

describe('hazards', () => {
  const hazard = { ...toGridPoint([300, 5]), type: 'construction', confirms: 2, dismisses: 0 };
  const detour = { risk: 0.1 };

  it.each(['construction', 'junction'])('goes around a confirmed %s hazard', (type) => {
    expect(chooseWay({ detour, hazards: [{ ...hazard, type }] })).toBe('detour');
  });

  it.each([
    ['that one rider confirmed', { confirms: 1 }],
    ['that riders dispute', { confirms: 3, dismisses: 2 }],
    ['that is a pothole', { type: 'pothole', confirms: 20 }],
  ])('ignores a hazard %s', (_, fields) => {
    expect(chooseWay({ detour, hazards: [{ ...hazard, ...fields }] })).toBe('direct');
  });

  it('counts many hazards on one segment as one', () => {
    const hazards = Array.from({ length: 50 }, () => hazard);
    expect(chooseWay({ detour: { risk: 0.2 }, hazards })).toBe('direct');
  });
});
