import { getRuler } from '../geo/distance.ts';
import { toPosition, type LatLng } from '../geo/lat-lng.ts';
import { UNITS_PER_DEGREE } from './points.ts';
import { findCandidateSegments } from './spatial-index.ts';
import type { StreetGraph } from './street-graph.ts';

const INITIAL_SEARCH_RADIUS_M = 40;

/** The position on a segment that is nearest to a point. */
export interface Projection {
  segment: number;
  /** Share of the segment's length before the position, in the forward direction. */
  fraction: number;
  distanceM: number;
  /** Forward direction of the segment at the position, in degrees from north. */
  bearing: number;
}

export function projectOntoNearbySegments(
  graph: StreetGraph,
  point: LatLng,
  radiusM: number,
): Projection[] {
  const bbox = getRuler(point.lat).bufferPoint(toPosition(point), radiusM);
  return projectOntoSegments(graph, point, findCandidateSegments(graph, bbox), radiusM);
}

/**
 * Returns the projection within `maxDistanceM` with the lowest sum of distance and penalty.
 * `getPenaltyM` is non-negative, and `Infinity` rejects a projection.
 */
export function findBestProjection(
  graph: StreetGraph,
  point: LatLng,
  maxDistanceM: number,
  getPenaltyM: (projection: Projection) => number,
): Projection | undefined {
  for (let radiusM = INITIAL_SEARCH_RADIUS_M; ; radiusM *= 2) {
    let best: Projection | undefined;
    let bestScoreM = Infinity;
    for (const each of projectOntoNearbySegments(graph, point, Math.min(radiusM, maxDistanceM))) {
      if (each.distanceM > bestScoreM) continue;
      const scoreM = each.distanceM + getPenaltyM(each);
      const winsTie = best !== undefined && scoreM === bestScoreM && each.segment < best.segment;
      if (scoreM < bestScoreM || winsTie) [best, bestScoreM] = [each, scoreM];
    }
    if (bestScoreM <= radiusM || radiusM >= maxDistanceM) return best;
  }
}

/** Omits the segments that are farther than `maxDistanceM` from `point`. */
export function projectOntoSegments(
  { pointOffsets, pointCoordinates }: StreetGraph,
  point: LatLng,
  segments: readonly number[],
  maxDistanceM: number,
): Projection[] {
  // x and y are metres east and north of `point`.
  const ruler = getRuler(point.lat);
  const scaleX = ruler.distance([0, 0], [1, 0]) / UNITS_PER_DEGREE;
  const scaleY = ruler.distance([0, 0], [0, 1]) / UNITS_PER_DEGREE;
  const originX = point.lng * UNITS_PER_DEGREE;
  const originY = point.lat * UNITS_PER_DEGREE;

  const projections: Projection[] = [];
  const nearest = { squaredDistance: 0, offsetM: 0, dx: 0, dy: 0 };
  for (const segment of segments) {
    nearest.squaredDistance = Infinity;
    let lengthM = 0;
    for (let index = pointOffsets[segment]; index < pointOffsets[segment + 1] - 1; index++) {
      const x = (pointCoordinates[2 * index] - originX) * scaleX;
      const y = (pointCoordinates[2 * index + 1] - originY) * scaleY;
      const dx = (pointCoordinates[2 * index + 2] - originX) * scaleX - x;
      const dy = (pointCoordinates[2 * index + 3] - originY) * scaleY - y;
      const squaredStep = dx * dx + dy * dy;
      const stepM = Math.sqrt(squaredStep);
      const share = stepM > 0 ? Math.min(Math.max(-(x * dx + y * dy) / squaredStep, 0), 1) : 0;
      const squaredDistance = (x + share * dx) ** 2 + (y + share * dy) ** 2;
      if (squaredDistance < nearest.squaredDistance) {
        nearest.squaredDistance = squaredDistance;
        nearest.offsetM = lengthM + share * stepM;
        nearest.dx = dx;
        nearest.dy = dy;
      }
      lengthM += stepM;
    }

    const distanceM = Math.sqrt(nearest.squaredDistance);
    if (distanceM > maxDistanceM) continue;
    const fraction = lengthM > 0 ? nearest.offsetM / lengthM : 0;
    const bearing = (Math.atan2(nearest.dx, nearest.dy) * 180) / Math.PI;
    projections.push({ segment, fraction, distanceM, bearing });
  }
  return projections;
}

/** Returns 0 when the segment runs along or against `bearing`, and 1 at a right angle to it. */
export function measureMisalignment(projection: Projection, bearing: number): number {
  return Math.abs(Math.sin(((projection.bearing - bearing) * Math.PI) / 180));
}
