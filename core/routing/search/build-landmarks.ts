import FlatQueue from 'flatqueue';

import { EdgeList } from '../../graph/edge-list.ts';
import { getEndNode, toSegment } from '../../graph/segments.ts';
import {
  ACCESS,
  type EdgeColumns,
  type LandmarkColumns,
  type SegmentColumns,
} from '../../graph/street-graph.ts';
import { CostModel } from '../costs/cost-model.ts';
import { BIKE_PROFILES } from '../costs/travel-time.ts';
import { ROUTE_MODES, type RouteMode } from '../route-request.ts';

/** More landmarks make a mode's search smaller and a pack larger. */
const LANDMARK_COUNTS: Record<RouteMode, number> = { safe: 16, fast: 8, flat: 6, cool: 6 };
const MAX_TABLE_VALUE = 0xffff;

/**
 * Builds each mode's table on the undirected graph without turn restrictions, in which a segment
 * has the lowest cost that any request can give it.
 */
export function buildLandmarks(
  segments: SegmentColumns,
  nodeCount: number,
  copiedNodes: readonly number[],
): { landmarks: LandmarkColumns; landmarkUnits: Record<RouteMode, number> } {
  const edgeList = new EdgeList();
  const nodeComponents = new Uint16Array(nodeCount);
  segments.directedStartNodes.forEach((node, directedSegment) => {
    edgeList.addEdge(node, getEndNode(segments, directedSegment), directedSegment);
    nodeComponents[node] = segments.segmentComponents[toSegment(directedSegment)];
  });
  const edges = edgeList.toColumns(nodeCount);

  const [safe, fast, flat, cool] = ROUTE_MODES.map((mode) => {
    const segmentCosts = computeLowestCosts(segments, mode);
    const columns = computeColumns(edges, segmentCosts, nodeComponents, LANDMARK_COUNTS[mode]);
    return quantizeColumns(columns, copiedNodes);
  });
  return {
    landmarks: {
      safeLandmarks: safe.table,
      fastLandmarks: fast.table,
      flatLandmarks: flat.table,
      coolLandmarks: cool.table,
    },
    landmarkUnits: { safe: safe.unit, fast: fast.unit, flat: flat.unit, cool: cool.unit },
  };
}

function computeLowestCosts(segments: SegmentColumns, mode: RouteMode): Float64Array {
  const costs = new Float64Array(segments.segmentIds.length).fill(Infinity);
  for (const bike of Object.values(BIKE_PROFILES)) {
    const model = new CostModel(segments, mode, {
      bike,
      isAfterDusk: false,
      hazardRisks: undefined,
    });
    segments.directedAccess.forEach((access, directedSegment) => {
      if (access === ACCESS.closed) return;
      const segment = toSegment(directedSegment);
      costs[segment] = Math.min(costs[segment], model.getCost(directedSegment) / model.boundScale);
    });
  }
  return costs;
}

/** In every component, each landmark is the node that is farthest from the earlier ones. */
function computeColumns(
  edges: EdgeColumns,
  segmentCosts: Float64Array,
  nodeComponents: Uint16Array,
  landmarkCount: number,
): Float64Array[] {
  const computeCostsFromFarthest = (costs: Float64Array): Float64Array => {
    const farthestNodes: number[] = [];
    nodeComponents.forEach((component, node) => {
      if (costs[node] >= costs[farthestNodes[component] ?? node]) farthestNodes[component] = node;
    });
    return computeCostsFrom(edges, segmentCosts, farthestNodes);
  };

  const columns: Float64Array[] = [];
  let nearestCosts = computeCostsFromFarthest(new Float64Array(nodeComponents.length));
  while (columns.length < landmarkCount) {
    const column = computeCostsFromFarthest(nearestCosts);
    const earlierCosts = columns.length > 0 ? nearestCosts : column;
    nearestCosts = column.map((cost, node) => Math.min(cost, earlierCosts[node]));
    columns.push(column);
  }
  return columns;
}

/** Dijkstra's algorithm from several sources. */
function computeCostsFrom(
  { edgeOffsets, edgeTargets, edgeDirectedSegments }: EdgeColumns,
  segmentCosts: Float64Array,
  sources: readonly number[],
): Float64Array {
  const costs = new Float64Array(edgeOffsets.length - 1).fill(Infinity);
  const queue = new FlatQueue<number>();
  for (const source of sources) {
    costs[source] = 0;
    queue.push(source, 0);
  }
  for (let node = queue.pop(); node !== undefined; node = queue.pop()) {
    for (let edge = edgeOffsets[node]; edge < edgeOffsets[node + 1]; edge++) {
      const cost = costs[node] + segmentCosts[toSegment(edgeDirectedSegments[edge])];
      if (cost >= costs[edgeTargets[edge]]) continue;
      costs[edgeTargets[edge]] = cost;
      queue.push(edgeTargets[edge], cost);
    }
  }
  return costs;
}

/** Packs the columns into rows of 16-bit values. A node copy gets the row of its original. */
function quantizeColumns(
  columns: readonly Float64Array[],
  copiedNodes: readonly number[],
): { table: Uint16Array; unit: number } {
  const maxCosts = columns.map((column) =>
    column.reduce((max, cost) => (cost > max && cost < Infinity ? cost : max), 1),
  );
  const unit = Math.max(...maxCosts) / MAX_TABLE_VALUE;
  const width = columns.length;
  const nodeCount = columns[0].length;
  const table = new Uint16Array((nodeCount + copiedNodes.length) * width);
  columns.forEach((column, landmark) => {
    for (let node = 0; node < nodeCount; node++) {
      table[node * width + landmark] = Math.min(Math.floor(column[node] / unit), MAX_TABLE_VALUE);
    }
  });
  copiedNodes.forEach((node, index) => {
    table.copyWithin((nodeCount + index) * width, node * width, (node + 1) * width);
  });
  return { table, unit };
}
