import { describe, expect, it } from 'vitest';

import { measurePolyline } from '../../../../core/geo/polyline.ts';
import {
  buildFirstSegment,
  GERMANY,
  getEastM,
  listStreetNames,
  parsePoints,
  parseTags,
  planTestRoute,
  type TestMap,
} from '../../../test/test-maps.ts';
import { assessWayRisk } from './way-risk.ts';

const CALM_STREET = 'highway=residential maxspeed=30';

function assessTags(text: string) {
  return assessWayRisk(parseTags(text), 'forward', GERMANY);
}

function listReasonCodes(map: TestMap, direction: 'forward' | 'backward' = 'forward') {
  return buildFirstSegment(map)[direction]?.reasons.map(({ code }) => code);
}

describe("risk from a way's tags", () => {
  it.each([
    ['highway=cycleway', 0.05],
    ['highway=living_street', 0.15],
    ['highway=residential maxspeed=20 mph', 0.15],
    ['highway=residential bicycle_road=yes', 0.15],
    ['highway=primary lanes=4 cycleway=track', 0.35],
    ['highway=residential', 0.4],
    ['highway=tertiary maxspeed=30', 0.4],
    ['highway=tertiary maxspeed=50 cycleway=lane', 0.6],
    ['highway=tertiary maxspeed=50 cycleway=separate', 0.7],
    ['highway=tertiary parking:right=lane', 0.78],
    ['highway=tertiary parking:lane:both=parallel', 0.78],
    ['highway=tertiary parking:left=lane', 0.7],
    ['highway=tertiary parking:both=lane parking:both:orientation=diagonal', 0.7],
    ['highway=primary lanes=4 cycleway=lane', 0.8],
    ['highway=primary lanes=4', 0.9],
    ['highway=secondary maxspeed=70', 0.9],
    ['highway=trunk parking:both=lane', 1],
  ])('scores %s as %d', (text, expected) => expect(assessTags(text).risk).toBeCloseTo(expected));

  it('marks each reason as mapped or assumed', () => {
    expect(assessTags('highway=primary lanes=4 cycleway=no').reasons).toEqual([
      { code: 'speed-limit', value: 50, isAssumed: true },
      { code: 'lane-count', value: 4, isAssumed: false },
      { code: 'no-bike-lane', isAssumed: false },
    ]);
  });

  it('assumes no bike lane where the map says nothing', () => {
    expect(assessTags('highway=primary').reasons).toContainEqual({
      code: 'no-bike-lane',
      isAssumed: true,
    });
  });

  it('makes Safe prefer 800 m of cycleway to 600 m of four-lane road', () => {
    const ways = {
      '0,0 600,0': 'highway=primary lanes=4 name=Road',
      '0,0 0,100 600,100 600,0': 'highway=cycleway name=Cycleway',
    };
    expect(listStreetNames(planTestRoute({ ways }, '0,0 600,0'))).toEqual(['Cycleway']);
  });
});

describe('crossing a busy road', () => {
  const ways = { '-200,0 0,0 200,0': CALM_STREET, '0,-200 0,0 0,200': 'highway=primary' };

  it('raises the risk of the last 50 m, in the approaching direction only', () => {
    const { points, forward, backward } = buildFirstSegment({ ways });
    expect(measurePolyline(points).lengthM).toBeCloseTo(50, 0);
    expect([forward?.risk, backward?.risk]).toEqual([expect.closeTo(0.39), 0.15]);
  });

  it('counts when the road itself is closed to bicycles', () => {
    const closedRoad = { '0,-200 0,0 0,200': 'highway=primary bicycle=no' };
    expect(listReasonCodes({ ways: { ...ways, ...closedRoad } })).toContain('unsignalled-crossing');
  });

  it.each([
    ['0,100', 'North'],
    ['0,-100', 'South'],
  ])('with signals at %s makes Safe take the %s way', (position, expectedName) => {
    const map = {
      ways: {
        '0,-300 0,-100 0,100 0,300': 'highway=primary',
        '-200,0 0,100 200,0': `${CALM_STREET} name=North`,
        '-200,0 0,-100 200,0': `${CALM_STREET} name=South`,
      },
      nodes: { [position]: 'highway=traffic_signals' },
    };
    expect(listStreetNames(planTestRoute(map, '-200,0 200,0'))).toEqual([expectedName]);
  });
});

describe('tram rails', () => {
  it.each([
    ['along the carriageway', CALM_STREET, '0,2 200,2', true],
    ['on a bed of their own', CALM_STREET, '0,8 200,8', false],
    ['across the street', CALM_STREET, '100,-50 100,50', false],
    ['beside a cycle track', 'highway=primary cycleway=track', '0,2 200,2', false],
  ])('%s (%s, rails at %s) count: %s', (_, tags, railPath, expected) => {
    const ways = { '0,0 200,0': tags, [railPath]: 'railway=tram' };
    expect(listReasonCodes({ ways })?.includes('tram-rails')).toBe(expected);
  });
});

describe('a steep hill', () => {
  it('raises the risk downhill only', () => {
    const map: TestMap = {
      ways: { '0,0 900,0': CALM_STREET },
      elevation: (point) => getEastM(point) / 10,
    };
    expect(listReasonCodes(map, 'forward')).not.toContain('steep-descent');
    expect(listReasonCodes(map, 'backward')).toContain('steep-descent');
  });
});

describe('crash records', () => {
  function assessStreet(path: string, crashPositions: string) {
    const ways = { [path]: `${CALM_STREET} name=Street` };
    return buildFirstSegment({ ways, crashSites: parsePoints(crashPositions) }).forward;
  }

  it('each add half as much risk as the one before', () => {
    expect(assessStreet('0,0 20,0', '10,0 10,5')?.risk).toBeCloseTo(0.15 + 0.2 + 0.1);
  });

  it('never make a calm street a busy road', () => {
    expect(assessStreet('0,0 20,0', Array(30).fill('10,0').join(' '))?.risk).toBeLessThan(0.6);
  });

  it('are counted in the reason', () => {
    const reasons = assessStreet('0,0 200,0', '10,0 150,5 100,80')?.reasons;
    expect(reasons).toContainEqual({ code: 'crash-site', value: 2, isAssumed: false });
  });

  it('weigh only on the part of a long street that is near them', () => {
    expect(assessStreet('0,0 1200,0', '600,0')?.risk).toBeLessThan(0.17);
  });
});
