import { describe, expect, it } from 'vitest';

import { measureDistanceM, offsetPoint } from './distance.ts';
import { getPointAtOffset, measurePolyline, slicePolyline } from './polyline.ts';

const origin = { lat: 52.5, lng: 13.4 };
const corner = offsetPoint(origin, 100, 0);
const end = offsetPoint(origin, 100, 100);
const polyline = measurePolyline([origin, corner, end]);

describe('getPointAtOffset', () => {
  it('interpolates inside a segment', () => {
    const point = getPointAtOffset(polyline, 150);

    expect(measureDistanceM(point, offsetPoint(origin, 100, 50))).toBeLessThan(0.1);
  });

  it('clamps an offset beyond the end', () => {
    expect(getPointAtOffset(polyline, 500)).toEqual(end);
  });
});

describe('slicePolyline', () => {
  it('keeps the vertices between the two offsets', () => {
    expect(measurePolyline(slicePolyline(polyline, 50, 150)).lengthM).toBeCloseTo(100, 1);
  });

  it('repeats no vertex when the offsets cover the whole polyline', () => {
    expect(slicePolyline(polyline, 0, 500)).toEqual([origin, corner, end]);
  });
});
