import { describe, expect, it } from 'vitest';

import { createGridFixes } from '../testing/guided-rides.ts';
import { isTooShortForTrip, measureTrack } from './measure-track.ts';

describe('measureTrack', () => {
  it('gives the distance and duration', () => {
    expect(measureTrack(createGridFixes('0,0 0,300 200,300'))).toEqual({
      distanceM: expect.closeTo(500, 0),
      durationS: 100,
    });
  });

  it('gives zero for an empty track', () => {
    expect(measureTrack([])).toEqual({ distanceM: 0, durationS: 0 });
  });
});

describe('isTooShortForTrip', () => {
  it.each([
    [199, 600, true],
    [2000, 59, true],
    [200, 60, false],
  ])('for %i m in %i s is %s', (distanceM, durationS, expected) => {
    expect(isTooShortForTrip({ distanceM, durationS })).toBe(expected);
  });
});
