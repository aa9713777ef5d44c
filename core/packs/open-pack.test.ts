import fc from 'fast-check';
import { strFromU8, strToU8 } from 'fflate';
import { PMTiles } from 'pmtiles';
import { describe, expect, it } from 'vitest';

import { FormatError } from '../binary/container.ts';
import { searchPlaces } from '../search/search-places.ts';
import { createTestPack } from '../testing/test-packs.ts';
import { formatTileKey, listTileCoordinates } from '../tiles/tile-coordinates.ts';
import { openPack } from './open-pack.ts';

const { bbox, bytes } = createTestPack(0, 5000);

const openBytes = (pack: Uint8Array) =>
  openPack({
    sizeBytes: pack.length,
    readBytes: async (offset, length) => pack.slice(offset, offset + length),
  });

async function readAllSections(pack: Uint8Array) {
  const reader = await openBytes(pack);
  return Promise.all(Object.values(reader).map((readSection) => readSection()));
}

const replaceText = (text: string, replacement: string) =>
  strToU8(strFromU8(bytes, true).replace(text, replacement), true);

describe('a pack', () => {
  const archive = new PMTiles({
    getKey: () => 'pack',
    getBytes: async (offset, length) => ({ data: bytes.slice(offset, offset + length).buffer }),
  });

  it('gives a PMTiles reader each of its tiles', async () => {
    const tiles = listTileCoordinates(bbox, 14);

    const responses = await Promise.all(tiles.map(({ z, x, y }) => archive.getZxy(z, x, y)));

    expect(responses.map((response) => strFromU8(new Uint8Array(response.data)))).toEqual(
      tiles.map(formatTileKey),
    );
  });

  it('gives a PMTiles reader its bounds', async () => {
    const { minLon, minLat, maxLon, maxLat } = await archive.getHeader();

    expect([minLon, minLat, maxLon, maxLat]).toEqual(bbox.map((each) => expect.closeTo(each, 6)));
  });

  it('holds the places of its area', async () => {
    const index = await (await openBytes(bytes)).readPlaceIndex();

    expect(searchPlaces([index], 'gate')).toMatchObject([{ name: 'West Gate' }]);
  });
});

describe('openPack', () => {
  const position = fc.nat(bytes.length - 1);

  it.each([
    [2, 'NEWER_VERSION'],
    [0, 'OLDER_VERSION'],
  ])('refuses format version %i as %s', async (version, code) => {
    const pack = replaceText('"formatVersion":1', `"formatVersion":${version}`);

    await expect(openBytes(pack)).rejects.toMatchObject({ code });
  });

  it('refuses a glyph range that is a path', async () => {
    await expect(openBytes(replaceText('0-255', '../ab'))).rejects.toThrow(FormatError);
  });

  it('refuses random bytes', () =>
    fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 400, size: 'max' }), async (pack) => {
        await expect(openBytes(pack)).rejects.toThrow(FormatError);
      }),
      { seed: 1 },
    ));

  it('refuses a pack that is cut off anywhere', () =>
    fc.assert(
      fc.asyncProperty(position, async (length) => {
        await expect(openBytes(bytes.slice(0, length))).rejects.toThrow(FormatError);
      }),
      { seed: 1 },
    ));

  it('fails only with FormatError when any byte is changed', () =>
    fc.assert(
      fc.asyncProperty(position, fc.nat(255), (index, value) =>
        readAllSections(bytes.with(index, value)).then(
          () => true,
          (error) => error instanceof FormatError,
        ),
      ),
      { seed: 1, numRuns: 1000 },
    ));
});
