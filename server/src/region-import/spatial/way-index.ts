import { computeBoundingBox } from '../../../../core/geo/bounding-box.ts';
import { getRuler, measureBearing, measureTurnAngle } from '../../../../core/geo/distance.ts';
import { toPosition, type LatLng } from '../../../../core/geo/lat-lng.ts';
import { getPoints, type NodeCoordinates, type OsmWay } from '../osm/osm-extract.ts';
import type { OsmTags } from '../osm/osm-tags.ts';
import type { LineSample } from './line-samples.ts';
import { createLineSearch, type LineSearch } from './line-search.ts';

const MAX_PARALLEL_ANGLE = 35;

interface WayPiece<Description> {
  way: Description;
  from: LatLng;
  to: LatLng;
  bearing: number;
}

interface NearbyWay<Description> {
  way: Description;
  distanceM: number;
  isParallel: boolean;
}

/** Returns a search for the straight pieces of `ways` along a line, nearest first. */
export function indexWays<Description>(
  coordinates: NodeCoordinates,
  ways: OsmWay[],
  describeWay: (tags: OsmTags) => Description,
): LineSearch<NearbyWay<Description>> {
  const pieces = ways.flatMap(({ nodeIndexes, tags }) => {
    const way = describeWay(tags);
    const points = getPoints(coordinates, nodeIndexes);
    return points.slice(1).map((to, index) => {
      const from = points[index];
      return { way, from, to, bearing: measureBearing(from, to) };
    });
  });
  return createLineSearch(pieces, ({ from, to }) => computeBoundingBox([from, to]), listNearbyWays);
}

function listNearbyWays<Description>(
  pieces: WayPiece<Description>[],
  sample: LineSample,
  radiusM: number,
): NearbyWay<Description>[] {
  const ruler = getRuler(sample.point.lat);
  const position = toPosition(sample.point);
  const nearbyWays: NearbyWay<Description>[] = [];
  for (const { way, from, to, bearing } of pieces) {
    const distanceM = ruler.pointToSegmentDistance(position, toPosition(from), toPosition(to));
    if (distanceM > radiusM) continue;
    const angle = Math.abs(measureTurnAngle(sample.bearing, bearing));
    const isParallel = Math.min(angle, 180 - angle) <= MAX_PARALLEL_ANGLE;
    nearbyWays.push({ way, distanceM, isParallel });
  }
  return nearbyWays.sort((a, b) => a.distanceM - b.distanceM);
}
