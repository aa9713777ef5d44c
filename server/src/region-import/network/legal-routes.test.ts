import { describe, expect, it } from 'vitest';

import { ROUTE_MODES } from '../../../../core/routing/route-request.ts';
import {
  buildTestNetwork,
  listStreetNames,
  planTestRoute,
  type TestMap,
} from '../../../test/test-maps.ts';

describe('a road tagged use_sidepath', () => {
  const ways = {
    '-100,0 0,0': 'highway=residential name=West',
    '0,0 500,0': 'highway=secondary bicycle=use_sidepath name=Road',
    '0,0 0,40 500,40 500,0': 'highway=cycleway name=Cycleway',
    '500,0 600,0': 'highway=residential name=East',
  };

  it.each(ROUTE_MODES)('is left for the cycleway in %s mode', (mode) => {
    expect(listStreetNames(planTestRoute({ ways }, '-100,0 600,0', { mode }))).toContain(
      'Cycleway',
    );
  });
});

describe('a node on a street', () => {
  const ways = {
    '-100,0 0,0 100,0 200,0 300,0': 'highway=residential name=Direct',
    '0,0 0,100 200,100 200,0': 'highway=residential name=Detour',
  };

  it.each([
    ['barrier=gate bicycle=no', 600],
    ['barrier=gate', 400],
    ['highway=crossing bicycle=no', 400],
  ])('tagged %s gives a route of %i m', (tags, expectedM) => {
    const route = planTestRoute({ ways, nodes: { '100,0': tags } }, '-100,0 300,0');
    expect(route.distanceM).toBe(expectedM);
  });
});

describe('a turn restriction', () => {
  const ways = {
    '-100,0 0,0': 'highway=residential name=West',
    '0,0 100,0': 'highway=residential name=East',
    '0,0 0,100': 'highway=residential name=North',
    '100,0 100,100': 'highway=residential name=Far',
    '100,0 200,0': 'highway=residential name=Beyond',
  };

  function listForbiddenPaths(map: TestMap) {
    const { segments, forbiddenPaths } = buildTestNetwork(map);
    return forbiddenPaths.map((path) =>
      path.map((step) => segments[step.segmentIndex].name).join('>'),
    );
  }

  it.each([
    ['restriction=no_left_turn', ['West>North']],
    ['restriction=only_left_turn', ['West>West', 'West>East']],
    ['restriction=no_left_turn except=psv;bicycle', []],
    ['restriction:bicycle=no_left_turn', ['West>North']],
    ['restriction=no_left_turn restriction:bicycle=give_way', []],
    ['restriction=no_left_turn type=restriction:hgv', []],
    ['restriction=no_right_turn_on_red', []],
  ])('tagged %s forbids %j', (tags, expected) => {
    const relation = {
      tags: `type=restriction ${tags}`,
      members: { from: [0], via: ['0,0'], to: [2] },
    };
    expect(listForbiddenPaths({ ways, relations: [relation] })).toEqual(expected);
  });

  it('via a way forbids the whole sequence only', () => {
    const tags = 'type=restriction restriction=no_left_turn';
    const relations = [{ tags, members: { from: [0], via: [1], to: [3] } }];
    expect(listForbiddenPaths({ ways, relations })).toEqual(['West>East>Far']);
  });

  it('is ignored when its mandatory exit is closed to bicycles', () => {
    const tags = 'type=restriction restriction=only_left_turn';
    const relations = [{ tags, members: { from: [0], via: ['0,0'], to: [2] } }];
    const map = { ways: { ...ways, '0,0 0,100': 'highway=motorway_link' }, relations };
    expect(listForbiddenPaths(map)).toEqual([]);
  });

  it('against U-turns in the middle of a way leaves the way passable', () => {
    const tags = 'type=restriction restriction=no_u_turn';
    const map = {
      ways: { '-100,0 0,0 100,0': 'highway=residential', '0,0 0,100': 'highway=residential' },
      relations: [{ tags, members: { from: [0], via: ['0,0'], to: [0] } }],
    };
    expect(planTestRoute(map, '-100,0 100,0').distanceM).toBe(200);
  });
});
