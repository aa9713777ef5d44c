import { isSameDay } from 'date-fns/isSameDay';
import { getLocales } from 'expo-localization';

import { i18n } from '../../i18n/i18n.ts';
import type { Units } from '../../store/settings/settings.ts';
import { formatAge, formatClockTime } from '../format-time.ts';

const MILLIMETERS_PER_INCH = 25.4;

export function formatTemperature(tempC: number, units: Units): string {
  const value = Math.round(usesUsUnits(units) ? tempC * 1.8 + 32 : tempC);
  return i18n.t('weather.degrees', { value });
}

export function formatPrecipitation(precipMm: number, units: Units): string {
  return usesUsUnits(units)
    ? i18n.t('weather.inches', { value: Math.ceil((100 * precipMm) / MILLIMETERS_PER_INCH) / 100 })
    : i18n.t('weather.millimeters', { value: precipMm, maximumFractionDigits: 1 });
}

/** "15:00" or "3 PM". */
export function formatHour(instant: string): string {
  return formatClockTime(instant).replace(':00 ', ' ');
}

/** "As of 14:05", or "2 days ago" for a value from another day. */
export function formatReadingTime(instant: string, currentTime: number): string {
  return isSameDay(instant, currentTime)
    ? i18n.t('weather.asOf', { time: formatClockTime(instant) })
    : formatAge(instant, currentTime);
}

/** Riders in the United Kingdom use miles with Celsius and millimetres. */
function usesUsUnits(units: Units): boolean {
  return units === 'mi' && getLocales()[0].temperatureUnit === 'fahrenheit';
}
