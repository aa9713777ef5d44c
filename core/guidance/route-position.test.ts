import { range, uniq } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import {
  createGridFixes,
  createGridRoute,
  parseGridPoints,
  replayFixes,
} from '../testing/guided-rides.ts';
import { createFixes, RIDE_START_TIME, samplePath } from '../testing/location-fixes.ts';
import { toGridPoint } from '../testing/street-networks.ts';

const NORTH = '0,0 0,2000';

const listPositions = (routePath, fixes) =>
  replayFixes(createGridRoute(routePath), fixes).map(({ position }) => position);
const getLastPosition = (routePath, fixes) => listPositions(routePath, fixes).at(-1);
const listStatuses = (routePath, fixes) =>
  uniq(listPositions(routePath, fixes).map(({ status }) => status));
const createFix = (position, second, fields) => ({
  ...createFixes([toGridPoint(position)], RIDE_START_TIME + second * 1000)[0],
  ...fields,
});
/** The rider follows `NORTH` for 100 m, and is then reported at each of these distances from it. */
const createOffsetFixes = (offsetsM) =>
  createFixes([
    ...samplePath(parseGridPoints('0,0 0,100')),
    ...offsetsM.map((eastM, index) => toGridPoint([eastM, 105 + 5 * index])),
  ]);

describe('progress', () => {
  it('follows the rider around a corner', () => {
    const position = getLastPosition('0,0 0,300 300,300', createGridFixes('0,0 0,300 100,300'));

    expect(position.progressM).toBeCloseTo(400, 0);
  });

  it('does not move back with GPS error', () => {
    const fixes = [...createGridFixes('0,0 0,100'), createFix([0, 92], 21)];

    expect(getLastPosition(NORTH, fixes).progressM).toBeCloseTo(100, 0);
  });

  it('does not leap ahead with one bad fix', () => {
    const fixes = [...createGridFixes('0,0 0,100'), createFix([0, 150], 21, { speedMps: 5 })];

    expect(getLastPosition(NORTH, fixes).progressM).toBeLessThan(120);
  });

  it('starts a loop at its start, although its end is nearer', () => {
    const loop = '0,0 0,2500 2500,2500 2500,0 10,0';

    expect(getLastPosition(loop, [createFix([9, 0], 0)])).toMatchObject({
      status: 'on-route',
      progressM: 0,
    });
  });

  it('resumes on the return leg when the rider heads back', () => {
    const fix = createFix([400, 0], 0, { heading: 270, speedMps: 5 });

    expect(getLastPosition('0,0 1000,0 0,0', [fix]).progressM).toBeCloseTo(1600, 0);
  });

  it('stays on the first pass where the route crosses itself', () => {
    const fixes = [createFix([0, 0], 0), createFix([100, 3], 20, { heading: 90, speedMps: 5 })];

    const position = getLastPosition('0,0 200,0 200,100 100,100 100,-100', fixes);

    expect(position.progressM).toBeCloseTo(100, 0);
  });

  it('continues from where the rider rejoins the route', () => {
    const position = getLastPosition(NORTH, createGridFixes('0,0 0,500 100,600 100,800 0,900'));

    expect(position).toMatchObject({ status: 'on-route', progressM: expect.closeTo(900, 0) });
  });

  it('continues after a tunnel without fixes', () => {
    const fixes = [...createGridFixes('0,0 0,100'), createFix([0, 700], 140)];

    expect(getLastPosition(NORTH, fixes).progressM).toBeCloseTo(700, 0);
  });

  it('does not skip to a later part of the route on one stray fix', () => {
    const position = getLastPosition(
      '0,0 0,500 200,500 200,0 45,0 45,400',
      createOffsetFixes([45]),
    );

    expect(position.progressM).toBeCloseTo(100, 0);
  });

  it('does not skip to a later part that the rider only crosses', () => {
    const route = '0,0 0,500 200,500 200,0';

    const position = getLastPosition(route, createGridFixes('0,0 0,200 300,200'));

    expect(position.progressM).toBeCloseTo(200, 0);
  });
});

describe('off route', () => {
  it.each([
    [9, 'on-route'],
    [10, 'off-route'],
  ])('after %i s more than 40 m away, the status is %s', (durationS, expected) => {
    const fixes = createOffsetFixes(range(durationS + 1).map(() => 42));

    expect(getLastPosition(NORTH, fixes).status).toBe(expected);
  });

  it('tolerates an offset that alternates between 38 m and 42 m', () => {
    const fixes = createOffsetFixes(range(60).map((index) => (index % 2 ? 42 : 38)));

    expect(listStatuses(NORTH, fixes)).toEqual(['on-route']);
  });

  it('keeps waiting for a rider who stands 50 m from the start', () => {
    const fixes = range(120).map((second) => createFix([50, 0], second));

    expect(listStatuses(NORTH, fixes)).toEqual(['approaching']);
  });

  it('applies to a rider who moves away without ever joining', () => {
    expect(listStatuses(NORTH, createGridFixes('50,0 200,0'))).toEqual([
      'approaching',
      'off-route',
    ]);
  });
});

describe('wrong direction', () => {
  it('applies to a rider who goes backwards along the line', () => {
    expect(getLastPosition(NORTH, createGridFixes('0,0 0,300 0,240')).status).toBe(
      'wrong-direction',
    );
  });

  it('applies at once when a route starts behind the rider', () => {
    const fix = createFix([0, 0], 0, { heading: 180, speedMps: 4 });

    expect(getLastPosition(NORTH, [fix]).status).toBe('wrong-direction');
  });

  it('ends when the rider turns around', () => {
    const fixes = createGridFixes('0,0 0,300 0,200 0,240');

    expect(getLastPosition(NORTH, fixes).status).toBe('on-route');
  });

  it('does not apply where the route itself turns back', () => {
    const route = '0,0 0,300 0,0';

    expect(listStatuses(route, createGridFixes(route))).toEqual(['on-route', 'arrived']);
  });
});

describe('arrival', () => {
  it('happens within 15 m of the end', () => {
    expect(getLastPosition('0,0 0,300', createGridFixes('0,0 0,290')).status).toBe('arrived');
  });

  it('is final when the rider rides on', () => {
    const fixes = createGridFixes('0,0 0,300 500,300');

    expect(getLastPosition('0,0 0,300', fixes).status).toBe('arrived');
  });
});
