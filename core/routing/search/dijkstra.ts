import FlatQueue from 'flatqueue';

import type { EdgeColumns } from '../../graph/street-graph.ts';

/** Returns the lowest cost from any of `sources` to each node, or stops early at `goalNode`. */
export function computeNodeCosts(
  { edgeOffsets, edgeTargets, edgeDirectedSegments }: EdgeColumns,
  directedCosts: Float64Array,
  sources: readonly number[],
  goalNode?: number,
): Float64Array {
  const costs = new Float64Array(edgeOffsets.length - 1).fill(Infinity);
  const queue = new FlatQueue<number>();
  for (const source of sources) {
    costs[source] = 0;
    queue.push(source, 0);
  }
  for (let node = queue.pop(); node !== undefined && node !== goalNode; node = queue.pop()) {
    for (let edge = edgeOffsets[node]; edge < edgeOffsets[node + 1]; edge++) {
      const cost = costs[node] + directedCosts[edgeDirectedSegments[edge]];
      if (cost >= costs[edgeTargets[edge]]) continue;
      costs[edgeTargets[edge]] = cost;
      queue.push(edgeTargets[edge], cost);
    }
  }
  return costs;
}
