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

/** A computation that pauses after each leg's search, when the router is free for another. */
type Pausable<Result> = Generator<void, Result>;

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
    return runToCompletion(this.startPlanning(request, hazards));
  }

  /** Like `planRoute`, for a caller that has other work to run between the searches. */
  *startPlanning(request: RouteRequest, hazards: readonly RoutingHazard[]): Pausable<Route> {
    const conditions = this.getConditions(request, hazards);
    const legs =
      request.mode === 'cool'
        ? yield* this.searchShadiestLegs(request, conditions)
        : yield* this.searchCheapestLegs(
            request,
            new CostModel(this.graph, request.mode, conditions),
          );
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
    return runToCompletion(this.searchCheapestLegs(request, model));
  }

  private *searchCheapestLegs(request: RouteRequest, model: CostModel): Pausable<Leg[]> {
    const legs = yield* this.searchLegs(request, model);
    if (legs) return legs;
    if (
      request.avoidUnpaved &&
      (yield* this.searchLegs({ ...request, avoidUnpaved: false }, model))
    ) {
      throw new RoutingError('NO_PAVED_ROUTE', 'Every route includes an unpaved segment');
    }
    throw new RoutingError('NO_ROUTE', 'No legal route connects the waypoints');
  }

  private *searchLegs(request: RouteRequest, model: CostModel): Pausable<Leg[] | undefined> {
    const exclusions = new Exclusions(this.graph, request);
    const waypoints = snapWaypoints(this.graph, request, exclusions);
    const legs: Leg[] = [];
    for (let index = 1; index < waypoints.length; index++) {
      const query = { starts: waypoints[index - 1], goals: waypoints[index], model, exclusions };
      const leg = new LegSearch(this.graph, this.labels, query).findLeg();
      if (!leg) return undefined;
      legs.push(leg);
      yield;
    }
    return legs;
  }

  private *searchShadiestLegs(request: RouteRequest, conditions: RideConditions): Pausable<Leg[]> {
    const searchMode = (mode: RouteMode, sunWeight?: number): Pausable<Leg[]> =>
      this.searchCheapestLegs(request, new CostModel(this.graph, mode, conditions, sunWeight));
    const fastLegs = yield* searchMode('fast');
    if (!this.graph.metadata.hasTreeCover) return fastLegs;

    const paths = [fastLegs];
    for (const sunWeight of SUN_WEIGHTS) paths.push(yield* searchMode('cool', sunWeight));
    const [fast, ...candidates] = paths.map((legs) => ({ legs, ...measureLegs(this.graph, legs) }));
    const maxDistanceM = Math.round(fast.lengthM) * MAX_COOL_DISTANCE_RATIO;
    return candidates
      .filter(({ lengthM }) => Math.round(lengthM) <= maxDistanceM)
      .reduce((best, each) => (each.shadedShare > best.shadedShare ? each : best), fast).legs;
  }
}

function runToCompletion<Result>(computation: Pausable<Result>): Result {
  let step = computation.next();
  while (!step.done) step = computation.next();
  return step.value;
}
