import { expect, it } from 'vitest';

import { getPeriodRange } from './periods.ts';

it.each([
  ['week', '2026-05-03T21:30Z', '2026-05-04T00:00+03:00', '2026-05-11T00:00+03:00'],
  ['week', '2026-03-29T12:00Z', '2026-03-23T00:00+02:00', '2026-03-30T00:00+03:00'],
  ['month', '2026-02-28T22:30Z', '2026-03-01T00:00+02:00', '2026-04-01T00:00+03:00'],
] as const)('bounds the %s around %s by Helsinki midnights', (period, time, ...expectedBounds) => {
  const { start, end } = getPeriodRange(period, Date.parse(time), 'Europe/Helsinki');

  expect([start.getTime(), end.getTime()]).toEqual(expectedBounds.map(Date.parse));
});
