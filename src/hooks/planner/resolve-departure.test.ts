import { resolveDeparture } from './resolve-departure.ts';

const currentTime = new Date(2026, 5, 1, 17, 30, 20).getTime();

describe('resolveDeparture', () => {
  it('takes a later time as today', () => {
    const clockTime = new Date(2026, 5, 2, 18, 0);

    expect(resolveDeparture(clockTime, currentTime)).toBe(new Date(2026, 5, 1, 18, 0).getTime());
  });

  it('takes an earlier time as tomorrow', () => {
    const clockTime = new Date(2026, 5, 1, 8, 0);

    expect(resolveDeparture(clockTime, currentTime)).toBe(new Date(2026, 5, 2, 8, 0).getTime());
  });

  it('takes the current minute as now', () => {
    expect(resolveDeparture(new Date(2026, 5, 1, 17, 30), currentTime)).toBeUndefined();
  });
});
