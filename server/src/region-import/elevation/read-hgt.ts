import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';

import { unzipSync } from 'fflate';

import type { Raster } from './raster.ts';

const SAMPLES_PER_SIDE = [1201, 3601];

export async function readHgt(path: string): Promise<Raster> {
  return parseHgt(basename(path), await readFile(path));
}

export async function readHgtArchive(path: string): Promise<Raster[]> {
  const entries = Object.entries(
    // macOS adds a hidden metadata file with the same extension for every entry.
    unzipSync(await readFile(path), {
      filter: ({ name }) => /^[^.].*\.hgt$/i.test(basename(name)),
    }),
  );
  if (entries.length === 0) throw new Error('the archive holds no .hgt file');
  return entries.map(([name, bytes]) => parseHgt(basename(name), bytes));
}

function parseHgt(fileName: string, bytes: Uint8Array): Raster {
  const corner = /([NS])(\d{2})([EW])(\d{3})/.exec(fileName.toUpperCase());
  if (!corner) {
    throw new Error(`the name ${fileName} does not give the tile's corner, as N52E013.hgt does`);
  }
  const size = SAMPLES_PER_SIDE.find((count) => count * count * 2 === bytes.length);
  if (!size) {
    throw new Error(
      `the tile is truncated or not in the .hgt format: ${bytes.length} bytes are neither 1201 × 1201 nor 3601 × 3601 samples`,
    );
  }

  const [, northSouth, lat, eastWest, lng] = corner;
  const south = Number(lat) * (northSouth === 'N' ? 1 : -1);
  const west = Number(lng) * (eastWest === 'E' ? 1 : -1);
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    origin: { lat: south + 1, lng: west },
    lngStep: 1 / (size - 1),
    latStep: -1 / (size - 1),
    columnCount: size,
    rowCount: size,
    values: new Int16Array(size * size).map((_, index) => view.getInt16(index * 2)),
  };
}
