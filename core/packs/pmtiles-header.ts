import { strToU8 } from 'fflate';
import { Compression, TileType } from 'pmtiles';

import { getCenter, type BoundingBox } from '../geo/bounding-box.ts';
import { toPosition } from '../geo/lat-lng.ts';
import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../tiles/tile-coordinates.ts';
import type { PackSection } from './pack-format.ts';

export const PMTILES_HEADER_BYTES = 127;
/** The last byte is the version of the specification. */
export const PMTILES_SIGNATURE = 'PMTiles\x03';

/** The byte offset of each group of fields. */
const OFFSETS = { sections: 8, tileCounts: 72, flags: 96, bbox: 102, centerZoom: 118, center: 119 };
const IS_CLUSTERED = 1;
const COORDINATE_SCALE = 1e7;

interface ArchiveLayout {
  directory: PackSection;
  metadata: PackSection;
  tileData: PackSection;
  tileCount: number;
  bbox: BoundingBox;
}

/** The pmtiles library reads archives but does not write them. */
export function encodePmtilesHeader(layout: ArchiveLayout): Uint8Array {
  const { directory, metadata, tileData, tileCount, bbox } = layout;
  const bytes = new Uint8Array(PMTILES_HEADER_BYTES);
  const view = new DataView(bytes.buffer);
  // A pack is far below 4 GB, so the upper half of each 64-bit field stays zero.
  const writeIntegers = (offset: number, values: number[]): void =>
    values.forEach((value, index) => view.setUint32(offset + 8 * index, value, true));
  const writeDegrees = (offset: number, values: number[]): void =>
    values.forEach((value, index) =>
      view.setInt32(offset + 4 * index, Math.round(value * COORDINATE_SCALE), true),
    );

  const leafDirectories = { offset: tileData.offset, length: 0 };
  const sections = [directory, metadata, leafDirectories, tileData];
  bytes.set(strToU8(PMTILES_SIGNATURE));
  writeIntegers(
    OFFSETS.sections,
    sections.flatMap(({ offset, length }) => [offset, length]),
  );
  writeIntegers(OFFSETS.tileCounts, [tileCount, tileCount, tileCount]);
  bytes.set(
    [IS_CLUSTERED, Compression.None, Compression.Gzip, TileType.Mvt, MIN_TILE_ZOOM, MAX_TILE_ZOOM],
    OFFSETS.flags,
  );
  writeDegrees(OFFSETS.bbox, bbox);
  bytes[OFFSETS.centerZoom] = MAX_TILE_ZOOM;
  writeDegrees(OFFSETS.center, toPosition(getCenter(bbox)));
  return bytes;
}
