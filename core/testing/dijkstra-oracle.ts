import FlatQueue from 'flatqueue';

import { getEndNode, getStreetName, toDirectedSegment } from '../graph/segments.ts';
import { ACCESS, type StreetGraph } from '../graph/street-graph.ts';
import type { StreetNetwork } from '../graph/street-network.ts';
import type { CostModel } from '../routing/costs/cost-model.ts';
import type { Exclusions } from '../routing/costs/exclusions.ts';
import { getTurnDurationS } from '../routing/costs/travel-time.ts';
import type { Anchor } from '../routing/search/anchors.ts';

/** Every forbidden path of a random network is at most one segment longer. */
const REMEMBERED_SEGMENT_COUNT = 3;

/**
 * Plain Dijkstra over the last few segments ridden. It reads neither the graph's edges nor its
 * landmarks, and takes the restrictions from the network, whose segments are named by index.
 */
export class DijkstraOracle {
  private readonly graph: StreetGraph;
  private readonly forbiddenKeys: Set<string>;
  private readonly exitsByNode: number[][];

  constructor(graph: StreetGraph, network: StreetNetwork) {
    const names = Array.from(graph.segmentIds, (_, segment) => getStreetName(graph, segment));
    this.graph = graph;
    this.forbiddenKeys = new Set(
      network.forbiddenPaths.map((path) =>
        path
          .map((step) => toDirectedSegment(names.indexOf(`${step.segmentIndex}`), step.isForward))
          .join(),
      ),
    );
    this.exitsByNode = Array.from(graph.nodeIds, () => []);
    graph.directedStartNodes.forEach((node, exit) => {
      if (graph.directedAccess[exit] !== ACCESS.closed) this.exitsByNode[node].push(exit);
    });
  }

  endsWithForbiddenPath(path: readonly number[]): boolean {
    return path.some((_, start) => this.forbiddenKeys.has(path.slice(start).join()));
  }

  /** Returns `Infinity` when no path exists. */
  findLowestCost(
    starts: readonly Anchor[],
    goals: readonly Anchor[],
    model: CostModel,
    exclusions: Exclusions,
  ): number {
    const queue = new FlatQueue<{ path: number[]; cost: number }>();
    let lowestCost = Infinity;
    const enterSegment = (path: number[], startFraction: number, startCost: number): void => {
      const directedSegment = path[path.length - 1];
      const getCostAt = (endFraction: number): number =>
        exclusions.excludesTraversal({ directedSegment, startFraction, endFraction })
          ? Infinity
          : startCost + model.getCost(directedSegment) * (endFraction - startFraction);
      for (const goal of goals) {
        if (goal.directedSegment !== directedSegment || goal.fraction < startFraction) continue;
        lowestCost = Math.min(lowestCost, getCostAt(goal.fraction));
      }
      if (startFraction === 1) return;
      queue.push({ path: path.slice(-REMEMBERED_SEGMENT_COUNT), cost: getCostAt(1) }, getCostAt(1));
    };

    for (const start of starts) {
      enterSegment([start.directedSegment], start.fraction, model.getStartCost(start));
    }

    const settledKeys = new Set<string>();
    for (let state = queue.pop(); state && state.cost < lowestCost; state = queue.pop()) {
      if (settledKeys.has(state.path.join())) continue;
      settledKeys.add(state.path.join());
      const last = state.path[state.path.length - 1];
      for (const exit of this.exitsByNode[getEndNode(this.graph, last)]) {
        const path = [...state.path, exit];
        const turnCost = model.isTimed ? getTurnDurationS(this.graph, last, exit) : 0;
        if (!this.endsWithForbiddenPath(path)) enterSegment(path, 0, state.cost + turnCost);
      }
    }
    return lowestCost;
  }
}
