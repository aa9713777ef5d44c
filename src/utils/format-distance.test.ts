import { formatDistance, formatElevation, formatSpeed } from './format-distance.ts';

describe('formatDistance', () => {
  it.each([
    [0, 'km', '0 m'],
    [424, 'km', '420 m'],
    [996, 'km', '1.0 km'],
    [1500, 'km', '1.5 km'],
    [1_234_000, 'km', '1,234 km'],
    [100, 'mi', '330 ft'],
    [4828, 'mi', '3.0 mi'],
  ])('formats %d m in %s as %s', (distanceM, units, expected) => {
    expect(formatDistance(distanceM, units)).toBe(expected);
  });
});

describe('formatElevation', () => {
  it('uses feet with miles', () => {
    expect(formatElevation(100, 'mi')).toBe('328 ft');
  });

  it('shows no sign on a value that rounds to zero', () => {
    expect(formatElevation(-0.2, 'km')).toBe('0 m');
  });
});

describe('formatSpeed', () => {
  it.each([
    ['km', '18 km/h'],
    ['mi', '11 mph'],
  ])('formats 5 m/s in %s as %s', (units, expected) => {
    expect(formatSpeed(5, units)).toBe(expected);
  });
});
