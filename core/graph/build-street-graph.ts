import Flatbush from 'flatbush';

import { computeChecksum } from '../binary/checksum.ts';
import { buildLandmarks } from '../routing/search/build-landmarks.ts';
import { buildEdges } from './build-edges.ts';
import { buildSegmentColumns } from './build-segment-columns.ts';
import { findSegmentComponents } from './components.ts';
import { buildPointColumns } from './points.ts';
import { toDirectedSegment } from './segments.ts';
import { buildSpatialIndex } from './spatial-index.ts';
import type { StreetGraph } from './street-graph.ts';
import type { StreetNetwork } from './street-network.ts';

export function buildStreetGraph(network: StreetNetwork): StreetGraph {
  if (network.segments.length === 0) throw new Error('network.segments is empty');
  const components = findSegmentComponents(network);
  const sourceIndexes = orderSpatially(network).filter((index) => components[index] !== undefined);
  const segments = sourceIndexes.map((index) => network.segments[index]);

  const points = buildPointColumns(segments);
  const { columns, nodeCount, names, reasonSets } = buildSegmentColumns(segments, points);
  columns.segmentComponents.set(sourceIndexes.map((index) => components[index] ?? 0));
  const forbiddenPaths = renumberForbiddenPaths(network, sourceIndexes);
  const { edges, copiedNodes } = buildEdges(columns, nodeCount, forbiddenPaths);
  const nodeIds = new Uint32Array(nodeCount + copiedNodes.length).map((_, node) => node);
  const { landmarks, landmarkUnits } = buildLandmarks(columns, nodeCount, copiedNodes);
  const { spatialIndex, bbox } = buildSpatialIndex(points);

  const arrays = { ...columns, ...points, ...edges, nodeIds, ...landmarks, spatialIndex };
  const checksums = Uint32Array.from(Object.values(arrays), computeChecksum);
  return {
    metadata: {
      buildId: computeChecksum(checksums).toString(16),
      bbox,
      regionNodeCount: nodeIds.length,
      regionSegmentCount: segments.length,
      hasElevation: network.hasElevation,
      hasTreeCover: network.hasTreeCover,
      drivingSide: network.drivingSide,
      landmarkUnits,
      names,
      reasonSets,
    },
    ...arrays,
  };
}

/** Returns the segment indexes in R-tree order, so that nearby streets are nearby in memory. */
function orderSpatially({ segments }: StreetNetwork): number[] {
  const tree = new Flatbush(segments.length, 4);
  for (const { points } of segments) {
    const { lat, lng } = points[points.length >> 1];
    tree.add(lng, lat);
  }
  tree.finish();
  return tree.search(tree.minX, tree.minY, tree.maxX, tree.maxY);
}

function renumberForbiddenPaths(network: StreetNetwork, sourceIndexes: number[]): number[][] {
  const newIndexes = new Int32Array(network.segments.length).fill(-1);
  sourceIndexes.forEach((sourceIndex, index) => (newIndexes[sourceIndex] = index));
  return network.forbiddenPaths
    .filter((path) => path.every(({ segmentIndex }) => newIndexes[segmentIndex] >= 0))
    .map((path) =>
      path.map((step) => toDirectedSegment(newIndexes[step.segmentIndex], step.isForward)),
    );
}
