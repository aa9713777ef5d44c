import { tz } from '@date-fns/tz';
import { formatISO } from 'date-fns';

/** Returns the calendar date in `timeZone` as YYYY-MM-DD. */
export function formatLocalDate(time: Date | number, timeZone: string): string {
  return formatISO(time, { representation: 'date', in: tz(timeZone) });
}
