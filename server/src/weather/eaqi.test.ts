import { describe, expect, it } from 'vitest';

import { computeEaqi } from './eaqi.ts';

const NO_READINGS = { pm25: null, pm10: null, no2: null, o3: null };

describe('computeEaqi', () => {
  it.each([
    ['pm25', 0, 1],
    ['pm25', 5, 1],
    ['pm25', 5.1, 2],
    ['pm25', 141, 6],
    ['pm10', 45, 2],
    ['pm10', 121, 4],
    ['no2', 26, 3],
    ['no2', 150, 5],
    ['o3', 100, 2],
    ['o3', 181, 6],
  ])('puts %s at %d µg/m³ in level %d', (pollutant, value, expected) => {
    expect(computeEaqi({ ...NO_READINGS, [pollutant]: value })).toBe(expected);
  });

  it('takes the worst pollutant', () => {
    expect(computeEaqi({ pm25: 3, pm10: 10, no2: 70, o3: 90 })).toBe(4);
  });

  it('returns null without a reading', () => {
    expect(computeEaqi(NO_READINGS)).toBeNull();
  });
});
