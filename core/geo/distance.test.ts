import { describe, expect, it } from 'vitest';

import { measureBearing, measureDistanceM, measureTurnAngle, offsetPoint } from './distance.ts';

const origin = { lat: 52.5, lng: 13.4 };

describe('measureDistanceM', () => {
  it('matches the WGS 84 length of 0.01 degrees of latitude', () => {
    expect(measureDistanceM(origin, { lat: 52.51, lng: 13.4 })).toBeCloseTo(1112.8, 0);
  });

  it('inverts offsetPoint', () => {
    expect(measureDistanceM(origin, offsetPoint(origin, 300, 400))).toBeCloseTo(500, 0);
  });
});

describe('measureBearing', () => {
  it('returns 270 for a point due west', () => {
    expect(measureBearing(origin, offsetPoint(origin, -100, 0))).toBeCloseTo(270);
  });
});

describe('measureTurnAngle', () => {
  it.each([
    [350, 10, 20],
    [10, 350, -20],
    [90, 90, 0],
  ])('turns from %d to %d by %d degrees', (fromBearing, toBearing, expected) => {
    expect(measureTurnAngle(fromBearing, toBearing)).toBe(expected);
  });
});
