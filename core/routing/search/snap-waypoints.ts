import { uniq } from 'es-toolkit';

import type { LatLng } from '../../geo/lat-lng.ts';
import { findBestProjection, type Projection } from '../../graph/projection.ts';
import { ACCESS, type StreetGraph } from '../../graph/street-graph.ts';
import type { Exclusions } from '../costs/exclusions.ts';
import type { RouteRequest } from '../route-request.ts';
import { RoutingError } from '../routing-error.ts';
import { expandJunction, listAnchors, type Anchor } from './anchors.ts';

const MAX_SNAP_DISTANCE_M = 1_000;

// A street is chosen by its distance plus these penalties.
const NOT_RIDEABLE_PENALTY_M = 250;
const EXCLUDED_PENALTY_M = 75;
const OPPOSITE_HEADING_PENALTY_M = 30;

interface Waypoint {
  role: 'origin' | 'stop' | 'destination';
  point: LatLng;
  heading?: number;
}

/** Returns the anchors of the origin, of each stop and of the destination. */
export function snapWaypoints(
  graph: StreetGraph,
  request: RouteRequest,
  exclusions: Exclusions,
): Anchor[][] {
  const waypoints: Waypoint[] = [
    { role: 'origin', point: request.origin, heading: request.heading },
    ...(request.stops ?? []).map((point): Waypoint => ({ role: 'stop', point })),
    { role: 'destination', point: request.destination },
  ];
  const projections = projectOntoOneComponent(graph, waypoints, exclusions);
  return waypoints.map(({ point, heading }, index) =>
    expandJunction(graph, point, projections[index]).flatMap((position) =>
      listAnchors(graph, position, heading),
    ),
  );
}

function projectOntoOneComponent(
  graph: StreetGraph,
  waypoints: readonly Waypoint[],
  exclusions: Exclusions,
): Projection[] {
  const projectWaypoints = (component?: number): Projection[] =>
    waypoints.flatMap((waypoint) => {
      const getPenaltyM = (projection: Projection): number =>
        component === undefined || component === graph.segmentComponents[projection.segment]
          ? getSnapPenaltyM(graph, projection, waypoint, exclusions)
          : Infinity;
      return findBestProjection(graph, waypoint.point, MAX_SNAP_DISTANCE_M, getPenaltyM) ?? [];
    });

  const nearest = projectWaypoints();
  if (nearest.length < waypoints.length) {
    throw new RoutingError(
      'OUTSIDE_COVERAGE',
      `A waypoint is more than ${MAX_SNAP_DISTANCE_M} m from every street`,
    );
  }
  const components = uniq(nearest.map(({ segment }) => graph.segmentComponents[segment]));
  if (components.length === 1) return nearest;

  for (const component of components.sort((a, b) => a - b)) {
    const projections = projectWaypoints(component);
    if (projections.length === waypoints.length) return projections;
  }
  throw new RoutingError('NO_ROUTE', 'The waypoints lie in unconnected street networks');
}

function getSnapPenaltyM(
  graph: StreetGraph,
  projection: Projection,
  { role, heading }: Waypoint,
  exclusions: Exclusions,
): number {
  const anchors = listAnchors(graph, projection, heading);
  const canDepart = role === 'destination' || anchors.some((each) => exclusions.canDepart(each));
  const canArrive = role === 'origin' || anchors.some((each) => exclusions.canArrive(each));
  const headingPenaltiesM = anchors
    .filter(({ directedSegment }) => graph.directedAccess[directedSegment] === ACCESS.ridden)
    .map(({ deviation }) => (OPPOSITE_HEADING_PENALTY_M * deviation) / 180);
  return (
    Math.min(NOT_RIDEABLE_PENALTY_M, ...headingPenaltiesM) +
    (canDepart && canArrive ? 0 : EXCLUDED_PENALTY_M)
  );
}
