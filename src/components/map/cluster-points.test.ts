import { range, sumBy } from 'es-toolkit';

import { clusterPoints } from './cluster-points.ts';

const CENTER = { lat: 52.5, lng: 13.4 };
/** About 20 m from the centre. */
const NEIGHBOUR = { lat: 52.50018, lng: 13.4 };

const createViewport = (zoom: number) => ({ bbox: [13, 52, 14, 53], center: CENTER, zoom });

const CITY_POINTS = range(25_000).map((index) => ({
  lat: 52.35 + Math.floor(index / 160) * 0.002,
  lng: 13.2 + (index % 160) * 0.003,
}));

describe('clusterPoints', () => {
  it('joins points that lie close together on screen', () => {
    expect(clusterPoints([CENTER, NEIGHBOUR], createViewport(14))).toMatchObject([{ count: 2 }]);
  });

  it('separates them at street zoom', () => {
    expect(clusterPoints([CENTER, NEIGHBOUR], createViewport(18))).toHaveLength(2);
  });

  it("adds the counts of the server's clusters", () => {
    const points = [CENTER, { ...NEIGHBOUR, count: 40 }];
    expect(clusterPoints(points, createViewport(14))).toMatchObject([{ count: 41 }]);
  });

  it('leaves out a point outside the viewport', () => {
    expect(clusterPoints([{ lat: 48, lng: 11 }], createViewport(14))).toEqual([]);
  });

  it('shows all of 25,000 points in at most 150 markers', () => {
    const clusters = clusterPoints(CITY_POINTS, createViewport(11));

    expect(clusters.length).toBeLessThanOrEqual(150);
    expect(sumBy(clusters, ({ count }) => count)).toBe(25_000);
  });
});
