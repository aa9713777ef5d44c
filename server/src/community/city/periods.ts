import { TZDate } from '@date-fns/tz';
import { addMonths, addWeeks, startOfISOWeek, startOfMonth } from 'date-fns';

export const PERIODS = ['week', 'month'] as const;
export type Period = (typeof PERIODS)[number];

/** `end` is exclusive. */
export interface PeriodRange {
  start: TZDate;
  end: TZDate;
}

/** Returns the calendar month, or the week from Monday, that contains `time` in `timeZone`. */
export function getPeriodRange(period: Period, time: number, timeZone: string): PeriodRange {
  const localTime = new TZDate(time, timeZone);
  const start = period === 'week' ? startOfISOWeek(localTime) : startOfMonth(localTime);
  return { start, end: period === 'week' ? addWeeks(start, 1) : addMonths(start, 1) };
}
