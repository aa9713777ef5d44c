import { i18n } from '../i18n/i18n.ts';
import type { Units } from '../store/settings/settings.ts';

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

export const KPH_PER_MPS = 3.6;

interface RoundedDistance {
  value: number;
  unit: 'm' | 'km' | 'ft' | 'mi';
  fractionDigits: 0 | 1;
}

/** Chooses the unit and precision in which a rider reads or hears a distance. */
export function roundDistance(distanceM: number, units: Units): RoundedDistance {
  const isMetric = units === 'km';
  const shortValue = Math.round((isMetric ? distanceM : distanceM / METERS_PER_FOOT) / 10) * 10;
  if (shortValue < 1000)
    return { value: shortValue, unit: isMetric ? 'm' : 'ft', fractionDigits: 0 };

  const longValue = convertToUnits(distanceM, units);
  const fractionDigits = longValue < 99.95 ? 1 : 0;
  return { value: Number(longValue.toFixed(fractionDigits)), unit: units, fractionDigits };
}

export function formatDistance(distanceM: number, units: Units): string {
  const { value, unit, fractionDigits } = roundDistance(distanceM, units);
  return i18n.t(`units.${unit}`, { value, minimumFractionDigits: fractionDigits });
}

export function formatElevation(elevationM: number, units: Units): string {
  const value = Math.round(units === 'km' ? elevationM : elevationM / METERS_PER_FOOT);
  // Adding zero turns negative zero, which would be shown with its sign, into zero.
  return i18n.t(units === 'km' ? 'units.m' : 'units.ft', { value: value + 0 });
}

export function formatSpeed(speedMps: number, units: Units): string {
  const value = Math.round(convertToUnits(speedMps * 3600, units));
  return i18n.t(units === 'km' ? 'units.kph' : 'units.mph', { value });
}

function convertToUnits(distanceM: number, units: Units): number {
  return distanceM / (units === 'km' ? 1000 : METERS_PER_MILE);
}
