import { attempt } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { computeBoundingBox, containsPoint } from '../geo/bounding-box.ts';
import { Router } from '../routing/router.ts';
import { randomNetwork, randomRequest } from '../testing/random-networks.ts';
import { parsePath, toGridPoint } from '../testing/street-networks.ts';
import { buildStreetGraph } from './build-street-graph.ts';
import { joinStreetGraphs, sliceStreetGraph } from './graph-slices.ts';

const toBoundingBox = (corners: string) => computeBoundingBox(parsePath(corners).map(toGridPoint));

const WEST = toBoundingBox('-100,-100 690,1100');
const EAST = toBoundingBox('510,-100 1100,1100');

const graphs = fc
  .sample(randomNetwork, { seed: 3, numRuns: 4, unbiased: true })
  .map(buildStreetGraph);
const requests = fc.sample(randomRequest, { seed: 3, numRuns: 40, unbiased: true });

describe('sliceStreetGraph', () => {
  it('gives the route of the whole graph wherever that route lies inside the slice', () => {
    const comparisons = graphs.flatMap((graph) => {
      const [whole, slice] = [new Router(graph), new Router(sliceStreetGraph(graph, WEST))];
      const liesInside = (request: (typeof requests)[number]) => {
        const [, route] = attempt(() => whole.planRoute(request));
        return route?.polyline.every((point) => containsPoint(WEST, point));
      };
      return (
        requests
          .filter(liesInside)
          // Cool's distance limit comes from the Fast route.
          .filter((request) => request.mode !== 'cool' || liesInside({ ...request, mode: 'fast' }))
          .map((request) => [slice.planRoute(request), whole.planRoute(request)])
      );
    });

    expect(comparisons.length).toBeGreaterThan(20);
    for (const [actual, expected] of comparisons) expect(actual).toEqual(expected);
  });

  it('omits the segments outside the bounding box', () => {
    const [, , east] = sliceStreetGraph(graphs[0], WEST).metadata.bbox;
    expect(east).toBeLessThan(toGridPoint([810, 0]).lng);
  });

  it('refuses a bounding box without streets', () => {
    expect(() => sliceStreetGraph(graphs[0], [0, 0, 1, 1])).toThrow('contains no segment');
  });
});

describe('joinStreetGraphs', () => {
  it('gives the routes of the whole graph across two overlapping slices', () => {
    for (const graph of graphs) {
      const slices = [sliceStreetGraph(graph, WEST), sliceStreetGraph(graph, EAST)];
      const [whole, joined] = [new Router(graph), new Router(joinStreetGraphs(slices))];
      for (const request of requests) {
        expect(attempt(() => joined.planRoute(request))).toEqual(
          attempt(() => whole.planRoute(request)),
        );
      }
    }
  });

  it('refuses slices of different graphs', () => {
    expect(() => joinStreetGraphs([graphs[0], graphs[1]])).toThrow('must have buildId');
  });
});
