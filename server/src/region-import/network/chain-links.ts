import { isDeepStrictEqual } from 'node:util';

import { reverseDirection, type Direction } from '../tags/direction.ts';
import { getDirectionFrom, getEndNode, type Adjacency } from './adjacency.ts';
import type { Link } from './link.ts';

export interface DirectedLink {
  link: Link;
  direction: Direction;
}

/** Tells whether a later stage needs the node between two links. */
type NodeFilter = (node: number, link: Link, nextLink: Link) => boolean;

/** Groups the links into chains that have no junction and no change of attributes. */
export function chainLinks(
  links: Link[],
  adjacency: Adjacency<Link>,
  isNodeRequired: NodeFilter,
): DirectedLink[][] {
  const unchainedLinks = new Set(links);

  function findSuccessor(current: DirectedLink): DirectedLink | undefined {
    const node = getEndNode(current.link, current.direction);
    const edges = adjacency.getEdges(node);
    const link = edges.length === 2 ? edges.find((edge) => unchainedLinks.has(edge)) : undefined;
    if (!link || isNodeRequired(node, current.link, link)) return undefined;
    const next = { link, direction: getDirectionFrom(link, node) };
    return haveEqualAttributes(current, next) ? next : undefined;
  }

  function takeSuccessors(start: DirectedLink): DirectedLink[] {
    const successors: DirectedLink[] = [];
    for (let next = findSuccessor(start); next; next = findSuccessor(next)) {
      unchainedLinks.delete(next.link);
      successors.push(next);
    }
    return successors;
  }

  const chains: DirectedLink[][] = [];
  for (const link of unchainedLinks) {
    unchainedLinks.delete(link);
    const start: DirectedLink = { link, direction: 'forward' };
    const predecessors = reverseChain(takeSuccessors({ link, direction: 'backward' }));
    chains.push(predecessors.concat(start, takeSuccessors(start)));
  }
  return chains;
}

export function reverseChain(chain: DirectedLink[]): DirectedLink[] {
  return chain
    .map(({ link, direction }) => ({ link, direction: reverseDirection(direction) }))
    .reverse();
}

/** Returns the link's node indexes in the order of travel. */
export function getTravelledNodes({ link, direction }: DirectedLink): number[] {
  return direction === 'forward' ? link.nodeIndexes : link.nodeIndexes.toReversed();
}

function haveEqualAttributes(a: DirectedLink, b: DirectedLink): boolean {
  const [first, second] = [a.link.profile, b.link.profile];
  return (
    isDeepStrictEqual(first.properties, second.properties) &&
    isDeepStrictEqual(first[a.direction], second[b.direction]) &&
    isDeepStrictEqual(first[reverseDirection(a.direction)], second[reverseDirection(b.direction)])
  );
}
