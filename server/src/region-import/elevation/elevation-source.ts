import { extname } from 'node:path';

import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import { readInputFile } from '../read-input-file.ts';
import { sampleRaster, type Raster } from './raster.ts';
import { readGeoTiff } from './read-geotiff.ts';
import { readHgt, readHgtArchive } from './read-hgt.ts';

/** Returns the terrain's height in metres, or undefined where there is no data. */
export type ElevationSource = (point: LatLng) => number | undefined;

/** Where the files overlap, the first one with data is used. */
export async function readElevationFiles(paths: string[]): Promise<ElevationSource> {
  const rasters = (await Promise.all(paths.map((path) => readInputFile(path, readRasters)))).flat();
  return (point) => {
    for (const raster of rasters) {
      const elevationM = sampleRaster(raster, point);
      if (elevationM !== undefined) return elevationM;
    }
    return undefined;
  };
}

async function readRasters(path: string): Promise<Raster[]> {
  switch (extname(path).toLowerCase()) {
    case '.hgt':
      return [await readHgt(path)];
    case '.zip':
      return readHgtArchive(path);
    case '.tif':
    case '.tiff':
      return [await readGeoTiff(path)];
    default:
      throw new Error('an elevation file must be .hgt, .hgt.zip, .tif or .tiff');
  }
}
