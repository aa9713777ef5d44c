import { Adjacency, getOtherNode } from './adjacency.ts';
import { isRideable, type Link } from './link.ts';

const MAX_TRIMMED_LENGTH_M = 80;

/** Removes short unnamed dead ends, such as yard entrances, and the footways that lead only there. */
export function trimDeadEnds(links: Link[]): Link[] {
  const adjacency = new Adjacency(links);
  const trimmedLinks = new Set<Link>();
  const trimmedLengthsM = new Map<number, number>();

  const pendingNodes = adjacency.listNodes();
  for (const node of pendingNodes) {
    const edges = adjacency.getEdges(node);
    if (edges.length !== 1) continue;

    const [link] = edges;
    const lengthM = (trimmedLengthsM.get(node) ?? 0) + (isRideable(link) ? link.lengthM : 0);
    if (lengthM > MAX_TRIMMED_LENGTH_M || (isRideable(link) && link.profile.properties.name))
      continue;

    const nextNode = getOtherNode(link, node);
    adjacency.removeEdge(link);
    trimmedLinks.add(link);
    trimmedLengthsM.set(nextNode, Math.max(lengthM, trimmedLengthsM.get(nextNode) ?? 0));
    pendingNodes.push(nextNode);
  }
  return links.filter((link) => !trimmedLinks.has(link));
}
