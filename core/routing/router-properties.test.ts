import { sum, sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { measurePolyline } from '../geo/polyline.ts';
import { buildStreetGraph } from '../graph/build-street-graph.ts';
import { getEndNode, getStreetName, isForward, toSegment } from '../graph/segments.ts';
import { DijkstraOracle } from '../testing/dijkstra-oracle.ts';
import { randomNetwork, randomPoint, randomRequest } from '../testing/random-networks.ts';
import { CostModel, SUN_WEIGHTS } from './costs/cost-model.ts';
import { Exclusions } from './costs/exclusions.ts';
import { Router } from './router.ts';
import { snapWaypoints } from './search/snap-waypoints.ts';

const SEED = 20260601;

const randomQuery = fc.record({
  request: randomRequest,
  hazardPoints: fc.array(randomPoint, { maxLength: 6 }),
  avoidedIndexes: fc.array(fc.nat(59), { maxLength: 3 }),
  sunWeight: fc.constantFrom(...SUN_WEIGHTS),
});

const cases = fc.sample(randomNetwork, { seed: SEED, numRuns: 12 }).flatMap((network, index) => {
  const graph = buildStreetGraph(network);
  const router = new Router(graph);
  const oracle = new DijkstraOracle(graph, network);
  const queries = fc.sample(randomQuery, { seed: SEED + index, numRuns: 20, unbiased: true });
  return queries.map(({ hazardPoints, avoidedIndexes, sunWeight, ...query }) => {
    const avoided = avoidedIndexes.map((segmentIndex) => network.segments[segmentIndex]);
    const avoidedStretches = avoided.map(({ points }) => ({ polyline: points }));
    const request = { ...query.request, avoidedStretches };
    const hazards = hazardPoints.map((point) => ({
      ...point,
      type: 'construction',
      confirms: 2,
      dismisses: 0,
    }));
    const conditions = router.getConditions(request, hazards);
    const model = new CostModel(graph, request.mode, conditions, sunWeight);
    const exclusions = new Exclusions(graph, request);
    const waypoints = snapWaypoints(graph, request, exclusions);
    const oracleCost = sum(
      waypoints
        .slice(1)
        .map((goals, leg) => oracle.findLowestCost(waypoints[leg], goals, model, exclusions)),
    );
    return { network, graph, router, oracle, request, hazards, avoided, model, oracleCost };
  });
});

const routedCases = cases
  .filter(({ oracleCost }) => oracleCost < Infinity)
  .map((each) => {
    const legs = each.router.findCheapestLegs(each.request, each.model);
    const passes = legs
      .flatMap(({ traversals }) => traversals)
      .map((traversal) => {
        const name = getStreetName(each.graph, toSegment(traversal.directedSegment));
        return { ...traversal, segment: each.network.segments[Number(name)] };
      });
    return { ...each, legs, passes, route: each.router.planRoute(each.request, each.hazards) };
  });

describe('Router on random networks', () => {
  it('finds the cost that Dijkstra finds', () => {
    expect(routedCases.length).toBeGreaterThan(cases.length / 2);
    for (const { legs, oracleCost } of routedCases) {
      expect(sumBy(legs, ({ cost }) => cost)).toBeCloseTo(oracleCost, 6);
    }
  });

  it('refuses the requests for which Dijkstra finds no path', () => {
    const unroutedCases = cases.filter(({ oracleCost }) => oracleCost === Infinity);
    expect(unroutedCases).not.toHaveLength(0);
    for (const { router, request } of unroutedCases) {
      expect(() => router.planRoute(request)).toThrow(/No legal route|unpaved/);
    }
  });

  it('starts each segment of a leg where the previous one ends', () => {
    for (const { graph, legs } of routedCases) {
      for (const { traversals } of legs) {
        const path = traversals.map(({ directedSegment }) => directedSegment);
        expect(path.slice(1).map((each) => graph.directedStartNodes[each])).toEqual(
          path.slice(0, -1).map((each) => getEndNode(graph, each)),
        );
      }
    }
  });

  it('obeys every turn restriction', () => {
    for (const { oracle, legs } of routedCases) {
      for (const { traversals } of legs) {
        const path = traversals.map(({ directedSegment }) => directedSegment);
        const prefixes = path.map((_, end) => path.slice(0, end + 1));
        expect(prefixes.filter((prefix) => oracle.endsWithForbiddenPath(prefix))).toEqual([]);
      }
    }
  });

  it('uses no closed, excluded or avoided segment', () => {
    for (const { request, passes, avoided } of routedCases) {
      const forbiddenPasses = passes.filter(
        ({ segment, directedSegment, startFraction, endFraction }) =>
          !(isForward(directedSegment) ? segment.forward : segment.backward) ||
          (request.avoidUnpaved && segment.surface === 'unpaved') ||
          (request.bikeType === 'cargo' && segment.wayKind === 'steps') ||
          (avoided.includes(segment) && endFraction - startFraction === 1),
      );
      expect(forbiddenPasses).toEqual([]);
    }
  });

  it('divides the distance among the risk bands', () => {
    for (const { route } of routedCases) expect(sum(route.riskBandsM)).toBe(route.distanceM);
  });

  it('divides the distance and the duration among the steps', () => {
    for (const { route } of routedCases) {
      expect(sumBy(route.steps, ({ distM }) => distM)).toBe(route.distanceM);
      expect(sumBy(route.steps, ({ durationS }) => durationS)).toBe(route.durationS);
    }
  });

  it('covers the route with stretches that leave no gap', () => {
    for (const { route } of routedCases) {
      expect([...route.stretches.map(({ startM }) => startM), route.distanceM]).toEqual([
        0,
        ...route.stretches.map(({ endM }) => endM),
      ]);
    }
  });

  it('draws a polyline that is as long as the distance', () => {
    for (const { route } of routedCases) {
      expect(Math.abs(measurePolyline(route.polyline).lengthM - route.distanceM)).toBeLessThan(1);
    }
  });

  describe('Cool', () => {
    const pairs = routedCases
      .filter(({ request }) => request.mode === 'cool')
      .map(({ router, request, route }) => ({
        cool: route,
        fast: router.planRoute({ ...request, mode: 'fast' }),
      }));

    it('is at most 25% longer than Fast', () => {
      for (const { cool, fast } of pairs) {
        expect(cool.distanceM).toBeLessThanOrEqual(1.25 * fast.distanceM);
      }
    });

    it('has at least the shade of Fast', () => {
      for (const { cool, fast } of pairs) {
        expect(cool.shadePct).toBeGreaterThanOrEqual(fast.shadePct ?? NaN);
      }
    });
  });
});
