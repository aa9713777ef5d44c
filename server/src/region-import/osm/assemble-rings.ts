import whichPolygon from 'which-polygon';

import { getPositions, type NodeCoordinates } from './osm-extract.ts';

/** Joins lists of node ids end to end, in any order and direction. Drops rings that stay open. */
export function joinRings(ways: number[][]): number[][] {
  const unusedWays = [...ways];
  const rings: number[][] = [];
  for (let ring = unusedWays.pop(); ring; ring = unusedWays.pop()) {
    const lastId = ring.at(-1);
    if (ring[0] === lastId) {
      rings.push(ring);
      continue;
    }
    const nextIndex = unusedWays.findLastIndex((way) => way[0] === lastId || way.at(-1) === lastId);
    if (nextIndex === -1) continue;
    const [next] = unusedWays.splice(nextIndex, 1);
    unusedWays.push(ring.concat((next[0] === lastId ? next : next.toReversed()).slice(1)));
  }
  return rings;
}

/** Returns each outer ring followed by the inner rings that lie in it. */
export function groupRings(
  coordinates: NodeCoordinates,
  outerRings: number[][],
  innerRings: number[][],
): number[][][] {
  if (outerRings.length === 1) return [[...outerRings, ...innerRings]];

  const polygons = outerRings.map((ring) => [ring]);
  const findPolygon = whichPolygon({
    type: 'FeatureCollection',
    features: polygons.map((rings) => ({
      type: 'Feature',
      properties: { rings },
      geometry: { type: 'Polygon', coordinates: [getPositions(coordinates, rings[0])] },
    })),
  });
  for (const ring of innerRings) findPolygon(getPositions(coordinates, ring)[0])?.rings.push(ring);
  return polygons;
}
