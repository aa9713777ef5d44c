import { measureTurnAngle } from '../../geo/distance.ts';
import {
  getEndBearing,
  getEndNode,
  getStartBearing,
  getStreetName,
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

/** A branch that leaves within this angle of the route could be mistaken for it. */
const MAX_FORK_ANGLE = 50;

/** A branch that bends this much more than the route is clearly the side road. */
const MIN_SIDE_BRANCH_MARGIN = 20;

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
  const getAngle = (exit: number): number =>
    measureTurnAngle(getEndBearing(graph, from), getStartBearing(graph, exit));
  const isPlausible = (exit: number): boolean => !isPushed(graph, exit) || isPushed(graph, to);
  const branches = listExits(graph, getEndNode(graph, from)).filter(
    (exit) => exit !== to && exit !== reverseDirection(from),
  );
  const angle = getAngle(to);
  const staysOnWay = isSameWay(graph, from, to);

  if (Math.abs(angle) > MAX_STRAIGHT_ANGLE) {
    const isSlight = Math.abs(angle) <= MAX_SLIGHT_ANGLE;
    const isRival = (exit: number): boolean =>
      (isPlausible(exit) || !isSlight) &&
      Math.abs(getAngle(exit)) < Math.abs(angle) + MIN_SIDE_BRANCH_MARGIN;
    const isBend = (staysOnWay || isSlight) && !branches.some(isRival);
    return isBend ? undefined : classifyAngle(angle);
  }

  const rivalAngles = branches
    .filter(isPlausible)
    .filter((exit) => {
      const margin = staysOnWay && !isSameWay(graph, from, exit) ? 0 : MIN_SIDE_BRANCH_MARGIN;
      return Math.abs(getAngle(exit)) < Math.abs(angle) + margin;
    })
    .map(getAngle)
    .filter((rivalAngle) => Math.abs(rivalAngle - angle) <= MAX_FORK_ANGLE);
  if (rivalAngles.length === 0) return undefined;
  if (rivalAngles.every((rivalAngle) => rivalAngle > angle)) return 'keep-left';
  return rivalAngles.every((rivalAngle) => rivalAngle < angle) ? 'keep-right' : 'continue';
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
