import type { Direction } from '../tags/direction.ts';

/** A node is an extract's node index, or a number beyond them for a node that the import adds. */
interface Edge {
  fromNode: number;
  toNode: number;
}

export function getOtherNode({ fromNode, toNode }: Edge, node: number): number {
  return node === fromNode ? toNode : fromNode;
}

export function getEndNode({ fromNode, toNode }: Edge, direction: Direction): number {
  return direction === 'forward' ? toNode : fromNode;
}

export function getDirectionFrom({ fromNode }: Edge, node: number): Direction {
  return node === fromNode ? 'forward' : 'backward';
}

export function touchesAny({ fromNode, toNode }: Edge, nodes: Set<number>): boolean {
  return nodes.has(fromNode) || nodes.has(toNode);
}

/** The edges that meet at each node. A loop appears twice at its node. */
export class Adjacency<Item extends Edge> {
  private readonly edgesByNode = new Map<number, readonly Item[]>();

  constructor(edges: Iterable<Item>) {
    for (const edge of edges) this.addEdge(edge);
  }

  listNodes(): number[] {
    return [...this.edgesByNode.keys()];
  }

  getEdges(node: number): readonly Item[] {
    return this.edgesByNode.get(node) ?? [];
  }

  addEdge(edge: Item): void {
    for (const node of [edge.fromNode, edge.toNode]) {
      // `push` would reserve 16 more elements in each of many short arrays.
      this.edgesByNode.set(node, this.getEdges(node).toSpliced(Infinity, 0, edge));
    }
  }

  removeEdge(edge: Item): void {
    for (const node of [edge.fromNode, edge.toNode]) {
      this.edgesByNode.set(
        node,
        this.getEdges(node).filter((other) => other !== edge),
      );
    }
  }
}
