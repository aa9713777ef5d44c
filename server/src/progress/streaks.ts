import { TZDate } from '@date-fns/tz';
import { millisecondsInDay } from 'date-fns/constants';

export interface RideDay {
  /** YYYY-MM-DD. */
  localDate: string;
  timeZone: string;
}

/** Returns the length of the streak at each ride. `rides` is in ascending order of `localDate`. */
export function listStreakLengths(rides: readonly RideDay[]): number[] {
  let streakDays = 0;
  let previousDay = -Infinity;
  return rides.map(({ localDate }) => {
    // A date without a time parses as UTC, where every day has the same length.
    const day = Date.parse(localDate) / millisecondsInDay;
    if (day !== previousDay) streakDays = day === previousDay + 1 ? streakDays + 1 : 1;
    previousDay = day;
    return streakDays;
  });
}

/** A streak lasts until the end of the day after its last ride. */
export function computeStreakExpiry({ localDate, timeZone }: RideDay): Date {
  const [year, month, day] = localDate.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, day + 2, timeZone).getTime());
}
