import { describe, expect, it } from 'vitest';

import { buildFirstSegment, buildTestNetwork } from '../../../test/test-maps.ts';

const PATH = '0,0 240,0';
const AREA_AROUND_PATH = '-50,-50 300,-50 300,50 -50,50 -50,-50';
const MAIN_ROAD = 'highway=secondary name=Main';

function buildPathBeside(otherPath: string, otherTags: string, pathTags = 'highway=cycleway') {
  return buildFirstSegment({ ways: { [PATH]: pathTags, [otherPath]: otherTags } });
}

describe('a track mapped apart from its street', () => {
  it.each([
    ['10 m from a through road', '0,10 240,10', MAIN_ROAD, 0.35, 'roadside-track'],
    ['30 m from a through road', '0,30 240,30', MAIN_ROAD, 0.05, 'traffic-free'],
    ['beside a local street', '0,10 240,10', 'highway=residential', 0.05, 'traffic-free'],
    ['above a road tunnel', '0,10 240,10', `${MAIN_ROAD} tunnel=yes`, 0.05, 'traffic-free'],
  ])('is scored by its surroundings %s', (_, path, tags, risk, code) => {
    const expected = { risk: expect.closeTo(risk), reasons: [{ code }] };
    expect(buildPathBeside(path, tags).forward).toMatchObject(expected);
  });

  it("borrows the street's name", () => {
    expect(buildPathBeside('0,10 240,10', MAIN_ROAD).name).toBe('Main');
  });

  it('keeps a name of its own', () => {
    expect(buildPathBeside('0,10 240,10', MAIN_ROAD, 'highway=cycleway name=Own').name).toBe('Own');
  });

  it('does not borrow the name of a street across it', () => {
    expect(buildPathBeside('120,-99 120,99', MAIN_ROAD).name).toBeUndefined();
  });
});

describe('lighting', () => {
  it.each([
    ['highway=cycleway', 'beside a street', 'lit', '0,10 240,10', MAIN_ROAD],
    ['highway=cycleway lit=no', 'beside a street', 'unlit', '0,10 240,10', MAIN_ROAD],
    ['highway=cycleway', 'away from streets', 'unlit', '0,90 240,90', MAIN_ROAD],
    ['highway=cycleway', 'in a park', 'unlit-park', AREA_AROUND_PATH, 'leisure=park'],
    ['highway=cycleway lit=yes', 'in a park', 'lit', AREA_AROUND_PATH, 'leisure=park'],
  ])('of %s %s is %s', (pathTags, _, expected, otherPath, otherTags) => {
    expect(buildPathBeside(otherPath, otherTags, pathTags).lighting).toBe(expected);
  });
});

describe('tree cover', () => {
  it.each([
    ['in a wood', 1, AREA_AROUND_PATH, 'natural=wood'],
    ['in a park', 0.5, AREA_AROUND_PATH, 'leisure=park'],
    ['beside a tree row for half its length', 0.5, '0,5 118,5', 'natural=tree_row'],
    ['20 m from a tree row', 0, '0,20 240,20', 'natural=tree_row'],
  ])('of a path %s is %d', (_, expected, otherPath, otherTags) => {
    const ways = { [PATH]: 'highway=cycleway', [otherPath]: otherTags };
    const distantTree = { '0,900': 'natural=tree' };
    expect(buildFirstSegment({ ways, nodes: distantTree }).treeCover).toBeCloseTo(expected);
  });

  it('counts a single tree for the stretch under it', () => {
    const map = { ways: { [PATH]: 'highway=cycleway' }, nodes: { '102,4': 'natural=tree' } };
    expect(buildFirstSegment(map).treeCover).toBeCloseTo(0.05);
  });

  it('is zero in a clearing', () => {
    const ways = {
      [PATH]: 'highway=path',
      '-999,-99 999,-99 0,999 -999,-99': '',
      [AREA_AROUND_PATH]: '',
    };
    const relations = [
      { tags: 'type=multipolygon natural=wood', members: { outer: [1], inner: [2] } },
    ];
    expect(buildFirstSegment({ ways, relations }).treeCover).toBe(0);
  });

  it('is unknown on a map without trees or woods', () => {
    const ways = { [PATH]: 'highway=cycleway', [AREA_AROUND_PATH]: 'leisure=park' };
    expect(buildTestNetwork({ ways }).hasTreeCover).toBe(false);
  });
});
