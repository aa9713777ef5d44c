import { readFile } from 'node:fs/promises';

import { fromArrayBuffer } from 'geotiff';

import type { Raster } from './raster.ts';

const GEOGRAPHIC_MODEL_TYPE = 2;
const PIXEL_IS_POINT = 2;
const MAX_PIXEL_COUNT = 200_000_000;

function rejectCorruptFile(cause: unknown): never {
  throw new Error(`the file is truncated or not a GeoTIFF (${String(cause)})`, { cause });
}

export async function readGeoTiff(path: string): Promise<Raster> {
  const { buffer } = new Uint8Array(await readFile(path));
  const image = await fromArrayBuffer(buffer)
    .then((file) => file.getImage())
    .catch(rejectCorruptFile);

  const geoKeys = image.getGeoKeys();
  if (geoKeys?.GTModelTypeGeoKey !== GEOGRAPHIC_MODEL_TYPE) {
    throw new Error(
      'the raster is not in latitude and longitude; convert it with gdalwarp -t_srs EPSG:4326',
    );
  }
  const [columnCount, rowCount] = [image.getWidth(), image.getHeight()];
  if (columnCount * rowCount > MAX_PIXEL_COUNT) {
    throw new Error(
      `${columnCount} × ${rowCount} pixels exceed the limit of ${MAX_PIXEL_COUNT}; crop the raster to the region`,
    );
  }

  const [lng, lat] = image.getOrigin();
  const [lngStep, latStep] = image.getResolution();
  const centerOffset = geoKeys.GTRasterTypeGeoKey === PIXEL_IS_POINT ? 0 : 0.5;
  return {
    origin: { lat: lat + latStep * centerOffset, lng: lng + lngStep * centerOffset },
    lngStep,
    latStep,
    columnCount,
    rowCount,
    values: await image.readRasters({ samples: [0], interleave: true }).catch(rejectCorruptFile),
    noDataValue: image.getGDALNoData() ?? undefined,
  };
}
