import { parseISO } from 'date-fns/parseISO';

import type { StreetGraph } from '../graph/street-graph.ts';
import { CostModel, SUN_WEIGHTS } from './costs/cost-model.ts';
import { Exclusions } from './costs/exclusions.ts';
import { computeHazardRisks, type RoutingHazard } from './costs/hazard-risks.ts';
import { isDarkAt, type RideConditions } from './costs/ride-conditions.ts';
import { BIKE_PROFILES } from './costs/travel-time.ts';
import { describeRoute } from './description/describe-route.ts';
import type { RouteMode, RouteRequest } from './route-request.ts';
import type { Route } from './route.ts';
import { RoutingError } from './routing-error.ts';
import { LegSearch } from './search/leg-search.ts';
import { SearchLabels } from './search/search-labels.ts';
import { snapWaypoints } from './search/snap-waypoints.ts';
import { measureLegs, type Leg } from './search/traversal.ts';

const MAX_COOL_DISTANCE_RATIO = 1.25;

/** Plans routes on one graph. It holds working memory, so create one per graph and keep it. */
export class Router {
  readonly graph: StreetGraph;
  private readonly labels: SearchLabels;
  private readonly hazardRisks = new WeakMap<readonly RoutingHazard[], Uint8Array | undefined>();

  constructor(graph: StreetGraph) {
    this.graph = graph;
    this.labels = new SearchLabels(graph);
  }

  /**
   * Throws `RoutingError` when no route exists. `hazards` are the active hazards; they are located
   * once per array, so pass the same array until they change.
   */
  planRoute(request: RouteRequest, hazards: readonly RoutingHazard[] = []): Route {
    const conditions = this.getConditions(request, hazards);
    const legs =
      request.mode === 'cool'
        ? this.findShadiestLegs(request, conditions)
        : this.findCheapestLegs(request, new CostModel(this.graph, request.mode, conditions));
    return describeRoute(this.graph, request.mode, legs, conditions);
  }

  getConditions(request: RouteRequest, hazards: readonly RoutingHazard[] = []): RideConditions {
    if (!this.hazardRisks.has(hazards)) {
      this.hazardRisks.set(hazards, computeHazardRisks(this.graph, hazards));
    }
    return {
      bike: BIKE_PROFILES[request.bikeType ?? 'city'],
      isAfterDusk: request.departAt ? isDarkAt(parseISO(request.departAt), request.origin) : false,
      hazardRisks: this.hazardRisks.get(hazards),
    };
  }

  /** Returns the path that minimises `model` from each waypoint of `request` to the next. */
  findCheapestLegs(request: RouteRequest, model: CostModel): Leg[] {
    const legs = this.searchLegs(request, model);
    if (legs) return legs;
    if (request.avoidUnpaved && this.searchLegs({ ...request, avoidUnpaved: false }, model)) {
      throw new RoutingError('NO_PAVED_ROUTE', 'Every route includes an unpaved segment');
    }
    throw new RoutingError('NO_ROUTE', 'No legal route connects the waypoints');
  }

  private searchLegs(request: RouteRequest, model: CostModel): Leg[] | undefined {
    const exclusions = new Exclusions(this.graph, request);
    const waypoints = snapWaypoints(this.graph, request, exclusions);
    const legs: Leg[] = [];
    for (let index = 1; index < waypoints.length; index++) {
      const query = { starts: waypoints[index - 1], goals: waypoints[index], model, exclusions };
      const leg = new LegSearch(this.graph, this.labels, query).findLeg();
      if (!leg) return undefined;
      legs.push(leg);
    }
    return legs;
  }

  private findShadiestLegs(request: RouteRequest, conditions: RideConditions): Leg[] {
    const findLegs = (mode: RouteMode, sunWeight?: number): Leg[] =>
      this.findCheapestLegs(request, new CostModel(this.graph, mode, conditions, sunWeight));
    const fastLegs = findLegs('fast');
    if (!this.graph.metadata.hasTreeCover) return fastLegs;

    const [fast, ...candidates] = [
      fastLegs,
      ...SUN_WEIGHTS.map((sunWeight) => findLegs('cool', sunWeight)),
    ].map((legs) => ({ legs, ...measureLegs(this.graph, legs) }));
    const maxDistanceM = Math.round(fast.lengthM) * MAX_COOL_DISTANCE_RATIO;
    return candidates
      .filter(({ lengthM }) => Math.round(lengthM) <= maxDistanceM)
      .reduce((best, each) => (each.shadedShare > best.shadedShare ? each : best), fast).legs;
  }
}
