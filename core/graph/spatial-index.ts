import Flatbush from 'flatbush';

import type { BoundingBox } from '../geo/bounding-box.ts';
import { UNITS_PER_DEGREE } from './points.ts';
import type { PointColumns, StreetGraph } from './street-graph.ts';

/** Consecutive segments are close together, so one box for several keeps the index small. */
const SEGMENTS_PER_BLOCK = 8;

const trees = new WeakMap<StreetGraph, Flatbush>();

export function buildSpatialIndex({ pointOffsets, pointCoordinates }: PointColumns): {
  spatialIndex: Uint8Array;
  bbox: BoundingBox;
} {
  const segmentCount = pointOffsets.length - 1;
  const tree = new Flatbush(Math.ceil(segmentCount / SEGMENTS_PER_BLOCK), undefined, Int32Array);
  for (let segment = 0; segment < segmentCount; segment += SEGMENTS_PER_BLOCK) {
    const endPoint = pointOffsets[Math.min(segment + SEGMENTS_PER_BLOCK, segmentCount)];
    let [minX, minY, maxX, maxY] = [Infinity, Infinity, -Infinity, -Infinity];
    for (let point = pointOffsets[segment]; point < endPoint; point++) {
      const x = pointCoordinates[2 * point];
      const y = pointCoordinates[2 * point + 1];
      if (x < minX) minX = x;
      if (x > maxX) maxX = x;
      if (y < minY) minY = y;
      if (y > maxY) maxY = y;
    }
    tree.add(minX, minY, maxX, maxY);
  }
  tree.finish();

  const [west, south, east, north] = [tree.minX, tree.minY, tree.maxX, tree.maxY].map(
    (units) => units / UNITS_PER_DEGREE,
  );
  return { spatialIndex: new Uint8Array(tree.data), bbox: [west, south, east, north] };
}

/** Returns every segment that intersects `bbox`, and some others near it. */
export function findCandidateSegments(graph: StreetGraph, bbox: BoundingBox): number[] {
  const [minX, minY, maxX, maxY] = bbox.map((degrees) => degrees * UNITS_PER_DEGREE);
  const segments: number[] = [];
  for (const block of getTree(graph).search(minX, minY, maxX, maxY)) {
    const end = Math.min((block + 1) * SEGMENTS_PER_BLOCK, graph.segmentIds.length);
    for (let segment = block * SEGMENTS_PER_BLOCK; segment < end; segment++) segments.push(segment);
  }
  return segments;
}

function getTree(graph: StreetGraph): Flatbush {
  let tree = trees.get(graph);
  if (!tree) {
    tree = Flatbush.from(graph.spatialIndex.buffer, graph.spatialIndex.byteOffset);
    trees.set(graph, tree);
  }
  return tree;
}
