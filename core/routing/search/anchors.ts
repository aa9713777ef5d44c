import { measureTurnAngle } from '../../geo/distance.ts';
import type { LatLng } from '../../geo/lat-lng.ts';
import { projectOntoNearbySegments, type Projection } from '../../graph/projection.ts';
import { isForward, listOpenDirections, toDirectedSegment } from '../../graph/segments.ts';
import type { StreetGraph } from '../../graph/street-graph.ts';

/** A position this close to a junction is the junction. */
const JUNCTION_TOLERANCE_M = 0.5;

/** A position and direction in which a leg may start or end. */
export interface Anchor {
  directedSegment: number;
  /** Share of the segment's length before the position, in this direction. */
  fraction: number;
  /** Degrees between this direction and the rider's heading, or 0 without a heading. */
  deviation: number;
}

export function listAnchors(graph: StreetGraph, position: Projection, heading?: number): Anchor[] {
  return listOpenDirections(graph, position.segment).map((directedSegment) => {
    const bearing = position.bearing + (isForward(directedSegment) ? 0 : 180);
    return {
      directedSegment,
      fraction: isForward(directedSegment) ? position.fraction : 1 - position.fraction,
      deviation: heading === undefined ? 0 : Math.abs(measureTurnAngle(heading, bearing)),
    };
  });
}

/** Returns `position`, or if it is at a junction, the end of every segment that meets there. */
export function expandJunction(
  graph: StreetGraph,
  point: LatLng,
  position: Projection,
): Projection[] {
  const isNearStart = position.fraction < 0.5;
  const junctionShare = isNearStart ? position.fraction : 1 - position.fraction;
  if (junctionShare * graph.segmentLengthsM[position.segment] > JUNCTION_TOLERANCE_M) {
    return [position];
  }

  const getNode = (segment: number, isStart: boolean): number =>
    graph.directedStartNodes[toDirectedSegment(segment, isStart)];
  const junction = getNode(position.segment, isNearStart);
  return projectOntoNearbySegments(graph, point, position.distanceM + 2 * JUNCTION_TOLERANCE_M)
    .sort((a, b) => a.segment - b.segment)
    .flatMap((each) =>
      [0, 1]
        .filter((fraction) => getNode(each.segment, fraction === 0) === junction)
        .map((fraction) => ({ ...each, fraction })),
    );
}
