import type { LatLng } from '../../geo/lat-lng.ts';
import { getPointAtOffset, measurePolyline, type MeasuredPolyline } from '../../geo/polyline.ts';
import { interpolateValue } from '../../graph/interpolate-value.ts';
import { getSegmentElevationsM, getSegmentPoints } from '../../graph/points.ts';
import { isForward, toSegment } from '../../graph/segments.ts';
import type { StreetGraph } from '../../graph/street-graph.ts';
import { getRisk, type RideConditions } from '../costs/ride-conditions.ts';
import { getDurationS, getTurnDurationS } from '../costs/travel-time.ts';
import { measureTraversalM, type Leg, type Traversal } from '../search/traversal.ts';

/** A traversal with its position along the route. */
export interface RouteSection {
  segment: number;
  directedSegment: number;
  startM: number;
  endM: number;
  startS: number;
  endS: number;
  risk: number;
}

/** A route's line and sections, from which every other field is derived. */
export interface RoutePath {
  line: MeasuredPolyline;
  /** The elevation of each point of `line`. */
  elevationsM: number[];
  /** The sections of each leg. */
  legs: RouteSection[][];
}

export function traceRoutePath(
  graph: StreetGraph,
  legs: readonly Leg[],
  conditions: RideConditions,
): RoutePath {
  return { ...traceLine(graph, legs), legs: traceSections(graph, legs, conditions) };
}

function traceSections(
  graph: StreetGraph,
  legs: readonly Leg[],
  conditions: RideConditions,
): RouteSection[][] {
  let endM = 0;
  let endS = 0;
  return legs.map(({ traversals }) =>
    traversals.map((traversal, index) => {
      const { directedSegment, startFraction, endFraction } = traversal;
      const startM = endM;
      const startS = endS;
      endM += measureTraversalM(graph, traversal);
      endS += getDurationS(graph, directedSegment, conditions.bike) * (endFraction - startFraction);
      if (index > 0) {
        endS += getTurnDurationS(graph, traversals[index - 1].directedSegment, directedSegment);
      }
      const segment = toSegment(directedSegment);
      const risk = getRisk(graph, directedSegment, conditions);
      return { segment, directedSegment, startM, endM, startS, endS, risk };
    }),
  );
}

function traceLine(graph: StreetGraph, legs: readonly Leg[]): Omit<RoutePath, 'legs'> {
  const points: LatLng[] = [];
  const elevationsM: number[] = [];
  for (const { traversals } of legs) {
    for (const traversal of traversals) {
      const shape = getTraversalShape(graph, traversal);
      // A traversal starts at the last point of the one before it.
      for (let index = points.length > 0 ? 1 : 0; index < shape.points.length; index++) {
        points.push(shape.points[index]);
        elevationsM.push(shape.elevationsM[index]);
      }
    }
  }
  return { line: measurePolyline(points), elevationsM };
}

function getTraversalShape(
  graph: StreetGraph,
  { directedSegment, startFraction, endFraction }: Traversal,
): { points: LatLng[]; elevationsM: number[] } {
  const points = getSegmentPoints(graph, toSegment(directedSegment));
  const elevationsM = getSegmentElevationsM(graph, toSegment(directedSegment));
  if (!isForward(directedSegment)) {
    points.reverse();
    elevationsM.reverse();
  }
  if (startFraction === 0 && endFraction === 1) return { points, elevationsM };

  const line = measurePolyline(points);
  const startM = startFraction * line.lengthM;
  const endM = endFraction * line.lengthM;
  const offsetsM = [startM, ...line.offsetsM.filter((each) => each > startM && each < endM), endM];
  return {
    points: offsetsM.map((offsetM) => getPointAtOffset(line, offsetM)),
    elevationsM: offsetsM.map((offsetM) => interpolateValue(line.offsetsM, elevationsM, offsetM)),
  };
}
