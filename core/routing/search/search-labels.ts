import FlatQueue from 'flatqueue';

import type { StreetGraph } from '../../graph/street-graph.ts';

export const NO_EDGE = -1;

/** The working memory of a search. It is as large as the graph, so searches share one. */
export class SearchLabels {
  /** The lowest known cost from the origin to the end of each edge. */
  readonly edgeCosts: Float64Array;
  /** The lowest of `edgeCosts` over the edges into each node. */
  readonly nodeCosts: Float64Array;
  readonly previousEdges: Int32Array;
  /** 1 while an edge's current cost has not been expanded. */
  readonly pendingFlags: Uint8Array;
  /** 1 for the directed segments on which the destination lies. */
  readonly goalFlags: Uint8Array;
  readonly queue = new FlatQueue<number>();
  private readonly edgeTargets: Uint32Array;
  private labelledEdges: number[] = [];

  constructor(graph: StreetGraph) {
    this.edgeTargets = graph.edgeTargets;
    this.edgeCosts = new Float64Array(graph.edgeTargets.length).fill(Infinity);
    this.nodeCosts = new Float64Array(graph.nodeIds.length).fill(Infinity);
    this.previousEdges = new Int32Array(graph.edgeTargets.length);
    this.pendingFlags = new Uint8Array(graph.edgeTargets.length);
    this.goalFlags = new Uint8Array(graph.directedAccess.length);
  }

  setLabel(edge: number, cost: number, previousEdge: number, priority: number): void {
    const node = this.edgeTargets[edge];
    if (cost < this.nodeCosts[node]) this.nodeCosts[node] = cost;
    this.edgeCosts[edge] = cost;
    this.previousEdges[edge] = previousEdge;
    this.pendingFlags[edge] = 1;
    this.labelledEdges.push(edge);
    this.queue.push(edge, priority);
  }

  /** Takes time in proportion to the previous search, not to the graph. */
  clearLabels(): void {
    for (const edge of this.labelledEdges) {
      this.edgeCosts[edge] = Infinity;
      this.nodeCosts[this.edgeTargets[edge]] = Infinity;
    }
    this.labelledEdges = [];
    this.queue.clear();
  }
}
