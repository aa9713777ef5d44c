import type { NumericArray } from '../binary/container.ts';
import { EdgeList } from './edge-list.ts';
import type { RowSelection } from './row-selection.ts';
import { createSegmentColumns, toSegment } from './segments.ts';
import { buildSpatialIndex } from './spatial-index.ts';
import type {
  EdgeColumns,
  NodeColumns,
  PointColumns,
  SegmentColumns,
  StreetGraph,
} from './street-graph.ts';

type Sources = readonly StreetGraph[];

/** Copies the selected segments and nodes of `graphs`, with their edges, into a new graph. */
export function assembleGraph(
  graphs: Sources,
  segments: RowSelection,
  nodes: RowSelection,
): StreetGraph {
  segments.numberRows();
  nodes.numberRows();
  if (segments.rowCount === 0) throw new Error('The slice contains no segment');

  const points = assemblePoints(graphs, segments);
  const { spatialIndex, bbox } = buildSpatialIndex(points);
  return {
    metadata: { ...graphs[0].metadata, bbox },
    ...assembleSegments(graphs, segments, nodes),
    ...points,
    ...assembleEdges(graphs, segments, nodes),
    ...assembleNodes(graphs, nodes),
    spatialIndex,
  };
}

function assembleSegments(
  graphs: Sources,
  segments: RowSelection,
  nodes: RowSelection,
): SegmentColumns {
  const columns = createSegmentColumns(segments.rowCount);
  copyColumns(graphs, segments, columns);
  for (const { source, targetRow, rowCount } of segments.runs) {
    const { nodeIds } = graphs[source];
    const startNodes = columns.directedStartNodes;
    for (let directed = 2 * targetRow; directed < 2 * (targetRow + rowCount); directed++) {
      startNodes[directed] = nodes.targetRows[nodeIds[startNodes[directed]]];
    }
  }
  return columns;
}

function assembleNodes(graphs: Sources, nodes: RowSelection): NodeColumns {
  const [graph] = graphs;
  const createTable = (table: Uint16Array): Uint16Array =>
    new Uint16Array((table.length / graph.nodeIds.length) * nodes.rowCount);
  const columns: NodeColumns = {
    nodeIds: new Uint32Array(nodes.rowCount),
    safeLandmarks: createTable(graph.safeLandmarks),
    fastLandmarks: createTable(graph.fastLandmarks),
    flatLandmarks: createTable(graph.flatLandmarks),
    coolLandmarks: createTable(graph.coolLandmarks),
  };
  copyColumns(graphs, nodes, columns);
  return columns;
}

function copyColumns<Name extends keyof SegmentColumns | keyof NodeColumns>(
  graphs: Sources,
  selection: RowSelection,
  columns: Record<Name, NumericArray>,
): void {
  for (const name in columns) {
    const width = columns[name].length / selection.rowCount;
    for (const { source, sourceRow, targetRow, rowCount } of selection.runs) {
      const rows = graphs[source][name].subarray(sourceRow * width, (sourceRow + rowCount) * width);
      columns[name].set(rows, targetRow * width);
    }
  }
}

function assemblePoints(graphs: Sources, segments: RowSelection): PointColumns {
  const pointOffsets = new Uint32Array(segments.rowCount + 1);
  for (const { source, sourceRow, targetRow, rowCount } of segments.runs) {
    const sourceOffsets = graphs[source].pointOffsets;
    const shift = pointOffsets[targetRow] - sourceOffsets[sourceRow];
    for (let row = 1; row <= rowCount; row++) {
      pointOffsets[targetRow + row] = sourceOffsets[sourceRow + row] + shift;
    }
  }

  const pointCoordinates = new Int32Array(2 * pointOffsets[segments.rowCount]);
  const pointElevations = new Uint16Array(pointOffsets[segments.rowCount]);
  for (const { source, sourceRow, targetRow, rowCount } of segments.runs) {
    const graph = graphs[source];
    const [start, end] = [graph.pointOffsets[sourceRow], graph.pointOffsets[sourceRow + rowCount]];
    const target = pointOffsets[targetRow];
    pointCoordinates.set(graph.pointCoordinates.subarray(2 * start, 2 * end), 2 * target);
    pointElevations.set(graph.pointElevations.subarray(start, end), target);
  }
  return { pointOffsets, pointCoordinates, pointElevations };
}

function assembleEdges(graphs: Sources, segments: RowSelection, nodes: RowSelection): EdgeColumns {
  const edges = new EdgeList();
  graphs.forEach((graph, source) => {
    const { nodeIds, segmentIds, edgeOffsets, edgeTargets, edgeDirectedSegments } = graph;
    for (let node = 0; node < nodeIds.length; node++) {
      for (let edge = edgeOffsets[node]; edge < edgeOffsets[node + 1]; edge++) {
        const directedSegment = edgeDirectedSegments[edge];
        const segment = toSegment(directedSegment);
        if (!segments.isSelectedFrom(segmentIds[segment], source)) continue;
        edges.addEdge(
          nodes.targetRows[nodeIds[node]],
          nodes.targetRows[nodeIds[edgeTargets[edge]]],
          directedSegment + 2 * (segments.targetRows[segmentIds[segment]] - segment),
        );
      }
    }
  });
  return edges.toColumns(nodes.rowCount);
}
