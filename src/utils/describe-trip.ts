import type { SharedRide, Trip, TripBasics } from '../api/trips/trip.ts';
import { i18n } from '../i18n/i18n.ts';
import type { Units } from '../store/settings/settings.ts';
import { formatDistance, formatElevation, formatSpeed } from './format-distance.ts';
import { formatClockTime, formatDay, formatDuration } from './format-time.ts';

interface Metric {
  label: string;
  value: string;
}

export function getTripTitle({ startedAt }: TripBasics): string {
  const hour = new Date(startedAt).getHours();
  if (hour < 5 || hour >= 22) return i18n.t('trips.titles.night');
  if (hour < 12) return i18n.t('trips.titles.morning');
  return i18n.t(hour < 17 ? 'trips.titles.afternoon' : 'trips.titles.evening');
}

/** "Today, 08:00". */
export function formatTripStart({ startedAt }: TripBasics, currentTime: number): string {
  return i18n.t('trips.start', {
    day: formatDay(startedAt, currentTime),
    time: formatClockTime(startedAt),
  });
}

export function describeTripMode(mode: TripBasics['mode']): string {
  return mode ? i18n.t('trips.route', { mode: i18n.t(`modes.${mode}`) }) : i18n.t('trips.freeRide');
}

/** Average speed replaces a climb that is unknown. */
export function listRideMetrics(
  { distanceM, durationS, climbM }: Trip | SharedRide,
  units: Units,
): Metric[] {
  return [
    { label: i18n.t('trips.metrics.distance'), value: formatDistance(distanceM, units) },
    { label: i18n.t('trips.metrics.duration'), value: formatDuration(durationS) },
    typeof climbM === 'number'
      ? { label: i18n.t('trips.metrics.climb'), value: formatElevation(climbM, units) }
      : { label: i18n.t('trips.metrics.speed'), value: formatSpeed(distanceM / durationS, units) },
  ];
}
