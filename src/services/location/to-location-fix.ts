import type { LocationObject } from 'expo-location';

import type { LocationFix } from '../../../core/track/location-fix.ts';

export function toLocationFix({ coords, timestamp }: LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    t: Math.round(timestamp),
    accuracyM: readMeasurement(coords.accuracy) ?? Infinity,
    heading: readMeasurement(coords.heading),
    speedMps: readMeasurement(coords.speed),
  };
}

/** iOS reports an unknown value as negative, and Android as zero. */
function readMeasurement(value: number | null): number | undefined {
  return value !== null && value > 0 ? value : undefined;
}
