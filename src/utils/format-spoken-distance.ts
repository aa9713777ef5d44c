import { i18n } from '../i18n/i18n.ts';
import type { Units } from '../store/settings/settings.ts';
import { roundDistance } from './format-distance.ts';

/** "150 metres". Units are spelled out, and three-digit values round to 50. */
export function formatSpokenDistance(distanceM: number, units: Units): string {
  const { value, unit } = roundDistance(distanceM, units);
  const isShortUnit = unit === 'm' || unit === 'ft';
  const count = isShortUnit && value > 100 ? Math.round(value / 50) * 50 : value;
  return i18n.t(`instructions.spokenUnits.${unit}`, { count });
}
