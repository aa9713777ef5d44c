import { mapValues, sumBy } from 'es-toolkit';
import { strToU8 } from 'fflate';
import { PbfWriter } from 'pbf';
import { zxyToTileId } from 'pmtiles';

import type { BoundingBox } from '../geo/bounding-box.ts';
import { encodeStreetGraph } from '../graph/graph-format.ts';
import type { StreetGraph } from '../graph/street-graph.ts';
import type { Poi } from '../poi/poi.ts';
import { encodePlaceIndex } from '../search/place-index-format.ts';
import type { PlaceIndex } from '../search/place-index.ts';
import type { TileCoordinates } from '../tiles/tile-coordinates.ts';
import {
  encodePois,
  PACK_FORMAT_VERSION,
  type PackManifest,
  type PackSection,
} from './pack-format.ts';
import { encodePmtilesHeader, PMTILES_HEADER_BYTES } from './pmtiles-header.ts';

interface PackContent {
  /** Gives every import's pack its own checksum, even where the area has not changed. */
  importId: string;
  bbox: BoundingBox;
  /** `data` is a gzipped Mapbox Vector Tile. */
  tiles: (TileCoordinates & { data: Uint8Array })[];
  /** By code point range. */
  glyphs: Record<string, Uint8Array>;
  graph: StreetGraph;
  placeIndex: PlaceIndex;
  pois: Poi[];
}

interface ArchiveTile {
  id: number;
  data: Uint8Array;
}

const ATTRIBUTION = '© OpenStreetMap contributors (ODbL 1.0); Noto Sans (SIL OFL 1.1)';

export function encodePack(content: PackContent): Uint8Array {
  const { importId, bbox } = content;
  const parts: { offset: number; bytes: Uint8Array }[] = [];
  let sizeBytes = PMTILES_HEADER_BYTES;
  function appendSection(bytes: Uint8Array): PackSection {
    const offset = sizeBytes;
    parts.push({ offset, bytes });
    sizeBytes += bytes.length;
    return { offset, length: bytes.length };
  }

  const tiles = content.tiles
    .map(({ z, x, y, data }) => ({ id: zxyToTileId(z, x, y), data }))
    .sort((a, b) => a.id - b.id);
  const directory = appendSection(encodeDirectory(tiles));
  const tileData = { offset: sizeBytes, length: sumBy(tiles, ({ data }) => data.length) };
  for (const { data } of tiles) appendSection(data);

  const manifest: PackManifest = {
    formatVersion: PACK_FORMAT_VERSION,
    graph: appendSection(encodeStreetGraph(content.graph)),
    places: appendSection(encodePlaceIndex(content.placeIndex)),
    pois: appendSection(encodePois(content.pois)),
    glyphs: mapValues(content.glyphs, appendSection),
  };
  const metadata = appendSection(
    strToU8(JSON.stringify({ ...manifest, importId, attribution: ATTRIBUTION })),
  );

  const pack = new Uint8Array(sizeBytes);
  pack.set(encodePmtilesHeader({ directory, metadata, tileData, tileCount: tiles.length, bbox }));
  for (const { offset, bytes } of parts) pack.set(bytes, offset);
  return pack;
}

/** The few hundred tiles of a pack fit the 16 KB that PMTiles allows its root directory. */
function encodeDirectory(tiles: ArchiveTile[]): Uint8Array {
  const idDeltas = tiles.map(({ id }, index) => id - (tiles[index - 1]?.id ?? 0));
  const runLengths = tiles.map(() => 1);
  const lengths = tiles.map(({ data }) => data.length);
  // An offset is stored plus 1, and 0 means directly after the previous tile.
  const offsets = tiles.map((_, index) => (index === 0 ? 1 : 0));

  const writer = new PbfWriter();
  for (const value of [tiles.length, ...idDeltas, ...runLengths, ...lengths, ...offsets]) {
    writer.writeVarint(value);
  }
  return writer.finish();
}
