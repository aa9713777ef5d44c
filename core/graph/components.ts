import { measurePolyline } from '../geo/polyline.ts';
import { EdgeList } from './edge-list.ts';
import { toDirectedSegment } from './segments.ts';
import type { EdgeColumns } from './street-graph.ts';
import type { StreetNetwork } from './street-network.ts';

/** A shorter component is a fragment, such as a gated estate or a one-way street off the map. */
const MIN_COMPONENT_LENGTH_M = 5_000;
const UNASSIGNED = -1;

/**
 * Returns the strongly connected component of each segment, numbered from the longest, or
 * `undefined` if it is closed or in a fragment. A network of only fragments is one component.
 */
export function findSegmentComponents(network: StreetNetwork): (number | undefined)[] {
  const roots = findComponentRoots(network);
  const lengthsM = new Map<number, number>();
  for (const { fromNode, toNode, points } of network.segments) {
    const root = roots[fromNode];
    if (root !== roots[toNode]) continue;
    lengthsM.set(root, (lengthsM.get(root) ?? 0) + measurePolyline(points).lengthM);
  }

  const componentsByRoot = new Map(
    [...lengthsM]
      .filter(([, lengthM]) => lengthM >= MIN_COMPONENT_LENGTH_M)
      .sort(([, a], [, b]) => b - a)
      .map(([root], component) => [root, component]),
  );
  return network.segments.map(({ fromNode, toNode, forward, backward }) => {
    if (!forward && !backward) return undefined;
    if (componentsByRoot.size === 0) return 0;
    return roots[fromNode] === roots[toNode] ? componentsByRoot.get(roots[fromNode]) : undefined;
  });
}

/** Returns, for each node, the first node that it both reaches and is reached from. */
function findComponentRoots(network: StreetNetwork): Int32Array {
  const outgoing = buildAdjacency(network, 'forward', 'backward');
  const incoming = buildAdjacency(network, 'backward', 'forward');
  const roots = new Int32Array(network.nodeCount).fill(UNASSIGNED);
  const reachedFrom = roots.slice();
  for (let root = 0; root < network.nodeCount; root++) {
    if (roots[root] !== UNASSIGNED) continue;
    markReachableNodes(outgoing, root, reachedFrom, (node) => roots[node] === UNASSIGNED);
    markReachableNodes(incoming, root, roots, (node) => reachedFrom[node] === root);
  }
  return roots;
}

type Direction = 'forward' | 'backward';

function buildAdjacency(network: StreetNetwork, along: Direction, against: Direction): EdgeColumns {
  const edges = new EdgeList();
  network.segments.forEach((segment, index) => {
    const { fromNode, toNode } = segment;
    if (segment[along]) edges.addEdge(fromNode, toNode, toDirectedSegment(index, true));
    if (segment[against]) edges.addEdge(toNode, fromNode, toDirectedSegment(index, false));
  });
  return edges.toColumns(network.nodeCount);
}

function markReachableNodes(
  { edgeOffsets, edgeTargets }: EdgeColumns,
  root: number,
  marks: Int32Array,
  isEligible: (node: number) => boolean,
): void {
  const queue = [root];
  marks[root] = root;
  for (const node of queue) {
    for (let edge = edgeOffsets[node]; edge < edgeOffsets[node + 1]; edge++) {
      const target = edgeTargets[edge];
      if (marks[target] === root || !isEligible(target)) continue;
      marks[target] = root;
      queue.push(target);
    }
  }
}
