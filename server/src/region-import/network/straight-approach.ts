import { minBy } from 'es-toolkit';

import { measureBearing, measureTurnAngle } from '../../../../core/geo/distance.ts';
import { getPoints, type NodeCoordinates } from '../osm/osm-extract.ts';
import { reverseDirection } from '../tags/direction.ts';
import { getDirectionFrom, getEndNode, type Adjacency } from './adjacency.ts';
import { getTravelledNodes, type DirectedLink } from './chain-links.ts';
import type { Link } from './link.ts';

const MAX_STRAIGHT_ANGLE = 45;

/** Returns the open link from which a rider enters `exit` without turning, if there is one. */
export function findStraightApproach(
  exit: DirectedLink,
  adjacency: Adjacency<Link>,
  coordinates: NodeCoordinates,
): DirectedLink | undefined {
  const [start, next] = getPoints(coordinates, getTravelledNodes(exit).slice(0, 2));
  function measureAngle(approach: DirectedLink): number {
    const [previous] = getPoints(coordinates, getTravelledNodes(approach).slice(-2));
    return Math.abs(measureTurnAngle(measureBearing(previous, start), measureBearing(start, next)));
  }

  const node = getEndNode(exit.link, reverseDirection(exit.direction));
  const approaches = adjacency
    .getEdges(node)
    .map((link) => ({ link, direction: reverseDirection(getDirectionFrom(link, node)) }))
    .filter(({ link, direction }) => link !== exit.link && link.profile[direction])
    .filter((approach) => measureAngle(approach) <= MAX_STRAIGHT_ANGLE);
  return minBy(approaches, measureAngle);
}
