import { hash } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import { openPack } from '../../../core/packs/open-pack.ts';
import { Router } from '../../../core/routing/router.ts';
import { setUpTestServer } from '../../test/test-server.ts';
import type { PackDto } from './dto/pack.dto.ts';
import { PacksRepository } from './packs.repository.ts';

const server = setUpTestServer({ hasSampleRegion: true });

const requestPack = ({ id, md5 }: Pick<PackDto, 'id' | 'md5'>) =>
  server.request.get(`/v1/packs/${id}/versions/${md5}`);

describe('the pack of the sample region', () => {
  let pack: PackDto;
  let bytes: Buffer;

  const openDownload = () =>
    openPack({
      sizeBytes: bytes.length,
      readBytes: async (offset, length) => bytes.subarray(offset, offset + length),
    });

  beforeAll(async () => {
    [pack] = (await server.request.get('/v1/packs')).body.items;
    bytes = (await requestPack(pack).responseType('blob')).body;
  });

  it('is named after the city', () => {
    expect(pack.name).toBe(pack.regionName);
  });

  it('has the listed size and checksum', () => {
    expect(pack).toMatchObject({ sizeBytes: bytes.length, md5: hash('md5', bytes) });
  });

  it('holds the glyphs of its labels', async () => {
    const glyphs = await (await openDownload()).readGlyphs();

    expect(glyphs.find(({ range }) => range === '0-255')?.bytes.length).toBeGreaterThan(0);
  });

  it.each(['safe', 'fast', 'flat'] as const)(
    'gives the route of the server in %s',
    async (mode) => {
      const request = {
        origin: { lat: 60.1655, lng: 24.938 },
        destination: { lat: 60.176, lng: 24.951 },
        mode,
        avoidUnpaved: false,
      };
      const { id, ...serverRoute } = (await server.request.post('/v1/routes').send(request)).body;

      const route = new Router(await (await openDownload()).readGraph()).planRoute(request);

      expect(JSON.parse(JSON.stringify(route))).toMatchObject(serverRoute);
    },
  );
});

describe('GET /v1/packs/{id}/versions/{md5}', () => {
  const bytes = Buffer.alloc(1_500_000, 'a pattern of 23 bytes. ');
  const pack = { id: 'large', md5: hash('md5', bytes) };

  beforeAll(() =>
    server.app.get(PacksRepository).insertPack('helsinki', {
      id: pack.id,
      name: 'Large',
      districts: [],
      bbox: [0, 0, 1, 1],
      bytes,
    }),
  );

  it.each([
    ['0-9', 0, 10],
    ['500000-1100000', 500_000, 1_100_001],
    ['1400000-9999999', 1_400_000, 1_500_000],
  ])('sends the range %s', async (range, start, end) => {
    const response = await requestPack(pack).set('Range', `bytes=${range}`).responseType('blob');

    expect(response.status).toBe(206);
    expect(response.body.equals(bytes.subarray(start, end))).toBe(true);
  });

  it('does not compress a range', async () => {
    const response = await requestPack(pack).set({
      Range: 'bytes=0-9999',
      'Accept-Encoding': 'gzip',
    });

    expect(response.headers).not.toHaveProperty('content-encoding');
  });

  it.each(['bytes=1500000-', 'bytes=9-1', 'everything'])('refuses the range %j', async (range) => {
    const response = await requestPack(pack).set('Range', range);

    expect(response.body).toMatchObject({ statusCode: 416, code: 'RANGE_NOT_SATISFIABLE' });
  });

  it('answers 404 for a version that was replaced', async () => {
    const response = await requestPack({ ...pack, md5: hash('md5', 'earlier') });

    expect(response.body).toMatchObject({ statusCode: 404, code: 'PACK_NOT_FOUND' });
  });
});
