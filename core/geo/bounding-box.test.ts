import { describe, expect, it } from 'vitest';

import { computeBoundingBox, containsPoint, expandBoundingBox } from './bounding-box.ts';
import { offsetPoint } from './distance.ts';

describe('computeBoundingBox', () => {
  it('orders the edges west, south, east, north', () => {
    const points = [
      { lat: 52, lng: 14 },
      { lat: 53, lng: 13 },
    ];

    expect(computeBoundingBox(points)).toEqual([13, 52, 14, 53]);
  });
});

describe('expandBoundingBox', () => {
  it.each([
    [99, true],
    [101, false],
  ])('with a 100 m margin contains a point %d m away: %s', (eastM, expected) => {
    const center = { lat: 60, lng: 25 };
    const bbox = expandBoundingBox(computeBoundingBox([center]), 100);

    expect(containsPoint(bbox, offsetPoint(center, eastM, 0))).toBe(expected);
  });
});
