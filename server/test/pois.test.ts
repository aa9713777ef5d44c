import { addMinutes } from 'date-fns';
import { uniq } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { containsPoint, type BoundingBox } from '../../core/geo/bounding-box.ts';
import { createGbfsFiles, readSampleStations } from '../dev/feeds/synthetic-rentals.ts';
import { setUpTestFeed } from './test-feed.ts';
import { setUpTestServer } from './test-server.ts';
import type { PoiDto } from '../src/pois/dto/poi.dto.ts';

const WORLD = '-180,-90,180,90';

const stations = await readSampleStations();
const feed = setUpTestFeed();
const server = setUpTestServer({
  hasSampleRegion: true,
  environment: () => ({ GBFS_FEED_URLS: `${feed.url}/gbfs.json,${feed.url}/failing-system.json` }),
});

const requestPois = (query: object) =>
  server.request.get('/v1/pois').query({ bbox: WORLD, ...query });

const listPois = async (query: object = {}): Promise<PoiDto[]> =>
  (await requestPois(query).expect(200)).body.items;

const listCategories = (pois: PoiDto[]) => uniq(pois.map(({ category }) => category)).sort();

beforeEach(() => {
  const files = createGbfsFiles(feed.url, stations);
  for (const [path, body] of Object.entries(files)) feed.serveJson(path, body);
});
afterEach(() => vi.useRealTimers());

describe('GET /v1/pois', () => {
  it('lists every category of the sample region to a guest', async () => {
    const expected = ['parking', 'rental', 'repair', 'toilet', 'transit'];
    expect(listCategories(await listPois())).toEqual(expected);
  });

  it.each([['toilet,transit'], [['toilet', 'transit']]])('filters by %j', async (categories) => {
    expect(listCategories(await listPois({ categories }))).toEqual(['toilet', 'transit']);
  });

  it('lists exactly the POIs inside the bbox', async () => {
    const bbox: BoundingBox = [24.94, 60.168, 24.948, 60.172];
    const allStands = await listPois({ categories: 'parking' });
    expect(await listPois({ categories: 'parking', bbox: bbox.join() })).toEqual(
      allStands.filter((poi) => containsPoint(bbox, poi)),
    );
  });

  it('adds the free bikes of one system although another fails', async () => {
    const [station] = await listPois({ categories: 'rental' });
    expect(station.extra.freeBikes).toEqual(expect.any(Number));
  });

  it('keeps the last counts and their time while the rental feed fails', async () => {
    const lastValue = await listPois({ categories: 'rental' });
    feed.refuseRequests('/station_status.json');
    vi.setSystemTime(addMinutes(Date.now(), 30));
    expect(await listPois({ categories: 'rental' })).toEqual(lastValue);
  });

  it.each([{ categories: 'cafe' }, { categories: '' }, { bbox: '25,60,24,61' }])(
    'refuses %j',
    async (query) => {
      expect((await requestPois(query)).status).toBe(400);
    },
  );
});
