import { describe, expect, it } from 'vitest';

import { containsPoint } from '../../../../core/geo/bounding-box.ts';
import { createTestGraph, toGridPoint } from '../../../../core/testing/street-networks.ts';
import { splitRegion } from './split-region.ts';

const splitStreets = (...paths: string[]) =>
  splitRegion(createTestGraph(paths.map((path) => ({ path }))), 16_000);

describe('splitRegion', () => {
  it('keeps a small city in one area', () => {
    expect(splitStreets('0,0 9000,0', '9000,0 9000,9000')).toHaveLength(1);
  });

  it('lets neighbouring areas overlap', () => {
    const areas = splitStreets('0,0 20000,0', '20000,0 30000,100');

    expect(areas.filter(({ bbox }) => containsPoint(bbox, toGridPoint([15_500, 0])))).toHaveLength(
      2,
    );
  });

  it('leaves out a cell without a street', () => {
    const areas = splitStreets('0,0 30000,0', '30000,0 30000,29000', '30000,29000 30000,30000');

    expect(areas.map(({ key }) => key).sort()).toEqual(['0-0', '1-0', '1-1']);
  });
});
