import { expect, it } from 'vitest';

import { computeLevel, computeTripXp } from './xp.ts';

it.each([
  [2000, 20],
  [2049, 20],
  [2050, 21],
])('pays a trip of %i m %i XP', (distanceM, expectedXp) => {
  expect(computeTripXp(distanceM)).toBe(expectedXp);
});

it.each([
  [0, { level: 1, remainingXp: 100, fraction: 0 }],
  [99, { level: 1, remainingXp: 1, fraction: 0.99 }],
  [100, { level: 2, remainingXp: 200, fraction: 0 }],
  [870, { level: 4, remainingXp: 130, fraction: 0.675 }],
])('derives the level from %i XP', (xp, expectedProgress) => {
  expect(computeLevel(xp)).toEqual(expectedProgress);
});
