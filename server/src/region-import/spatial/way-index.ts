import { computeBoundingBox } from '../../../../core/geo/bounding-box.ts';
import { getRuler, measureBearing, measureTurnAngle } from '../../../../core/geo/distance.ts';
import { toPosition } from '../../../../core/geo/lat-lng.ts';
import { getPoints, type NodeCoordinates, type OsmWay } from '../osm/osm-extract.ts';
import type { OsmTags } from '../osm/osm-tags.ts';
import { indexBoxes } from './box-index.ts';
import type { LineSample } from './line-samples.ts';

const MAX_PARALLEL_ANGLE = 35;

export interface NearbyWay<Description> {
  way: Description;
  distanceM: number;
  isParallel: boolean;
}

export type WaySearch<Description> = (
  sample: LineSample,
  radiusM: number,
) => NearbyWay<Description>[];

/** Returns a search for the straight pieces of `ways` around a sample, nearest first. */
export function indexWays<Description>(
  coordinates: NodeCoordinates,
  ways: OsmWay[],
  describeWay: (tags: OsmTags) => Description,
): WaySearch<Description> {
  const pieces = ways.flatMap(({ nodeIndexes, tags }) => {
    const way = describeWay(tags);
    const points = getPoints(coordinates, nodeIndexes);
    return points.slice(1).map((to, index) => {
      const from = points[index];
      return { way, from, to, bearing: measureBearing(from, to) };
    });
  });
  const findCandidates = indexBoxes(pieces, ({ from, to }) => computeBoundingBox([from, to]));

  return ({ point, bearing: sampleBearing }, radiusM) => {
    const ruler = getRuler(point.lat);
    const position = toPosition(point);
    return findCandidates(point, radiusM)
      .map(({ way, from, to, bearing }) => {
        const angle = Math.abs(measureTurnAngle(sampleBearing, bearing));
        return {
          way,
          distanceM: ruler.pointToSegmentDistance(position, toPosition(from), toPosition(to)),
          isParallel: Math.min(angle, 180 - angle) <= MAX_PARALLEL_ANGLE,
        };
      })
      .filter(({ distanceM }) => distanceM <= radiusM)
      .sort((a, b) => a.distanceM - b.distanceM);
  };
}
