import { measureTurnAngle } from '../../geo/distance.ts';
import type { LatLng } from '../../geo/lat-lng.ts';
import {
  findBestProjection,
  projectOntoNearbySegments,
  type Projection,
} from '../../graph/projection.ts';
import {
  isForward,
  isPushed,
  isRideable,
  isUnpaved,
  listOpenDirections,
  toDirectedSegment,
} from '../../graph/segments.ts';
import type { StreetGraph } from '../../graph/street-graph.ts';
import type { RouteRequest } from '../route-request.ts';
import { RoutingError } from '../routing-error.ts';

const MAX_SNAP_DISTANCE_M = 1_000;

/** A position this close to a junction is the junction. */
const JUNCTION_TOLERANCE_M = 0.5;

const MIN_TURN_AROUND_DEGREES = 120;

// A street is chosen by its distance plus these penalties.
const NOT_RIDEABLE_PENALTY_M = 250;
const UNPAVED_PENALTY_M = 75;
const OPPOSITE_HEADING_PENALTY_M = 30;

/** A position and direction in which a leg may start or end. */
export interface Anchor {
  directedSegment: number;
  /** Share of the segment's length before the position, in this direction. */
  fraction: number;
  /** True when the rider must turn around to start in this direction. */
  isAgainstHeading: boolean;
}

/** Returns the anchors of the origin, of each stop and of the destination. */
export function snapWaypoints(graph: StreetGraph, request: RouteRequest): Anchor[][] {
  const points = [request.origin, ...(request.stops ?? []), request.destination];
  const getHeading = (index: number): number | undefined =>
    index === 0 ? request.heading : undefined;
  const projectPoints = (component?: number): Projection[] =>
    points.flatMap((point, index) => {
      const getPenaltyM = (projection: Projection): number =>
        component === undefined || component === graph.segmentComponents[projection.segment]
          ? getSnapPenaltyM(graph, projection, request.avoidUnpaved, getHeading(index))
          : Infinity;
      return findBestProjection(graph, point, MAX_SNAP_DISTANCE_M, getPenaltyM) ?? [];
    });

  const nearest = projectPoints();
  if (nearest.length < points.length) {
    throw new RoutingError(
      'OUTSIDE_COVERAGE',
      `A waypoint is more than ${MAX_SNAP_DISTANCE_M} m from every street`,
    );
  }

  const components = [...new Set(nearest.map(({ segment }) => graph.segmentComponents[segment]))];
  for (const component of components.sort((a, b) => a - b)) {
    const projections = components.length === 1 ? nearest : projectPoints(component);
    if (projections.length < points.length) continue;
    return projections.map((projection, index) =>
      expandJunction(graph, points[index], projection).flatMap((position) =>
        listAnchors(graph, position, getHeading(index)),
      ),
    );
  }
  throw new RoutingError('NO_ROUTE', 'The waypoints lie in unconnected street networks');
}

function getSnapPenaltyM(
  graph: StreetGraph,
  projection: Projection,
  avoidsUnpaved: boolean,
  heading: number | undefined,
): number {
  const { segment } = projection;
  const surfacePenaltyM = avoidsUnpaved && isUnpaved(graph, segment) ? UNPAVED_PENALTY_M : 0;
  if (!isRideable(graph, segment)) return surfacePenaltyM + NOT_RIDEABLE_PENALTY_M;
  if (heading === undefined) return surfacePenaltyM;

  const deviations = listOpenDirections(graph, segment)
    .filter((directedSegment) => !isPushed(graph, directedSegment))
    .map((directedSegment) => measureDeviation(projection, directedSegment, heading));
  return surfacePenaltyM + (OPPOSITE_HEADING_PENALTY_M * Math.min(...deviations)) / 180;
}

/** A position at a junction lies on every segment that meets there. */
function expandJunction(graph: StreetGraph, point: LatLng, position: Projection): Projection[] {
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

function listAnchors(graph: StreetGraph, position: Projection, heading?: number): Anchor[] {
  return listOpenDirections(graph, position.segment).map((directedSegment) => ({
    directedSegment,
    fraction: isForward(directedSegment) ? position.fraction : 1 - position.fraction,
    isAgainstHeading:
      heading !== undefined &&
      measureDeviation(position, directedSegment, heading) > MIN_TURN_AROUND_DEGREES,
  }));
}

/** Returns the angle between `heading` and a direction of the projected segment, up to 180°. */
function measureDeviation(position: Projection, directedSegment: number, heading: number): number {
  const forwardDeviation = Math.abs(measureTurnAngle(heading, position.bearing));
  return isForward(directedSegment) ? forwardDeviation : 180 - forwardDeviation;
}
