import { measureDistanceM } from '../../../core/geo/distance.ts';
import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { getPoints, type OsmExtract } from './osm/osm-extract.ts';
import { getRoadClass } from './tags/road-class.ts';

/** Returns the street position nearest to the median of all streets, which outliers do not move. */
export function findStreetCenter({ coordinates, ways }: OsmExtract): LatLng {
  const points = getPoints(
    coordinates,
    ways.filter(({ tags }) => getRoadClass(tags)).map(({ nodeIndexes }) => nodeIndexes[0]),
  );
  if (points.length === 0) throw new Error('The map file holds no streets; it may be truncated');

  const getMedian = (key: keyof LatLng): number =>
    Float64Array.from(points, (point) => point[key]).sort()[Math.floor(points.length / 2)];
  const median = { lat: getMedian('lat'), lng: getMedian('lng') };
  return points.reduce((nearest, point) =>
    measureDistanceM(point, median) < measureDistanceM(nearest, median) ? point : nearest,
  );
}
