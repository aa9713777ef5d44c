import { addDays } from 'date-fns/addDays';
import { isSameMinute } from 'date-fns/isSameMinute';
import { set } from 'date-fns/set';

/** Returns the next time that the clock shows `clockTime`, or undefined if it shows it now. */
export function resolveDeparture(clockTime: Date, currentTime: number): number | undefined {
  const today = set(currentTime, {
    hours: clockTime.getHours(),
    minutes: clockTime.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
  if (isSameMinute(today, currentTime)) return undefined;
  return (today.getTime() < currentTime ? addDays(today, 1) : today).getTime();
}
