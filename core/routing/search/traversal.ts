import { toSegment } from '../../graph/segments.ts';
import { FRACTION_SCALE, type StreetGraph } from '../../graph/street-graph.ts';

/** A pass over a directed segment, between two fractions of its length in that direction. */
export interface Traversal {
  directedSegment: number;
  startFraction: number;
  endFraction: number;
}

/** The path between two consecutive waypoints. It has at least one traversal. */
export interface Leg {
  traversals: Traversal[];
  cost: number;
}

export function measureTraversalM(graph: StreetGraph, traversal: Traversal): number {
  const { directedSegment, startFraction, endFraction } = traversal;
  return graph.segmentLengthsM[toSegment(directedSegment)] * (endFraction - startFraction);
}

export function measureLegs(
  graph: StreetGraph,
  legs: readonly Leg[],
): { lengthM: number; shadedShare: number } {
  let lengthM = 0;
  let shadedM = 0;
  for (const { traversals } of legs) {
    for (const traversal of traversals) {
      const traversalM = measureTraversalM(graph, traversal);
      const treeCover = graph.segmentTreeCovers[toSegment(traversal.directedSegment)];
      lengthM += traversalM;
      shadedM += (traversalM * treeCover) / FRACTION_SCALE;
    }
  }
  return { lengthM, shadedShare: lengthM > 0 ? shadedM / lengthM : 0 };
}
