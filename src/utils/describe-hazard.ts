import type { LocatedHazard } from '../../core/hazards/locate-hazards.ts';
import { i18n } from '../i18n/i18n.ts';
import type { Hazard } from '../store/hazards/hazards-slice.ts';
import { formatAge } from './format-time.ts';

/** Closer than this, a distance is within the error of a location fix. */
const MIN_STATED_DISTANCE_M = 15;

/** "Pothole in 90 m" or "Pothole here". `distance` is `distanceM` as shown or as spoken. */
export function describeHazardAhead(
  { hazard, distanceM }: LocatedHazard<Hazard>,
  distance: string,
): string {
  const type = i18n.t(`hazards.types.${hazard.type}`);
  if (distanceM < MIN_STATED_DISTANCE_M) return i18n.t('hazards.alert.here', { type });
  return i18n.t('hazards.alert.ahead', { type, distance });
}

/** "4 riders confirmed · 2 hours ago" or "Reported 2 hours ago". */
export function describeHazardEvidence(hazard: Hazard, currentTime: number): string {
  const { confirms: count, createdAt, lastConfirmedAt } = hazard;
  if (count === 0) return i18n.t('hazards.reported', { age: formatAge(createdAt, currentTime) });
  return i18n.t('hazards.confirmedBy', { count, age: formatAge(lastConfirmedAt, currentTime) });
}
