import { describeRiskReasons, getHardStretchName } from './describe-hard-stretch.ts';

const createReason = (code, value, isAssumed = false) => ({ code, value, isAssumed });

describe('describeRiskReasons', () => {
  it('lists the reasons in a rider’s words', () => {
    const reasons = [
      createReason('speed-limit', 50),
      createReason('lane-count', 4),
      createReason('no-bike-lane'),
    ];

    expect(describeRiskReasons(reasons, 'km')).toBe('50 km/h, four lanes, no bike lane');
  });

  it('marks an assumed value', () => {
    expect(describeRiskReasons([createReason('speed-limit', 50, true)], 'km')).toBe(
      '50 km/h (assumed)',
    );
  });

  it('converts a speed limit to mph', () => {
    expect(describeRiskReasons([createReason('speed-limit', 48)], 'mi')).toBe('30 mph');
  });

  it.each([
    [1, 'A past crash nearby'],
    [3, 'Three past crashes nearby'],
    [14, '14 past crashes nearby'],
  ])('words a crash count of %i as "%s"', (count, expected) => {
    expect(describeRiskReasons([createReason('crash-site', count)], 'km')).toBe(expected);
  });
});

describe('getHardStretchName', () => {
  it.each([
    ['stretch', 'Canal Road', 'Canal Road'],
    ['stretch', undefined, 'Busy road'],
    ['crossing', 'Canal Road', 'Crossing at Canal Road'],
    ['crossing', undefined, 'Busy crossing'],
  ])('names a %s of the street %s "%s"', (kind, streetName, expected) => {
    expect(getHardStretchName({ kind, streetName })).toBe(expected);
  });
});
