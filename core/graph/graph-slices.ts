import {
  computeBoundingBox,
  intersectsBoundingBox,
  type BoundingBox,
} from '../geo/bounding-box.ts';
import { assembleGraph } from './assemble-graph.ts';
import { getSegmentPoints } from './points.ts';
import { RowSelection } from './row-selection.ts';
import { toSegment } from './segments.ts';
import { findCandidateSegments } from './spatial-index.ts';
import type { StreetGraph } from './street-graph.ts';

/** Returns the segments whose bounding box intersects `bbox`. Throws if there are none. */
export function sliceStreetGraph(graph: StreetGraph, bbox: BoundingBox): StreetGraph {
  const segments = new RowSelection(graph.metadata.regionSegmentCount);
  for (const segment of findCandidateSegments(graph, bbox)) {
    if (intersectsBoundingBox(bbox, computeBoundingBox(getSegmentPoints(graph, segment)))) {
      segments.selectRow(graph.segmentIds[segment], 0, segment);
    }
  }

  const nodes = new RowSelection(graph.metadata.regionNodeCount);
  const selectNode = (node: number): void => nodes.selectRow(graph.nodeIds[node], 0, node);
  const isSelected = (directedSegment: number): boolean =>
    segments.isSelectedFrom(graph.segmentIds[toSegment(directedSegment)], 0);
  graph.directedStartNodes.forEach((node, directedSegment) => {
    if (isSelected(directedSegment)) selectNode(node);
  });
  // Edges also start and end at the node copies of turn restrictions.
  graph.nodeIds.forEach((_, node) => {
    for (let edge = graph.edgeOffsets[node]; edge < graph.edgeOffsets[node + 1]; edge++) {
      if (!isSelected(graph.edgeDirectedSegments[edge])) continue;
      selectNode(node);
      selectNode(graph.edgeTargets[edge]);
    }
  });
  return assembleGraph([graph], segments, nodes);
}

/** Returns the union of slices of one graph. */
export function joinStreetGraphs(graphs: readonly StreetGraph[]): StreetGraph {
  const { buildId, regionSegmentCount, regionNodeCount } = graphs[0].metadata;
  if (graphs.some(({ metadata }) => metadata.buildId !== buildId)) {
    throw new Error(`Every graph to join must have buildId ${buildId}`);
  }
  if (graphs.length === 1) return graphs[0];

  const segments = new RowSelection(regionSegmentCount);
  const nodes = new RowSelection(regionNodeCount);
  graphs.forEach((graph, source) => {
    graph.segmentIds.forEach((id, row) => segments.selectRow(id, source, row));
    graph.nodeIds.forEach((id, row) => nodes.selectRow(id, source, row));
  });
  return assembleGraph(graphs, segments, nodes);
}
