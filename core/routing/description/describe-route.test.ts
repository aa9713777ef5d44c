import { describe, expect, it } from 'vitest';

import type { RiskReason } from '../../graph/risk-reason.ts';
import { planTestRoute } from '../../testing/street-networks.ts';

const SPEED_LIMIT: RiskReason = { code: 'speed-limit', value: 50, isAssumed: true };
const CROSSING: RiskReason = { code: 'unsignalled-crossing', isAssumed: false };

describe('risk', () => {
  const route = planTestRoute([
    { path: '0,0 500,0', risk: 0.1 },
    { path: '500,0 700,0', risk: 0.2 },
    { path: '700,0 800,0', risk: 0.599 },
    { path: '800,0 950,0', risk: 0.6 },
    { path: '950,0 1000,0', risk: 0.8 },
  ]);

  it('includes the lower edge of a band in that band', () => {
    expect(route.riskBandsM).toEqual([500, 200, 100, 150, 50]);
  });

  it('counts a risk of 0.6 or more as busy', () => {
    expect(route.busyRoadM).toBe(200);
  });

  it('scores 100 × (1 − the length-weighted risk)', () => {
    expect(route.safetyScore).toBe(72);
  });

  it('marks where the bike is pushed', () => {
    const { stretches } = planTestRoute([
      { path: '0,0 100,0' },
      { path: '100,0 130,0', wayKind: 'footway' },
      { path: '130,0 200,0' },
    ]);
    expect(stretches[1]).toEqual({ startM: 100, endM: 130, riskBand: 0, isPushed: true });
  });
});

describe('hard stretches', () => {
  it('lists none on a calm route', () => {
    expect(planTestRoute([{ path: '0,0 900,0', risk: 0.35 }]).hardStretches).toEqual([]);
  });

  it('joins the busy segments of one street and gives their reasons', () => {
    const road = { name: 'High Street', risk: 0.7, reasons: [SPEED_LIMIT] };
    const { hardStretches } = planTestRoute([
      { path: '0,0 100,0' },
      { path: '100,0 200,0', ...road },
      { path: '200,0 400,0', ...road },
    ]);
    expect(hardStretches).toEqual([
      {
        kind: 'stretch',
        startM: 100,
        endM: 400,
        riskBand: 3,
        streetName: 'High Street',
        reasons: [SPEED_LIMIT],
      },
    ]);
  });

  it('keeps the four hardest in route order', () => {
    const { hardStretches } = planTestRoute(
      [0.7, 0.6, 0.9, 0.8, 1].map((risk, index) => ({
        path: `${100 * index},0 ${100 * index + 100},0`,
        name: `${risk}`,
        risk,
      })),
    );
    expect(hardStretches.map(({ streetName }) => streetName)).toEqual(['0.7', '0.9', '0.8', '1']);
  });

  it('describes a crossing without signals by the road that is crossed', () => {
    const { hardStretches } = planTestRoute([
      { path: '0,0 180,0', reasons: [CROSSING] },
      { path: '180,0 200,0', reasons: [CROSSING] },
      { path: '200,0 200,300', name: 'Ring Road', risk: 0.85, reasons: [SPEED_LIMIT] },
      { path: '200,0 400,0' },
    ]);
    expect(hardStretches).toMatchObject([
      { kind: 'crossing', endM: 200, streetName: 'Ring Road', reasons: [CROSSING, SPEED_LIMIT] },
    ]);
  });

  it('gives darkness as a reason after dusk', () => {
    const { hardStretches } = planTestRoute([{ path: '0,0 300,0', risk: 0.5, lighting: 'unlit' }], {
      departAt: '2026-12-21T20:00:00Z',
    });
    expect(hardStretches).toMatchObject([{ reasons: [{ code: 'unlit' }] }]);
  });
});

describe('elevation', () => {
  const hill = planTestRoute([
    { path: '0,0 200,0 400,0', elevationsM: [100, 112, 110] },
    { path: '500,0 400,0', elevationsM: [107, 110] },
    { path: '500,0 600,0', elevationsM: [107, 105] },
  ]);

  it('sums climb and descent in the direction of travel', () => {
    expect(hill).toMatchObject({ climbM: 12, descentM: 7 });
  });

  it('reports the steepest gradient', () => {
    expect(hill.maxGradientPct).toBe(6);
  });

  it('samples the profile from the start to the end', () => {
    expect([hill.elevationProfile.at(0), hill.elevationProfile.at(-1)]).toEqual([
      { distM: 0, elevM: 100 },
      { distM: 600, elevM: 105 },
    ]);
  });

  it('rounds so that climb − descent equals the net change', () => {
    const route = planTestRoute([{ path: '0,0 100,0 900,0', elevationsM: [50, 50.5, 10.1] }]);
    expect(route.climbM - route.descentM).toBe(-40);
  });

  it('measures the gradient of a 4 m spike over 100 m', () => {
    const spike = { path: '0,0 290,0 300,0 310,0 600,0', elevationsM: [0, 0, 4, 0, 0] };
    expect(planTestRoute([spike]).maxGradientPct).toBeLessThanOrEqual(4);
  });

  it('has no profile in a region without elevation data', () => {
    expect(planTestRoute([{ path: '0,0 300,0' }]).elevationProfile).toEqual([]);
  });
});
