import { round, sumBy } from 'es-toolkit';

import type { LatLng } from '../geo/lat-lng.ts';
import { measurePolyline } from '../geo/polyline.ts';
import { samplePolyline } from '../geo/sample-polyline.ts';

const MIN_SPACING_M = 15;
const INTERVAL_COUNT = 120;
const DECIMAL_COUNT = 5;

/** Reduces the parts of a ride to a drawing of bounded size, which holds no time or speed. */
export function createOutline(parts: readonly (readonly LatLng[])[]): LatLng[][] {
  const lines = parts.map(measurePolyline);
  const spacingM = Math.max(sumBy(lines, (line) => line.lengthM) / INTERVAL_COUNT, MIN_SPACING_M);
  return lines
    .filter((line) => line.lengthM >= spacingM)
    .map((line) => samplePolyline(line, spacingM).points.map(roundPoint));
}

function roundPoint({ lat, lng }: LatLng): LatLng {
  return { lat: round(lat, DECIMAL_COUNT), lng: round(lng, DECIMAL_COUNT) };
}
