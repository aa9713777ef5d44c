import { describe, expect, it } from 'vitest';

import { planTestRoute, type TestStreet } from '../../testing/street-networks.ts';

/** Returns the instructions between departure and arrival. */
const listInstructions = (streets: TestStreet[]) =>
  planTestRoute(streets)
    .steps.slice(1, -1)
    .map(({ instruction }) => instruction);

describe('junctions without a decision', () => {
  it('gives no instruction where a footway joins a straight cycleway', () => {
    expect(
      listInstructions([
        { path: '0,0 0,100', wayKind: 'cycleway' },
        { path: '0,100 15,200', wayKind: 'footway' },
        { path: '0,100 0,200', wayKind: 'cycleway' },
      ]),
    ).toEqual([]);
  });

  it('gives no instruction at a 40° bend with no branch', () => {
    expect(listInstructions([{ path: '0,0 0,100' }, { path: '0,100 64,177' }])).toEqual([]);
  });

  it('gives no instruction for going straight over a crossroads', () => {
    expect(
      listInstructions([
        { path: '0,0 0,100', name: 'Mill Lane' },
        { path: '-100,100 0,100' },
        { path: '0,100 100,100' },
        { path: '0,100 0,200', name: 'Park Road' },
      ]),
    ).toEqual([]);
  });

  it('gives no instruction for a short jog across a road', () => {
    expect(
      listInstructions([
        { path: '0,0 0,100', wayKind: 'cycleway' },
        { path: '0,100 8,100', name: 'Ring Road' },
        { path: '8,100 8,200', wayKind: 'cycleway' },
      ]),
    ).toEqual([]);
  });

  it('gives no instruction for a turn a few metres before the destination', () => {
    const streets = [{ path: '0,0 0,100', name: 'Mill Lane' }, { path: '0,100 5,100' }];
    expect(listInstructions(streets)).toEqual([]);
  });
});

describe('turns', () => {
  it.each([
    ['100,100', 'Turn right'],
    ['-100,100', 'Turn left'],
    ['70,170', 'Bear right'],
    ['-50,13', 'Turn sharp left'],
    ['50,187', 'Keep right'],
    ['-50,187', 'Keep left'],
  ])('leaves a straight path towards %s with "%s"', (end, phrase) => {
    expect(
      listInstructions([
        { path: '0,0 0,100', wayKind: 'path' },
        { path: '0,100 0,300', wayKind: 'path' },
        { path: `0,100 ${end}`, wayKind: 'path' },
      ]),
    ).toEqual([`${phrase} onto the path`]);
  });

  it('names the side at a symmetric fork', () => {
    expect(
      listInstructions([
        { path: '0,0 0,100' },
        { path: '0,100 50,187' },
        { path: '0,100 -50,187' },
      ]),
    ).toEqual(['Keep left onto the street']);
  });

  it('announces a turn where only a footway continues straight', () => {
    expect(
      listInstructions([
        { path: '0,0 0,100', name: 'Mill Lane' },
        { path: '0,100 0,200', wayKind: 'footway' },
        { path: '0,100 100,100', name: 'Mill Lane' },
      ]),
    ).toEqual(['Turn right onto Mill Lane']);
  });

  it('merges the turns of one junction into their net turn', () => {
    expect(
      listInstructions([
        { path: '0,0 0,100', name: 'Mill Lane' },
        { path: '0,100 5,100', wayKind: 'cycleway' },
        { path: '5,100 5,110', wayKind: 'path' },
        { path: '5,110 -100,110', name: 'Park Road' },
      ]),
    ).toEqual(['Turn left onto Park Road']);
  });

  it.each([
    [8, ['Continue onto Park Road']],
    [13, ['Turn right onto Ring Road', 'Turn left onto Park Road']],
  ])('describes a junction that is staggered by %i m', (offsetM, expected) => {
    expect(
      listInstructions([
        { path: '0,0 0,100', name: 'Mill Lane' },
        { path: `0,100 ${offsetM},100`, name: 'Ring Road' },
        { path: `${offsetM},100 ${offsetM},200`, name: 'Park Road' },
      ]),
    ).toEqual(expected);
  });

  it('names the side of a jog from a street onto the path beside it', () => {
    expect(
      listInstructions([
        { path: '0,0 0,100', name: 'Mill Lane' },
        { path: '0,100 0,300', name: 'Mill Lane' },
        { path: '0,100 -8,100', wayKind: 'path' },
        { path: '-8,100 -8,0', wayKind: 'path' },
        { path: '-8,100 -8,300', wayKind: 'path' },
      ]),
    ).toEqual(['Keep left onto the path']);
  });

  it('keeps three turns that are 20 m apart', () => {
    expect(
      listInstructions([
        { path: '0,0 0,100' },
        { path: '0,100 20,100', name: 'A' },
        { path: '20,100 20,120', name: 'B' },
        { path: '20,120 100,120', name: 'C' },
      ]),
    ).toEqual(['Turn right onto A', 'Turn left onto B', 'Turn right onto C']);
  });

  it('names a turn after the street, not after a short link to it', () => {
    expect(
      listInstructions([
        { path: '0,0 0,100', name: 'Mill Lane' },
        { path: '0,100 10,100', wayKind: 'cycleway' },
        { path: '10,100 200,100', name: 'Park Road' },
      ]),
    ).toEqual(['Turn right onto Park Road']);
  });

  it('announces boarding and leaving a ferry', () => {
    expect(
      listInstructions([
        { path: '0,0 0,100' },
        { path: '0,100 0,400', wayKind: 'ferry', ferryDurationS: 300 },
        { path: '0,400 0,500', name: 'Quay' },
      ]),
    ).toEqual(['Continue onto the ferry', 'Continue onto Quay']);
  });
});

describe('roundabouts', () => {
  it('counts only the exits that can be ridden', () => {
    const ring = ['0,-20 20,-5', '20,-5 15,15', '15,15 0,20', '0,20 -20,0', '-20,0 0,-20'];
    expect(
      listInstructions([
        { path: '0,-120 0,-20' },
        ...ring.map((path) => ({ path, isRoundabout: true, isOneWay: true })),
        { path: '20,-5 100,-5', wayKind: 'footway' },
        { path: '100,100 15,15', isOneWay: true },
        { path: '0,20 0,120' },
        { path: '-20,0 -120,0', name: 'West Road' },
      ]),
    ).toEqual(['At the roundabout, take exit 2 onto West Road']);
  });
});
