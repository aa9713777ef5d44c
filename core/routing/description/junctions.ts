import {
  getEndNode,
  getStreetName,
  getTurnAngle,
  getWayKind,
  isPushed,
  isRoundabout,
  listExits,
  reverseDirection,
  toSegment,
} from '../../graph/segments.ts';
import type { StreetGraph } from '../../graph/street-graph.ts';
import type { Maneuver } from '../route.ts';

// Upper limits of a turn's angle, in degrees.
const MAX_STRAIGHT_ANGLE = 35;
const MAX_SLIGHT_ANGLE = 55;
const MAX_NORMAL_ANGLE = 130;
const MAX_SHARP_ANGLE = 165;

/** A branch that bends this much more than the route is clearly the side road. */
const MIN_SIDE_BRANCH_MARGIN = 20;

interface Junction {
  from: number;
  to: number;
  angle: number;
  /** The other exits that are about as straight as the route, or straighter. */
  rivals: number[];
}

/** Returns the maneuver for a clockwise change of direction in degrees. */
export function classifyAngle(angle: number): Maneuver {
  const side = angle < 0 ? 'left' : 'right';
  const size = Math.abs(angle);
  if (size <= MAX_STRAIGHT_ANGLE) return 'continue';
  if (size <= MAX_SLIGHT_ANGLE) return `slight-${side}`;
  if (size <= MAX_NORMAL_ANGLE) return side;
  return size <= MAX_SHARP_ANGLE ? `sharp-${side}` : 'u-turn';
}

/** Returns the maneuver from one directed segment to the next, or `undefined` if it is obvious. */
export function classifyJunction(
  graph: StreetGraph,
  from: number,
  to: number,
): Maneuver | undefined {
  if (to === reverseDirection(from)) return 'u-turn';
  const angle = getTurnAngle(graph, from, to);
  const rivals = listExits(graph, getEndNode(graph, from)).filter(
    (exit) =>
      exit !== to &&
      exit !== reverseDirection(from) &&
      Math.abs(getTurnAngle(graph, from, exit)) < Math.abs(angle) + MIN_SIDE_BRANCH_MARGIN,
  );
  const junction = { from, to, angle, rivals };
  if (Math.abs(angle) > MAX_STRAIGHT_ANGLE) return classifyTurn(graph, junction);
  return rivals.length > 0 ? classifyFork(graph, junction) : undefined;
}

function classifyTurn(graph: StreetGraph, junction: Junction): Maneuver | undefined {
  const { from, to, angle, rivals } = junction;
  const isBend =
    Math.abs(angle) <= MAX_SLIGHT_ANGLE
      ? listPlausibleRivals(graph, junction).length === 0
      : rivals.length === 0 && isSameWay(graph, from, to);
  return isBend ? undefined : classifyAngle(angle);
}

function classifyFork(graph: StreetGraph, junction: Junction): Maneuver | undefined {
  const { from, to, angle } = junction;
  const isSideRoad = (exit: number): boolean =>
    isSameWay(graph, from, to) &&
    !isSameWay(graph, from, exit) &&
    Math.abs(getTurnAngle(graph, from, exit)) >= Math.abs(angle);
  const rivalAngles = listPlausibleRivals(graph, junction)
    .filter((exit) => !isSideRoad(exit))
    .map((exit) => getTurnAngle(graph, from, exit));
  if (rivalAngles.length === 0) return undefined;
  if (rivalAngles.every((rivalAngle) => rivalAngle > angle)) return 'keep-left';
  return rivalAngles.every((rivalAngle) => rivalAngle < angle) ? 'keep-right' : 'continue';
}

/** A rider who stays on the bike does not mistake a footway for the route. */
function listPlausibleRivals(graph: StreetGraph, { to, rivals }: Junction): number[] {
  return isPushed(graph, to) ? rivals : rivals.filter((exit) => !isPushed(graph, exit));
}

/** Returns the side to keep to when a jog into `to` leaves a way that continues straight. */
export function classifyJog(graph: StreetGraph, from: number, to: number): Maneuver | undefined {
  const straightAngle = listExits(graph, getEndNode(graph, from))
    .filter((exit) => exit !== to && !isPushed(graph, exit))
    .map((exit) => getTurnAngle(graph, from, exit))
    .find((angle) => Math.abs(angle) <= MAX_STRAIGHT_ANGLE);
  if (straightAngle === undefined) return undefined;
  return getTurnAngle(graph, from, to) < straightAngle ? 'keep-left' : 'keep-right';
}

/** Returns true if a bike can be ridden out of the roundabout at the end of `directedSegment`. */
export function hasRoundaboutExit(graph: StreetGraph, directedSegment: number): boolean {
  return listExits(graph, getEndNode(graph, directedSegment)).some(
    (exit) => !isRoundabout(graph, toSegment(exit)) && !isPushed(graph, exit),
  );
}

function isSameWay(graph: StreetGraph, from: number, to: number): boolean {
  const name = getStreetName(graph, toSegment(from));
  if (name !== getStreetName(graph, toSegment(to))) return false;
  return (
    name !== undefined || getWayKind(graph, toSegment(from)) === getWayKind(graph, toSegment(to))
  );
}
