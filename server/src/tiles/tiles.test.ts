import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../test/test-server.ts';
import { listGlyphRanges } from './glyphs.ts';

const server = setUpTestServer({ hasSampleRegion: true });

describe('GET /v1/tiles/{z}/{x}/{y}', () => {
  it('sends a guest a vector tile with the layers of a city', async () => {
    const response = await server.request.get('/v1/tiles/14/9327/4742').responseType('blob');

    expect(Object.keys(new VectorTile(new PbfReader(response.body)).layers)).toEqual(
      expect.arrayContaining(['building', 'park', 'street', 'water']),
    );
  });

  it('answers 204 for an empty tile', async () => {
    expect((await server.request.get('/v1/tiles/14/0/0')).status).toBe(204);
  });

  it.each(['99/0/0', '14/-1/0', '14/1e12/0', '14/a/0'])('refuses the tile %s', async (path) => {
    expect((await server.request.get(`/v1/tiles/${path}`)).status).toBe(400);
  });
});

describe('GET /v1/glyphs/{font}/{range}', () => {
  it('sends the Latin glyphs', async () => {
    const response = await server.request.get('/v1/glyphs/noto-sans/0-255').responseType('blob');

    expect(response.body.length).toBeGreaterThan(10_000);
  });

  it('sends no bytes for a range that the font lacks', async () => {
    const response = await server.request
      .get('/v1/glyphs/noto-sans/19968-20223')
      .responseType('blob');

    expect(response).toMatchObject({ status: 200, body: Buffer.alloc(0) });
  });

  it('refuses a range that is a path', async () => {
    expect((await server.request.get('/v1/glyphs/noto-sans/..%2F0-255')).status).toBe(400);
  });
});

describe('listGlyphRanges', () => {
  it('lists the range of each script in a text', () => {
    expect(listGlyphRanges('Allee Тверская')).toEqual(['0-255', '1024-1279']);
  });

  it('includes the range of a capital letter', () => {
    expect(listGlyphRanges('ÿ')).toEqual(['0-255', '256-511']);
  });
});
