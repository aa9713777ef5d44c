import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { isSameYear } from 'date-fns/isSameYear';
import { getCalendars } from 'expo-localization';

import { i18n } from '../i18n/i18n.ts';

/** A date, epoch milliseconds or an ISO 8601 timestamp. */
type Instant = Date | number | string;

/** "12 min" or "1 h 5 min". A positive duration is at least one minute. */
export function formatDuration(durationS: number): string {
  const totalMinutes = durationS > 0 ? Math.max(1, Math.round(durationS / 60)) : 0;
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('time.minutes', { minutes });
  if (minutes === 0) return i18n.t('time.hours', { hours });
  return i18n.t('time.hoursAndMinutes', { hours, minutes });
}

/** "08:12" or "8:12 AM", following the phone's setting. */
export function formatClockTime(instant: Instant): string {
  return format(instant, getCalendars()[0].uses24hourClock === false ? 'h:mm a' : 'HH:mm');
}

/** "Today", "Yesterday", "Tomorrow", "Mon 4 Jan" or "4 Jan 2026". */
export function formatDay(instant: Instant, currentTime: number): string {
  const dayOffset = differenceInCalendarDays(instant, currentTime);
  if (dayOffset === 0) return i18n.t('time.today');
  if (dayOffset === -1) return i18n.t('time.yesterday');
  if (dayOffset === 1) return i18n.t('time.tomorrow');
  return format(instant, isSameYear(instant, currentTime) ? 'EEE d MMM' : 'd MMM yyyy');
}

/** "just now" or "2 hours ago". */
export function formatAge(instant: Instant, currentTime: number): string {
  if (currentTime - new Date(instant).getTime() < 60_000) return i18n.t('time.justNow');
  return formatDistanceStrict(instant, currentTime, { addSuffix: true, roundingMethod: 'floor' });
}
