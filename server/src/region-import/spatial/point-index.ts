import type { BoundingBox } from '../../../../core/geo/bounding-box.ts';
import { measureDistanceM } from '../../../../core/geo/distance.ts';
import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import { indexBoxes } from './box-index.ts';
import { createLineSearch, type LineSearch } from './line-search.ts';

export type RadiusSearch<Point> = (center: LatLng, radiusM: number) => Point[];

export function indexPoints<Point extends LatLng>(points: readonly Point[]): RadiusSearch<Point> {
  const findCandidates = indexBoxes(points, getPointBox);
  return (center, radiusM) => selectInRadius(findCandidates([center], radiusM), center, radiusM);
}

export function indexPointsForLines(points: readonly LatLng[]): LineSearch<LatLng> {
  return createLineSearch(points, getPointBox, (candidates, { point }, radiusM) =>
    selectInRadius(candidates, point, radiusM),
  );
}

function getPointBox({ lat, lng }: LatLng): BoundingBox {
  return [lng, lat, lng, lat];
}

function selectInRadius<Point extends LatLng>(
  points: Point[],
  center: LatLng,
  radiusM: number,
): Point[] {
  return points.filter((point) => measureDistanceM(center, point) <= radiusM);
}
