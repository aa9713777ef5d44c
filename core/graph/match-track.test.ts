import { describe, expect, it } from 'vitest';

import {
  createTestGraph,
  parsePath,
  toGridPoint,
  type TestStreet,
} from '../testing/street-networks.ts';
import { matchTrack } from './match-track.ts';

const ROAD = { name: 'Road', path: '0,0 200,0', risk: 0.7 };
const TRACK = { name: 'Track', path: '0,10 200,10', risk: 0.35 };

const matchPath = (streets: TestStreet[], path: string) =>
  matchTrack(createTestGraph(streets), parsePath(path).map(toGridPoint));

const matchNames = (streets: TestStreet[], path: string) =>
  matchPath(streets, path).map((point) => point?.street.name);

describe('matchTrack', () => {
  it('stays on a street when one fix drifts onto the parallel one', () => {
    const names = matchNames([ROAD, TRACK], '20,10 40,9 60,1 80,11 100,10');
    expect(new Set(names)).toEqual(new Set(['Track']));
  });

  it('ignores a street that the track only crosses', () => {
    const names = matchNames([ROAD, { name: 'Side', path: '60,-90 60,90' }], '30,5 60,5 90,5');
    expect(names).toEqual(['Road', 'Road', 'Road']);
  });

  it('follows a turn', () => {
    const side = { name: 'Side', path: '200,0 200,200' };
    const names = matchNames([ROAD, side], '160,2 180,2 202,20 202,40');
    expect(names).toEqual(['Road', 'Road', 'Side', 'Side']);
  });

  it('leaves a point far from every street unmatched', () => {
    expect(matchNames([ROAD], '20,0 60,90 100,0')).toEqual(['Road', undefined, 'Road']);
  });

  it('matches each of several points that are close together', () => {
    expect(matchNames([ROAD], '20,0 22,0 24,0')).toEqual(['Road', 'Road', 'Road']);
  });

  it.each([
    ['20,0 60,0', 0.7],
    ['60,0 20,0', 0.4],
  ])('gives track %s the risk of its direction', (path, expected) => {
    const backward = { isPushed: false, risk: 0.4, reasons: [], signalCount: 0 };
    expect(matchPath([{ ...ROAD, backward }], path)[0]?.risk).toBe(expected);
  });

  it('gives a ride against a one-way street the risk of that street', () => {
    expect(matchPath([{ ...ROAD, isOneWay: true }], '60,0 20,0')[0]?.risk).toBe(0.7);
  });

  it('reads the elevation from the street', () => {
    const [point] = matchPath([{ ...ROAD, elevationsM: [100, 120] }], '50,4');
    expect(point?.elevationM).toBeCloseTo(105, 1);
  });

  it('keeps the key of a street when the rest of the map changes', () => {
    const [before] = matchPath([ROAD], '50,0');
    const [after] = matchPath([{ path: '0,-300 90,-300' }, { ...ROAD, path: '200,0 0,0' }], '50,0');
    expect(after).toMatchObject({ street: { name: 'Road', key: before?.street.key } });
  });

  it('matches an empty track', () => {
    expect(matchTrack(createTestGraph([ROAD]), [])).toEqual([]);
  });
});
