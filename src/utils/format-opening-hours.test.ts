import { formatOpeningHours } from './format-opening-hours.ts';

describe('formatOpeningHours', () => {
  it.each([
    ['24/7', 'Always open'],
    ['Mo-Fr 09:00-18:00; Sa 10:00-14:00;', 'Mon–Fri 09:00–18:00\nSat 10:00–14:00'],
    ['Su,PH off', 'Sun, Public holidays closed'],
    ['"Summer only"', 'Summer only'],
  ])('spells out %s', (value, expected) => {
    expect(formatOpeningHours(value)).toBe(expected);
  });
});
