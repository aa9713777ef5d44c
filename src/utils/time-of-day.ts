import { format } from 'date-fns/format';
import { set } from 'date-fns/set';

/** Returns the local time of `date` as HH:mm. */
export function getTimeOfDay(date: Date): string {
  return format(date, 'HH:mm');
}

/** Returns the instant at which the local clock shows `timeOfDay` (HH:mm) on the day of `date`. */
export function setTimeOfDay(date: Date | number, timeOfDay: string): Date {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return set(date, { hours, minutes, seconds: 0, milliseconds: 0 });
}
