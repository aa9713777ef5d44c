import { addDays } from 'date-fns/addDays';
import { isSameMinute } from 'date-fns/isSameMinute';

import { getTimeOfDay, setTimeOfDay } from '../../utils/time-of-day.ts';

/** Returns the next time that the clock shows `clockTime`, or undefined if it shows it now. */
export function resolveDeparture(clockTime: Date, currentTime: number): number | undefined {
  const today = setTimeOfDay(currentTime, getTimeOfDay(clockTime));
  if (isSameMinute(today, currentTime)) return undefined;
  return (today.getTime() < currentTime ? addDays(today, 1) : today).getTime();
}
