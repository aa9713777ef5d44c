import { describe, expect, it } from 'vitest';

import { createGridRequest, createTestRouter, toGridPoint } from '../testing/street-networks.ts';

/** A block of 400 × 100 m. */
const BLOCK = [
  { name: 'South', path: '0,0 400,0' },
  { name: 'East', path: '400,0 400,100' },
  { name: 'North', path: '400,100 0,100' },
  { name: 'West', path: '0,100 0,0' },
];

const hasCode = (code: string) => expect.objectContaining({ code });

describe('snapping', () => {
  it('starts and ends inside one segment', () => {
    const route = createTestRouter(BLOCK).planRoute(createGridRequest('100,-20 250,10'));
    expect(route.distanceM).toBe(150);
  });

  it('goes around the block to a point behind the origin on a one-way street', () => {
    const router = createTestRouter(BLOCK.map((street) => ({ ...street, isOneWay: true })));
    expect(router.planRoute(createGridRequest('250,0 100,0')).distanceM).toBe(850);
  });

  it('prefers a rideable street to a nearer footway', () => {
    const router = createTestRouter([...BLOCK, { path: '0,0 100,-30', wayKind: 'footway' }]);
    expect(router.planRoute(createGridRequest('100,-30 300,0')).distanceM).toBe(200);
  });

  it('prefers a nearby paved street when unpaved ways are avoided', () => {
    const router = createTestRouter([...BLOCK, { path: '0,0 100,-30', surface: 'unpaved' }]);
    const request = createGridRequest('100,-30 300,0', { avoidUnpaved: true });
    expect(router.planRoute(request).distanceM).toBe(200);
  });

  it('plans an empty route when origin and destination are equal', () => {
    expect(createTestRouter(BLOCK).planRoute(createGridRequest('50,0 50,0'))).toMatchObject({
      distanceM: 0,
      safetyScore: 85,
      steps: [{ maneuver: 'depart' }, { maneuver: 'arrive' }],
    });
  });

  it('reports OUTSIDE_COVERAGE for a point far from every street', () => {
    const request = createGridRequest('0,0 0,-1100');
    expect(() => createTestRouter(BLOCK).planRoute(request)).toThrow(hasCode('OUTSIDE_COVERAGE'));
  });
});

describe('separate street networks', () => {
  const router = createTestRouter([
    { name: 'City', path: '0,0 9000,0' },
    { name: 'Gated estate', path: '0,100 6000,100' },
    { name: 'Town', path: '0,5000 6000,5000' },
  ]);

  it('routes inside the smaller network', () => {
    const route = router.planRoute(createGridRequest('0,5000 900,5000'));
    expect(route.steps[0].streetName).toBe('Town');
  });

  it('moves a waypoint to a nearby street of the network that the others are in', () => {
    const route = router.planRoute(createGridRequest('100,100 8000,0'));
    expect(route.steps[0].streetName).toBe('City');
  });

  it('reports NO_ROUTE between distant networks', () => {
    expect(() => router.planRoute(createGridRequest('0,0 0,5000'))).toThrow(hasCode('NO_ROUTE'));
  });
});

describe('stops', () => {
  it('visits the stops in their order', () => {
    const { steps } = createTestRouter(BLOCK).planRoute(createGridRequest('0,0 300,0 100,0 200,0'));
    expect(steps.map(({ maneuver, startM }) => [maneuver, startM])).toEqual([
      ['depart', 0],
      ['stop', 300],
      ['stop', 500],
      ['arrive', 600],
    ]);
  });
});

describe('rerouting', () => {
  const router = createTestRouter(BLOCK);

  it('follows the heading when turning around saves little', () => {
    const request = createGridRequest('150,0 150,100', { heading: 90 });
    expect(router.planRoute(request).distanceM).toBe(600);
  });

  it('turns around when that saves much', () => {
    const request = createGridRequest('150,0 50,0', { heading: 90 });
    expect(router.planRoute(request).distanceM).toBe(100);
  });

  it('starts on the carriageway that runs in the direction of the heading', () => {
    const dualCarriageway = createTestRouter([
      { name: 'Eastbound', path: '0,0 400,0 400,10', isOneWay: true },
      { name: 'Westbound', path: '400,10 0,10 0,0', isOneWay: true },
    ]);
    const route = dualCarriageway.planRoute(createGridRequest('100,8 300,0', { heading: 90 }));
    expect(route.distanceM).toBe(200);
  });

  it('moves to the road beside a one-way track that is blocked ahead', () => {
    const roadWithTrack = createTestRouter([
      { name: 'Road', path: '0,0 400,0' },
      { name: 'Track', path: '0,0 0,-10 400,-10 400,0', isOneWay: true },
    ]);
    const avoidedStretches = [{ polyline: [toGridPoint([110, -10]), toGridPoint([160, -10])] }];
    const request = createGridRequest('100,-10 400,0', { heading: 90, avoidedStretches });
    expect(roadWithTrack.planRoute(request).steps[0].streetName).toBe('Road');
  });

  it('leaves a segment backwards when it is blocked just ahead', () => {
    const avoidedStretches = [{ polyline: [toGridPoint([100, 0]), toGridPoint([160, 0])] }];
    const request = createGridRequest('103,0 300,0', { heading: 90, avoidedStretches });
    expect(router.planRoute(request).distanceM).toBe(803);
  });
});
