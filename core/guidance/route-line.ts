import { sortBy, uniqBy } from 'es-toolkit';
import Flatbush from 'flatbush';

import { computeBoundingBox } from '../geo/bounding-box.ts';
import { getRuler, measureBearing } from '../geo/distance.ts';
import { toPosition, type LatLng } from '../geo/lat-lng.ts';
import { getPointAtOffset, measurePolyline, type MeasuredPolyline } from '../geo/polyline.ts';

/** The direction of the route is taken over this distance, which evens out kerb-sized jogs. */
const BEARING_SPAN_M = 20;
/** A finely drawn curve yields one projection for each span of this length. */
const PROJECTION_SPAN_M = 10;

/** A route's polyline with a spatial index of its segments. */
export interface RouteLine extends MeasuredPolyline {
  segmentIndex: Flatbush;
}

export interface LineProjection {
  /** Distance along the line. */
  offsetM: number;
  /** Distance from the line. */
  distanceM: number;
}

export function createRouteLine(points: readonly LatLng[]): RouteLine {
  const segmentIndex = new Flatbush(points.length - 1);
  for (let index = 1; index < points.length; index++) {
    segmentIndex.add(...computeBoundingBox([points[index - 1], points[index]]));
  }
  segmentIndex.finish();
  return { ...measurePolyline(points), segmentIndex };
}

/** Projects `point` onto the segments within `radiusM`, nearest first. */
export function projectOntoLine(line: RouteLine, point: LatLng, radiusM: number): LineProjection[] {
  const ruler = getRuler(point.lat);
  const position = toPosition(point);

  const projections = line.segmentIndex
    .search(...ruler.bufferPoint(position, radiusM))
    .map((index) => {
      const segment = line.points.slice(index, index + 2).map(toPosition);
      const nearest = ruler.pointOnLine(segment, position).point;
      return {
        offsetM: line.offsetsM[index] + ruler.distance(segment[0], nearest),
        distanceM: ruler.distance(position, nearest),
      };
    })
    .filter(({ distanceM }) => distanceM <= radiusM);
  return uniqBy(sortBy(projections, ['distanceM']), ({ offsetM }) =>
    Math.floor(offsetM / PROJECTION_SPAN_M),
  );
}

export function getBearingAtOffset(line: MeasuredPolyline, offsetM: number): number {
  const endM = Math.min(offsetM + BEARING_SPAN_M / 2, line.lengthM);
  return measureBearing(
    getPointAtOffset(line, endM - BEARING_SPAN_M),
    getPointAtOffset(line, endM),
  );
}
