import { EdgeList } from './edge-list.ts';
import { getEndNode } from './segments.ts';
import { ACCESS, type EdgeColumns, type SegmentColumns } from './street-graph.ts';

/**
 * Compiles turn restrictions into the graph, so that a search never checks them. Each proper prefix
 * of a forbidden path leads to a copy of its last node, which lacks the edge that would complete
 * the path. Copy `i` is node `nodeCount + i`, and its original is `copiedNodes[i]`.
 */
export function buildEdges(
  segments: SegmentColumns,
  nodeCount: number,
  forbiddenPaths: readonly number[][],
): { edges: EdgeColumns; copiedNodes: number[] } {
  const forbiddenKeys = new Set(forbiddenPaths.map(String));
  const prefixes = listDistinctPrefixes(forbiddenPaths);
  const copiesByKey = new Map(prefixes.map((prefix, index) => [String(prefix), nodeCount + index]));
  const copiedNodes = prefixes.map((prefix) => getEndNode(segments, prefix[prefix.length - 1]));
  const copyIndexesByNode = new Map<number, number[]>();
  copiedNodes.forEach((node, index) => {
    copyIndexesByNode.set(node, [...(copyIndexesByNode.get(node) ?? []), index]);
  });

  const edges = new EdgeList();
  const addEdgeIfLegal = (source: number, prefix: number[], directedSegment: number): void => {
    const path = [...prefix, directedSegment];
    const suffixKeys = path.map((_, start) => String(path.slice(start)));
    if (suffixKeys.some((key) => forbiddenKeys.has(key))) return;
    const copy = suffixKeys.map((key) => copiesByKey.get(key)).find((node) => node !== undefined);
    edges.addEdge(source, copy ?? getEndNode(segments, directedSegment), directedSegment);
  };

  segments.directedStartNodes.forEach((node, directedSegment) => {
    if (segments.directedAccess[directedSegment] === ACCESS.closed) return;
    addEdgeIfLegal(node, [], directedSegment);
    for (const index of copyIndexesByNode.get(node) ?? []) {
      addEdgeIfLegal(nodeCount + index, prefixes[index], directedSegment);
    }
  });
  return { edges: edges.toColumns(nodeCount + prefixes.length), copiedNodes };
}

function listDistinctPrefixes(paths: readonly number[][]): number[][] {
  const prefixes = paths.flatMap((path) => path.slice(1).map((_, end) => path.slice(0, end + 1)));
  return [...new Map(prefixes.map((prefix) => [String(prefix), prefix])).values()];
}
