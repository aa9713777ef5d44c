import { gzipSync, strToU8 } from 'fflate';

import { computeBoundingBox, containsPoint, type BoundingBox } from '../geo/bounding-box.ts';
import { sliceStreetGraph } from '../graph/graph-slices.ts';
import { encodePack } from '../packs/encode-pack.ts';
import type { Poi } from '../poi/poi.ts';
import { formatTileKey, listTileCoordinates, MAX_TILE_ZOOM } from '../tiles/tile-coordinates.ts';
import { createStreet, indexPlaces } from './place-records.ts';
import { createTestGraph, toGridPoint } from './street-networks.ts';

/** A town 8 km long, with a busy road and a calm lane that meet every kilometre. */
export const townGraph = createTestGraph(
  [0, 1000, 2000, 3000, 4000, 5000, 6000, 7000].flatMap((west) => {
    const east = west + 1000;
    return [
      { path: `${west},0 ${east},0`, name: 'Main Road', risk: 0.8, treeCover: 0 },
      { path: `${west},0 ${west + 500},200 ${east},0`, name: 'Garden Lane', treeCover: 1 },
    ];
  }),
);

const townStreets = [createStreet('West Gate', 500), createStreet('East Gate', 7500)];
const townPois: Poi[] = [
  { id: 'n1', category: 'water', name: 'Fountain', extra: {}, ...toGridPoint([4000, 50]) },
];

/** Returns the pack of the town between two positions. Each tile holds its own key as text. */
export function createTestPack(
  westM: number,
  eastM: number,
): { bbox: BoundingBox; bytes: Uint8Array } {
  const bbox = computeBoundingBox([toGridPoint([westM, -500]), toGridPoint([eastM, 500])]);
  const bytes = encodePack({
    importId: 'import-1',
    bbox,
    tiles: listTileCoordinates(bbox, MAX_TILE_ZOOM).map((coordinates) => ({
      ...coordinates,
      data: gzipSync(strToU8(formatTileKey(coordinates)), { mtime: 0 }),
    })),
    glyphs: { '0-255': strToU8('glyphs') },
    graph: sliceStreetGraph(townGraph, bbox),
    placeIndex: indexPlaces(...townStreets.filter((street) => containsPoint(bbox, street))),
    pois: townPois.filter((poi) => containsPoint(bbox, poi)),
  });
  return { bbox, bytes };
}
