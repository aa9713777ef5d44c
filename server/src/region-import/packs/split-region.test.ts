import { describe, expect, it } from 'vitest';

import { containsPoint } from '../../../../core/geo/bounding-box.ts';
import { createTestGraph, toGridPoint } from '../../../../core/testing/street-networks.ts';
import { splitRegion } from './split-region.ts';

/** Splits a diagonal road from (-radiusKm, -radiusKm) to (radiusKm, radiusKm) into 10 km cells. */
function splitDiagonal(radiusKm: number, centerM = 0) {
  const streets = Array.from({ length: 2 * radiusKm }, (_, index) => {
    const startM = (index - radiusKm) * 1000 + 500;
    return { path: `${startM},${startM} ${startM + 1000},${startM + 1000}` };
  });
  return splitRegion(createTestGraph(streets), toGridPoint([centerM, centerM]), 10_000);
}

const countAreasWith = (areas: ReturnType<typeof splitRegion>, ...offsetsM: number[]) =>
  areas.filter(({ bbox }) =>
    offsetsM.every((each) => containsPoint(bbox, toGridPoint([each, each]))),
  ).length;

describe('splitRegion', () => {
  it('keeps a city of under two cells in one area', () => {
    expect(splitDiagonal(9)).toHaveLength(1);
  });

  it('covers the surroundings of the centre with one area', () => {
    expect(countAreasWith(splitDiagonal(15, 5000), 0, 10_000)).toBe(1);
  });

  it('lets neighbouring areas overlap', () => {
    expect(countAreasWith(splitDiagonal(15), 5500)).toBe(2);
  });

  it('leaves out the cells without a street', () => {
    expect(
      splitDiagonal(15)
        .map(({ key }) => key)
        .sort(),
    ).toEqual(['0-0', '1-1', '2-2']);
  });
});
