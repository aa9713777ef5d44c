import { EdgeList } from '../../graph/edge-list.ts';
import { getEndNode, reverseDirection, toSegment } from '../../graph/segments.ts';
import {
  ACCESS,
  type EdgeColumns,
  type LandmarkColumns,
  type SegmentColumns,
} from '../../graph/street-graph.ts';
import { CostModel } from '../costs/cost-model.ts';
import { BIKE_PROFILES } from '../costs/travel-time.ts';
import { ROUTE_MODES, type RouteMode } from '../route-request.ts';
import { computeNodeCosts } from './dijkstra.ts';

/** More landmarks make a mode's search smaller and a pack larger. */
const LANDMARK_COUNTS: Record<RouteMode, number> = { safe: 16, fast: 8, flat: 4, cool: 4 };
const MAX_TABLE_VALUE = 0xffff;

/** The cost between a landmark and each node, in both directions. */
interface LandmarkCosts {
  toLandmark: Float64Array;
  fromLandmark: Float64Array;
}

/**
 * Builds each mode's table without turn restrictions and turn costs, and with the lowest cost that
 * any request can give a segment, so that no request undercuts it.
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
    const directedCosts = computeLowestCosts(segments, mode);
    const landmarks = selectLandmarks(edges, directedCosts, nodeComponents, LANDMARK_COUNTS[mode]);
    return encodeTable(landmarks, copiedNodes);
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

/** A closed direction costs `Infinity`. */
function computeLowestCosts(segments: SegmentColumns, mode: RouteMode): Float64Array {
  const costs = new Float64Array(segments.directedAccess.length).fill(Infinity);
  for (const bike of Object.values(BIKE_PROFILES)) {
    const conditions = { bike, isAfterDusk: false, hazardRisks: undefined };
    const model = new CostModel(segments, mode, conditions);
    segments.directedAccess.forEach((access, directed) => {
      if (access === ACCESS.closed) return;
      costs[directed] = Math.min(costs[directed], model.getCost(directed) / model.boundScale);
    });
  }
  return costs;
}

/** In every component, each landmark is the node that is farthest from the earlier ones. */
function selectLandmarks(
  edges: EdgeColumns,
  directedCosts: Float64Array,
  nodeComponents: Uint16Array,
  landmarkCount: number,
): LandmarkCosts[] {
  const reversedCosts = directedCosts.map(
    (_, directed) => directedCosts[reverseDirection(directed)],
  );
  const arbitraryNodes = findFarthestNodes(nodeComponents, new Float64Array(nodeComponents.length));
  let nearestCosts = computeNodeCosts(edges, directedCosts, arbitraryNodes);

  const landmarks: LandmarkCosts[] = [];
  while (landmarks.length < landmarkCount) {
    const nodes = findFarthestNodes(nodeComponents, nearestCosts);
    const fromLandmark = computeNodeCosts(edges, directedCosts, nodes);
    const earlierCosts = landmarks.length > 0 ? nearestCosts : fromLandmark;
    nearestCosts = fromLandmark.map((cost, node) => Math.min(cost, earlierCosts[node]));
    landmarks.push({ fromLandmark, toLandmark: computeNodeCosts(edges, reversedCosts, nodes) });
  }
  return landmarks;
}

/** Returns the node with the highest cost in each component. */
function findFarthestNodes(nodeComponents: Uint16Array, costs: Float64Array): number[] {
  const nodes: number[] = [];
  nodeComponents.forEach((component, node) => {
    nodes[component] ??= node;
    if (costs[node] > costs[nodes[component]]) nodes[component] = node;
  });
  return nodes;
}

/**
 * Returns a row of 16-bit values per node. The cost from a landmark is stored negated, so that in
 * every column, going from a node to one with a lower value costs at least the difference.
 */
function encodeTable(
  landmarks: readonly LandmarkCosts[],
  copiedNodes: readonly number[],
): { table: Uint16Array; unit: number } {
  const columns = landmarks.flatMap(({ toLandmark, fromLandmark }) => [toLandmark, fromLandmark]);
  const unit = Math.max(...columns.map(findMaxFiniteCost)) / MAX_TABLE_VALUE;
  const quantizeCost = (cost: number): number => Math.min(Math.floor(cost / unit), MAX_TABLE_VALUE);

  const width = columns.length;
  const nodeCount = columns[0].length;
  const table = new Uint16Array((nodeCount + copiedNodes.length) * width);
  let index = 0;
  for (let node = 0; node < nodeCount; node++) {
    for (const { toLandmark, fromLandmark } of landmarks) {
      table[index++] = quantizeCost(toLandmark[node]);
      table[index++] = MAX_TABLE_VALUE - quantizeCost(fromLandmark[node]);
    }
  }
  copiedNodes.forEach((node, copyIndex) => {
    table.copyWithin((nodeCount + copyIndex) * width, node * width, (node + 1) * width);
  });
  return { table, unit };
}

function findMaxFiniteCost(costs: Float64Array): number {
  let max = 1;
  for (let node = 0; node < costs.length; node++) {
    if (costs[node] > max && costs[node] < Infinity) max = costs[node];
  }
  return max;
}
