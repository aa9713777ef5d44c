import { partition } from 'es-toolkit';
import whichPolygon from 'which-polygon';

import { joinLines } from '../tiles/join-lines.ts';
import { getPositions, isClosedWay, type NodeCoordinates } from './osm-extract.ts';

/** Joins ways end to end, in any order and direction. Drops the rings that stay open. */
export function joinRings(ways: number[][]): number[][] {
  const isRing = (nodeIndexes: number[]): boolean => isClosedWay({ nodeIndexes });
  const [rings, parts] = partition(ways, isRing);
  return rings.concat(joinLines(parts).filter(isRing));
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
