import type { EdgeColumns } from './street-graph.ts';

/** Collects edges in any order and groups them by their source node. */
export class EdgeList {
  private readonly sources: number[] = [];
  private readonly targets: number[] = [];
  private readonly directedSegments: number[] = [];

  addEdge(source: number, target: number, directedSegment: number): void {
    this.sources.push(source);
    this.targets.push(target);
    this.directedSegments.push(directedSegment);
  }

  toColumns(nodeCount: number): EdgeColumns {
    const { sources, targets, directedSegments } = this;
    const edgeOffsets = new Uint32Array(nodeCount + 1);
    for (let index = 0; index < sources.length; index++) edgeOffsets[sources[index] + 1]++;
    for (let node = 0; node < nodeCount; node++) edgeOffsets[node + 1] += edgeOffsets[node];

    const nextEdges = edgeOffsets.slice();
    const edgeTargets = new Uint32Array(sources.length);
    const edgeDirectedSegments = new Uint32Array(sources.length);
    for (let index = 0; index < sources.length; index++) {
      const edge = nextEdges[sources[index]]++;
      edgeTargets[edge] = targets[index];
      edgeDirectedSegments[edge] = directedSegments[index];
    }
    return { edgeOffsets, edgeTargets, edgeDirectedSegments };
  }
}
