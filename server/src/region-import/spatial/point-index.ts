import { measureDistanceM } from '../../../../core/geo/distance.ts';
import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import { indexBoxes, type RadiusSearch } from './box-index.ts';

export function indexPoints<Point extends LatLng>(points: readonly Point[]): RadiusSearch<Point> {
  const findCandidates = indexBoxes(points, ({ lat, lng }) => [lng, lat, lng, lat]);
  return (center, radiusM) =>
    findCandidates(center, radiusM).filter((point) => measureDistanceM(center, point) <= radiusM);
}
