import { sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  buildFirstSegment,
  buildTestNetwork,
  parsePoints,
  type TestMap,
} from '../../../test/test-maps.ts';

const STREET = 'highway=residential name=Street';

function listWayKinds(ways: TestMap['ways']) {
  return [...new Set(buildTestNetwork({ ways }).segments.map(({ wayKind }) => wayKind))];
}

describe('pruning', () => {
  const hairpin = { '0,0 500,0 500,30 0,30': STREET };

  it.each([
    ['a pavement beside a street', '0,0 0,8 300,8 300,0', 'highway=footway'],
    ['a dead-end driveway', '150,0 150,200', 'highway=service service=driveway'],
    ['a short unnamed dead end', '150,0 150,40', 'highway=service'],
    ['a ferry that leaves the map', '300,0 9000,0', 'route=ferry'],
  ])('drops %s', (_, path, tags) => {
    const network = buildTestNetwork({ ways: { '0,0 150,0 300,0': STREET, [path]: tags } });
    expect(network).toMatchObject({ nodeCount: 2, segments: [{ name: 'Street' }] });
  });

  it('keeps a short dead end that has a name', () => {
    const ways = { '0,0 150,0 300,0': STREET, '150,0 150,40': 'highway=residential name=Close' };
    expect(buildTestNetwork({ ways }).segments.map(({ name }) => name)).toContain('Close');
  });

  it('keeps a footway that saves a long detour', () => {
    expect(listWayKinds({ ...hairpin, '0,0 0,30': 'highway=footway' })).toContain('footway');
  });

  it('keeps a ramp beside shorter steps', () => {
    const ramp = { '0,0 -40,0 -40,30 0,30': 'highway=footway' };
    const ways = { ...hairpin, ...ramp, '0,0 0,30': 'highway=steps' };
    expect(listWayKinds(ways)).toEqual(['street', 'footway', 'steps']);
  });

  it('keeps the pavement that is the only way back along a one-way street', () => {
    const ways = { '0,0 300,0': `${STREET} oneway=yes`, '0,0 0,8 300,8 300,0': 'highway=footway' };
    expect(listWayKinds(ways)).toContain('footway');
  });

  it('keeps a ferry between two streets, with its duration', () => {
    const ways = {
      '0,0 0,500': 'route=ferry duration=00:06',
      '0,0 99,0': STREET,
      '0,500 99,500': STREET,
    };
    expect(buildFirstSegment({ ways })).toMatchObject({ wayKind: 'ferry', ferryDurationS: 360 });
  });
});

describe('merging', () => {
  it('joins ways with equal attributes, whatever their direction', () => {
    const ways = { '0,0 100,0': `${STREET} oneway=yes`, '200,0 100,0': `${STREET} oneway=-1` };
    expect(buildTestNetwork({ ways }).segments).toMatchObject([
      { points: parsePoints('0,0 100,0 200,0'), backward: undefined },
    ]);
  });

  it.each(['surface=sett', 'name=Other', 'oneway=yes', 'maxspeed=30', 'lit=no'])(
    'stops at a change to %s',
    (tags) => {
      const ways = { '0,0 100,0': STREET, '100,0 200,0': `${STREET} ${tags}` };
      expect(buildTestNetwork({ ways }).segments).toHaveLength(2);
    },
  );
});

describe('traffic signals', () => {
  const SIGNAL = 'highway=traffic_signals';

  it.each<[string, TestMap['nodes'], number[]]>([
    ['in both directions mid-street', { '100,0': SIGNAL }, [1, 1]],
    ['only on arrival at an end', { '300,0': SIGNAL }, [1, 0]],
    ['only where they face', { '100,0': `${SIGNAL} traffic_signals:direction=backward` }, [0, 1]],
    [
      'once for a stop line and its crossing',
      { '100,0': SIGNAL, '110,0': 'crossing=traffic_signals' },
      [1, 1],
    ],
  ])('count %s', (_, nodes, expected) => {
    const { forward, backward } = buildFirstSegment({
      ways: { '0,0 100,0 110,0 300,0': STREET },
      nodes,
    });
    expect([forward?.signalCount, backward?.signalCount]).toEqual(expected);
  });

  it.each([
    ['a street', STREET, SIGNAL],
    ['a cycleway', 'highway=cycleway name=Street', 'crossing=traffic_signals'],
  ])('count once on %s that a junction splits into several segments', (_, tags, signal) => {
    const { segments } = buildTestNetwork({
      ways: {
        '0,0 90,0 100,0 110,0 118,0 300,0': tags,
        '100,-200 100,-10 100,0 100,200': 'highway=residential name=West',
        '110,-200 110,0 110,10 110,200': 'highway=residential name=East',
      },
      nodes: { '90,0': signal, '118,0': signal, '100,-10': signal, '110,10': signal },
    });

    const street = segments.filter(({ name }) => name === 'Street');

    expect([
      sumBy(street, ({ forward }) => forward?.signalCount ?? 0),
      sumBy(street, ({ backward }) => backward?.signalCount ?? 0),
    ]).toEqual([1, 1]);
  });
});
