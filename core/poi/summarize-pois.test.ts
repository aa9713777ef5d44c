import { range, sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import type { Poi } from './poi.ts';
import { summarizePois } from './summarize-pois.ts';

/** Bike stands in rows of 160. */
const createStands = (count: number, spacingDegrees = 0.002): Poi[] =>
  range(count).map((index) => ({
    id: `n${index}`,
    category: 'parking',
    lat: 52.35 + Math.floor(index / 160) * spacingDegrees,
    lng: 13.2 + (index % 160) * spacingDegrees,
    name: '',
    extra: {},
  }));

describe('summarizePois', () => {
  it('lists up to 500 POIs one by one', () => {
    const pois = createStands(500);
    expect(summarizePois(pois)).toEqual({ items: pois, clusters: [] });
  });

  it('bounds the entries for 25,000 POIs', () => {
    const { items, clusters } = summarizePois(createStands(25_000));
    expect(items.length + clusters.length).toBeLessThanOrEqual(33 * 33);
  });

  it('counts each POI exactly once', () => {
    const { items, clusters } = summarizePois(createStands(25_000));
    expect(items.length + sumBy(clusters, ({ count }) => count)).toBe(25_000);
  });

  it('keeps an isolated POI as an item', () => {
    const [first, ...others] = createStands(600, 1e-6);
    const isolatedPoi = { ...first, lat: 53 };
    expect(summarizePois([isolatedPoi, ...others]).items).toEqual([isolatedPoi]);
  });

  it('joins POIs that share one position', () => {
    expect(summarizePois(createStands(600, 0)).clusters).toMatchObject([{ count: 600 }]);
  });
});
