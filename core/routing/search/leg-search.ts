import type { StreetGraph } from '../../graph/street-graph.ts';
import type { CostModel } from '../costs/cost-model.ts';
import type { Exclusions } from '../costs/exclusions.ts';
import { getTurnDurationS, U_TURN_S } from '../costs/travel-time.ts';
import type { Anchor } from './anchors.ts';
import { LandmarkBound } from './landmark-bound.ts';
import { NO_EDGE, type SearchLabels } from './search-labels.ts';
import type { Leg, Traversal } from './traversal.ts';

interface LegQuery {
  starts: readonly Anchor[];
  goals: readonly Anchor[];
  model: CostModel;
  exclusions: Exclusions;
}

/** One edge-based A* search for the cheapest path between two waypoints. */
export class LegSearch {
  private readonly graph: StreetGraph;
  private readonly labels: SearchLabels;
  private readonly query: LegQuery;
  private readonly bound: LandmarkBound;
  private bestCost = Infinity;
  private bestArrival: { previousEdge: number; traversal: Traversal } | undefined;

  constructor(graph: StreetGraph, labels: SearchLabels, query: LegQuery) {
    this.graph = graph;
    this.labels = labels;
    this.query = query;
    const originNode = graph.directedStartNodes[query.starts[0].directedSegment];
    this.bound = new LandmarkBound(graph, query.model, originNode, query.goals);
  }

  findLeg(): Leg | undefined {
    const { labels, query } = this;
    labels.clearLabels();
    for (const { directedSegment } of query.goals) labels.goalFlags[directedSegment] = 1;
    for (const start of query.starts) this.addStart(start);
    // Without this check, an excluded destination would cost a search of the whole graph.
    if (query.goals.some((goal) => query.exclusions.canArrive(goal))) this.expandEdges();
    for (const { directedSegment } of query.goals) labels.goalFlags[directedSegment] = 0;
    return this.traceLeg();
  }

  private addStart(start: Anchor): void {
    const { directedSegment, fraction } = start;
    const { graph, labels } = this;
    const startCost = this.query.model.getStartCost(start);
    this.recordArrivals(NO_EDGE, startCost, directedSegment, fraction);
    // At a junction, each exit is a start of its own.
    if (fraction === 1) return;

    const traversal = { directedSegment, startFraction: fraction, endFraction: 1 };
    const cost = startCost + this.getTraversalCost(traversal);
    if (cost === Infinity) return;
    const firstEdge = graph.edgeOffsets[graph.directedStartNodes[directedSegment]];
    const edge = graph.edgeDirectedSegments.indexOf(directedSegment, firstEdge);
    labels.setLabel(edge, cost, NO_EDGE, cost + this.bound.getBound(graph.edgeTargets[edge]));
  }

  private expandEdges(): void {
    const { graph, labels, bound } = this;
    const { edgeOffsets, edgeTargets, edgeDirectedSegments } = graph;
    const { edgeCosts, nodeCosts, pendingFlags, goalFlags, queue } = labels;
    const { model, exclusions } = this.query;
    const { isTimed } = model;
    const hasExclusions = !exclusions.isEmpty;
    // No later turn makes up for reaching a node this much above its cheapest arrival.
    const maxTurnCost = isTimed ? U_TURN_S : 0;

    while ((queue.peekValue() ?? Infinity) < this.bestCost) {
      const edge = queue.pop() ?? NO_EDGE;
      const node = edgeTargets[edge];
      const edgeCost = edgeCosts[edge];
      if (pendingFlags[edge] === 0 || edgeCost > nodeCosts[node] + maxTurnCost) continue;
      pendingFlags[edge] = 0;

      const endEdge = edgeOffsets[node + 1];
      for (let next = edgeOffsets[node]; next < endEdge; next++) {
        const exit = edgeDirectedSegments[next];
        let cost = edgeCost;
        if (isTimed) cost += getTurnDurationS(graph, edgeDirectedSegments[edge], exit);
        if (goalFlags[exit] === 1) this.recordArrivals(edge, cost, exit, 0);

        const target = edgeTargets[next];
        const costLimit = nodeCosts[target] + maxTurnCost;
        if (cost >= costLimit || (hasExclusions && exclusions.excludesSegment(exit))) continue;
        cost += model.getCost(exit);
        if (cost >= costLimit || cost >= edgeCosts[next]) continue;
        labels.setLabel(next, cost, edge, cost + bound.getBound(target));
      }
    }
  }

  /** Completes a path that has cost `cost` at `startFraction` of `directedSegment`. */
  private recordArrivals(
    previousEdge: number,
    cost: number,
    directedSegment: number,
    startFraction: number,
  ): void {
    for (const goal of this.query.goals) {
      if (goal.directedSegment !== directedSegment || goal.fraction < startFraction) continue;
      const traversal = { directedSegment, startFraction, endFraction: goal.fraction };
      const totalCost = cost + this.getTraversalCost(traversal);
      if (totalCost >= this.bestCost) continue;
      this.bestCost = totalCost;
      this.bestArrival = { previousEdge, traversal };
    }
  }

  private getTraversalCost(traversal: Traversal): number {
    const { model, exclusions } = this.query;
    if (exclusions.excludesTraversal(traversal)) return Infinity;
    const share = traversal.endFraction - traversal.startFraction;
    return model.getCost(traversal.directedSegment) * share;
  }

  private traceLeg(): Leg | undefined {
    if (!this.bestArrival) return undefined;
    const { previousEdge, traversal: last } = this.bestArrival;
    const { previousEdges } = this.labels;
    const isRedundant = last.startFraction === last.endFraction && previousEdge !== NO_EDGE;
    const traversals = isRedundant ? [] : [last];
    for (let edge = previousEdge; edge !== NO_EDGE; edge = previousEdges[edge]) {
      const directedSegment = this.graph.edgeDirectedSegments[edge];
      const startFraction =
        previousEdges[edge] === NO_EDGE ? this.getStartFraction(directedSegment) : 0;
      traversals.push({ directedSegment, startFraction, endFraction: 1 });
    }
    return { traversals: traversals.reverse(), cost: this.bestCost };
  }

  /** A segment that loops back to the origin's junction has two starts; only 0 is labelled. */
  private getStartFraction(directedSegment: number): number {
    const starts = this.query.starts.filter((start) => start.directedSegment === directedSegment);
    return Math.min(...starts.map(({ fraction }) => fraction));
  }
}
