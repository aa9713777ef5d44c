import { zipSync } from 'fflate';
import { writeArrayBuffer } from 'geotiff';
import { describe, expect, it } from 'vitest';

import { writeTemporaryFile } from '../../../test/temporary-files.ts';
import { readElevationFiles } from './elevation-source.ts';

const HGT_SIZE = 1201;
const HGT_STEP = 1 / 1200;

/** A tile at sea level whose north-western row starts with `heightsM`. */
function createHgt(...heightsM: number[]) {
  const bytes = Buffer.alloc(HGT_SIZE * HGT_SIZE * 2);
  heightsM.forEach((heightM, index) => bytes.writeInt16BE(heightM, index * 2));
  return bytes;
}

/** Two by two pixels of one degree, whose north-west corner is at 50° N, 8° E. */
function createGeoTiff(metadata: object = {}) {
  return new Uint8Array(
    writeArrayBuffer(new Uint8Array([10, 20, 30, 40]), {
      width: 2,
      height: 2,
      ModelPixelScale: [1, 1, 0],
      ModelTiepoint: [0, 0, 0, 8, 50, 0],
      GTModelTypeGeoKey: 2,
      GeographicTypeGeoKey: 4326,
      ...metadata,
    }),
  );
}

async function readElevation(name: string, content: string | Uint8Array) {
  return readElevationFiles([await writeTemporaryFile(name, content)]);
}

describe('an .hgt tile', () => {
  it('is interpolated between its samples', async () => {
    const getElevationM = await readElevation('N52E013.hgt', createHgt(300, 400));
    expect(getElevationM({ lat: 53, lng: 13 + HGT_STEP / 4 })).toBeCloseTo(325);
  });

  it('ignores a void beside a sample', async () => {
    const getElevationM = await readElevation('N52E013.hgt', createHgt(300, -32768));
    expect(getElevationM({ lat: 53, lng: 13 + HGT_STEP / 2 })).toBeCloseTo(300);
  });

  it('has no data outside its degree', async () => {
    const getElevationM = await readElevation('N52E013.hgt', createHgt());
    expect(getElevationM({ lat: 49.4, lng: 8.7 })).toBeUndefined();
  });

  it('is placed in the south and west by its name', async () => {
    const getElevationM = await readElevation('s34w071.hgt', createHgt(500));
    expect(getElevationM({ lat: -33, lng: -71 })).toBe(500);
  });

  it('is read from a zip archive', async () => {
    const archive = zipSync({ 'tiles/N52E013.hgt': createHgt(300) }, { level: 0 });
    const getElevationM = await readElevation('download.hgt.zip', archive);
    expect(getElevationM({ lat: 53, lng: 13 })).toBe(300);
  });
});

describe('a GeoTIFF', () => {
  it('has its values at the pixel centres', async () => {
    const getElevationM = await readElevation('area.tif', createGeoTiff());
    expect(getElevationM({ lat: 48.5, lng: 8.5 })).toBe(30);
  });

  it('has its values at the pixel corners when it declares PixelIsPoint', async () => {
    const getElevationM = await readElevation(
      'point.tif',
      createGeoTiff({ GTRasterTypeGeoKey: 2 }),
    );
    expect(getElevationM({ lat: 49, lng: 8 })).toBe(30);
  });

  it('has no data at its no-data value', async () => {
    const getElevationM = await readElevation('void.tif', createGeoTiff({ GDAL_NODATA: '30' }));
    expect(getElevationM({ lat: 48.5, lng: 8.5 })).toBeUndefined();
  });
});

describe('readElevationFiles', () => {
  it('uses a later file where the first has no data', async () => {
    const getElevationM = await readElevationFiles([
      await writeTemporaryFile('area.tif', createGeoTiff()),
      await writeTemporaryFile('N52E013.hgt', createHgt(300)),
    ]);
    expect(getElevationM({ lat: 53, lng: 13 })).toBe(300);
  });

  it.each([
    ['N52E013.hgt', 'the tile is truncated', createHgt().subarray(0, 1000)],
    ['berlin.hgt', "does not give the tile's corner", ''],
    ['empty.zip', 'the archive holds no .hgt file', zipSync({})],
    ['text.tif', 'truncated or not a GeoTIFF', 'not an image'],
    ['utm.tif', 'not in latitude and longitude', createGeoTiff({ GTModelTypeGeoKey: 1 })],
    ['heights.xyz', 'must be .hgt, .hgt.zip, .tif or .tiff', ''],
  ])('refuses %s: %s', async (name, reason, content) => {
    await expect(readElevation(name, content)).rejects.toThrow(reason);
  });
});
