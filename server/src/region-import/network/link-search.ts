import FlatQueue from 'flatqueue';

import type { Link } from './link.ts';

const NONE = -1;

/**
 * Dijkstra's algorithm over links, on typed arrays because a city needs half a million searches.
 * Arc `2 × i` runs forward along link `i`, and arc `2 × i + 1` backward. Vertices number the
 * links' nodes without gaps.
 */
export class LinkSearch {
  readonly linkCosts: Float64Array;
  private readonly arcStarts: Int32Array;
  // The arcs that leave a vertex form a linked list.
  private readonly firstArcs: Int32Array;
  private readonly nextArcs: Int32Array;

  private readonly costs: Float64Array;
  private readonly arrivalArcs: Int32Array;
  private readonly queue = new FlatQueue<number>();
  private reachedVertices: number[] = [];

  constructor(links: Link[], getCost: (link: Link) => number) {
    const maxNode = links.reduce((max, link) => Math.max(max, link.fromNode, link.toNode), 0);
    const verticesByNode = new Int32Array(maxNode + 1).fill(NONE);
    let vertexCount = 0;
    this.arcStarts = new Int32Array(links.length * 2).map((_, arc) => {
      const { fromNode, toNode } = links[getLinkIndex(arc)];
      const node = isForwardArc(arc) ? fromNode : toNode;
      if (verticesByNode[node] === NONE) verticesByNode[node] = vertexCount++;
      return verticesByNode[node];
    });

    this.firstArcs = new Int32Array(vertexCount).fill(NONE);
    this.nextArcs = new Int32Array(links.length * 2);
    this.arcStarts.forEach((vertex, arc) => {
      this.nextArcs[arc] = this.firstArcs[vertex];
      this.firstArcs[vertex] = arc;
    });
    this.linkCosts = new Float64Array(links.map(getCost));
    this.costs = new Float64Array(vertexCount).fill(Infinity);
    this.arrivalArcs = new Int32Array(vertexCount);
  }

  getLinkVertices(linkIndex: number): [from: number, to: number] {
    return [this.arcStarts[linkIndex * 2], this.arcStarts[linkIndex * 2 + 1]];
  }

  /** Returns the cost at which the last search reached `vertex`, or Infinity. */
  getCost(vertex: number): number {
    return this.costs[vertex];
  }

  /** Returns the path on which the last search reached `vertex`. */
  tracePath(vertex: number): { startVertex: number; linkIndexes: number[] } {
    const linkIndexes: number[] = [];
    let startVertex = vertex;
    for (let arc = this.arrivalArcs[vertex]; arc !== NONE; arc = this.arrivalArcs[startVertex]) {
      linkIndexes.push(getLinkIndex(arc));
      startVertex = this.arcStarts[arc];
    }
    return { startVertex, linkIndexes };
  }

  /** Searches the arcs that are 1 in `usableArcs`, and returns whether it reached `goalVertex`. */
  runSearch(
    startVertices: number[],
    usableArcs: Uint8Array,
    { goalVertex = NONE, maxCost = Infinity } = {},
  ): boolean {
    for (const vertex of this.reachedVertices) this.costs[vertex] = Infinity;
    this.reachedVertices = [];
    this.queue.clear();
    for (const vertex of startVertices) this.relaxVertex(vertex, 0, NONE);

    for (let vertex = this.queue.pop(); vertex !== undefined; vertex = this.queue.pop()) {
      for (let arc = this.firstArcs[vertex]; arc !== NONE; arc = this.nextArcs[arc]) {
        if (!usableArcs[arc]) continue;
        const cost = this.costs[vertex] + this.linkCosts[getLinkIndex(arc)];
        if (cost > maxCost) continue;
        const endVertex = this.arcStarts[isForwardArc(arc) ? arc + 1 : arc - 1];
        this.relaxVertex(endVertex, cost, arc);
        if (endVertex === goalVertex) return true;
      }
    }
    return false;
  }

  private relaxVertex(vertex: number, cost: number, arrivalArc: number): void {
    if (cost >= this.costs[vertex]) return;
    this.costs[vertex] = cost;
    this.arrivalArcs[vertex] = arrivalArc;
    this.reachedVertices.push(vertex);
    this.queue.push(vertex, cost);
  }
}

function getLinkIndex(arc: number): number {
  return arc >> 1;
}

function isForwardArc(arc: number): boolean {
  return arc % 2 === 0;
}
