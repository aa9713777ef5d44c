import { formatAge, formatDay, formatDuration } from './format-time.ts';

const currentTime = new Date(2027, 0, 8, 0, 30).getTime();

describe('formatDuration', () => {
  it.each([
    [10, '1 min'],
    [720, '12 min'],
    [3590, '1 h'],
    [3900, '1 h 5 min'],
  ])('formats %d s as %s', (durationS, expected) => {
    expect(formatDuration(durationS)).toBe(expected);
  });
});

describe('formatDay', () => {
  it.each([
    [new Date(2027, 0, 7, 23, 50), 'Yesterday'],
    [new Date(2027, 0, 4), 'Mon 4 Jan'],
    [new Date(2026, 11, 24), '24 Dec 2026'],
  ])('formats %s as %s', (date, expected) => {
    expect(formatDay(date, currentTime)).toBe(expected);
  });
});

describe('formatAge', () => {
  it('rounds down to whole units', () => {
    expect(formatAge(currentTime - 2.9 * 3_600_000, currentTime)).toBe('2 hours ago');
  });

  it('shows a time slightly in the future as just now', () => {
    expect(formatAge(currentTime + 5000, currentTime)).toBe('just now');
  });
});
