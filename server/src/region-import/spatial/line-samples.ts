import { meanBy } from 'es-toolkit';

import { measureBearing } from '../../../../core/geo/distance.ts';
import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import {
  findFloorIndex,
  getPointAtOffset,
  measurePolyline,
} from '../../../../core/geo/polyline.ts';

const DEFAULT_SPACING_M = 12;

export interface LineSample {
  point: LatLng;
  bearing: number;
}

/** Divides a line into equal parts and returns the middle of each. */
export function sampleLine(points: LatLng[], spacingM = DEFAULT_SPACING_M): LineSample[] {
  const polyline = measurePolyline(points);
  const count = Math.max(1, Math.ceil(polyline.lengthM / spacingM));
  const samples: LineSample[] = [];
  for (let index = 0; index < count; index++) {
    const offsetM = ((index + 0.5) / count) * polyline.lengthM;
    const pointIndex = Math.min(findFloorIndex(polyline.offsetsM, offsetM), points.length - 2);
    samples.push({
      point: getPointAtOffset(polyline, offsetM),
      bearing: measureBearing(points[pointIndex], points[pointIndex + 1]),
    });
  }
  return samples;
}

export function computeShare<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): number {
  return meanBy(items, (item) => Number(isMatch(item)));
}

export function isMajority<Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): boolean {
  return computeShare(items, isMatch) >= 0.5;
}
