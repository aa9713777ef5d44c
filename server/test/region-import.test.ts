import { readFile } from 'node:fs/promises';

import { Logger } from '@nestjs/common';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { SAMPLE_REGION } from '../dev/sample-region/import-sample-region.ts';
import type { RegionSources } from '../src/region-import/build-region-data.ts';
import { importRegion } from '../src/region-import/import-region.ts';
import { RegionsRepository } from '../src/regions/regions.repository.ts';
import { RegionsService } from '../src/regions/regions.service.ts';
import { writeTemporaryFile } from './temporary-files.ts';
import { setUpTestServer } from './test-server.ts';

const server = setUpTestServer({ hasSampleRegion: true });

const sampleBytes = await readFile(SAMPLE_REGION.osmPath);

async function fetchRegions() {
  return (await server.request.get('/v1/regions').expect(200)).body.items;
}

async function planRoute() {
  const origin = { lat: 60.1655, lng: 24.9385 };
  const destination = { lat: 60.1745, lng: 24.9505 };
  const request = { origin, destination, mode: 'safe', avoidUnpaved: false };
  return (await server.request.post('/v1/routes').send(request).expect(200)).body;
}

function importSample(overrides: Partial<RegionSources>) {
  return importRegion(server.database, { ...SAMPLE_REGION, ...overrides });
}

describe('an imported region', () => {
  it('is listed to a guest with its country, time zone and data sources', async () => {
    expect(await fetchRegions()).toMatchObject([
      {
        id: 'helsinki',
        name: 'Helsinki',
        countryCode: 'FI',
        drivingSide: 'right',
        timeZone: 'Europe/Helsinki',
        hasElevation: true,
        hasTreeCover: true,
        hasCrashData: false,
      },
    ]);
  });

  it('is found only for points that all lie inside it', () => {
    const regions = server.app.get(RegionsService);
    const [{ center }] = regions.listRegions();

    expect(regions.findRegionAt(center)?.id).toBe('helsinki');
    expect(regions.listRegionsAt([center, { lat: 52.5, lng: 13.4 }])).toEqual([]);
  });
});

describe('a failed import leaves the previous region serving', () => {
  async function expectRefusal(overrides: Partial<RegionSources>, message: string | RegExp) {
    const repository = new RegionsRepository(server.database);
    const previousRegions = await repository.listRegions();

    await expect(importSample(overrides)).rejects.toThrow(message);

    expect(await repository.listRegions()).toEqual(previousRegions);
    expect((await planRoute()).distanceM).toBeGreaterThan(1000);
  }

  it.each([
    ['truncated', sampleBytes.subarray(0, 100_000), 'the file is truncated'],
    ['corrupt', Buffer.from(sampleBytes).fill(0, 5000, 6000), 'a data block is corrupt'],
    ['XML', '<?xml version="1.0"?><osm/>', 'the file is not in the .osm.pbf format'],
    ['empty', '', 'the file is not in the .osm.pbf format'],
  ])('when the map file is %s', async (_, content, reason) => {
    const osmPath = await writeTemporaryFile('map.osm.pbf', content);
    await expectRefusal({ osmPath }, `Cannot read ${osmPath}: ${reason}`);
  });

  it('when the map file does not exist', async () => {
    await expectRefusal({ osmPath: 'absent.osm.pbf' }, /absent.osm.pbf.*no such file/);
  });

  it('when the name is blank', async () => {
    await expectRefusal({ name: ' ' }, 'name must have a letter or digit');
  });

  it('when the raster misses the region', async () => {
    await expectRefusal({ elevation: () => undefined }, /covers 0%.*latitude 60\.1/);
  });

  it("when the crash records are another city's", async () => {
    await expectRefusal({ crashSites: [{ lat: 52.5, lng: 13.4 }] }, 'No crash record lies in');
  });

  it('when saving fails midway', async () => {
    const insertPois = vi.spyOn(RegionsRepository.prototype, 'insertPois');
    onTestFinished(() => insertPois.mockRestore());
    insertPois.mockRejectedValue(new Error('disk full'));

    await expectRefusal({}, 'disk full');
  });
});

describe('a second import of the same name', () => {
  it('replaces the region on a running server without a failed request', async () => {
    const pendingImport = importSample({ name: 'HELSINKI', elevation: undefined });

    let route = await planRoute();
    while (route.elevationProfile.length > 0) route = await planRoute();

    const { importId } = (await pendingImport).region;
    expect(await fetchRegions()).toMatchObject([{ id: 'helsinki', importId, hasElevation: false }]);
  });

  it('does not displace the loaded region when its graph is unreadable', async () => {
    const previousRegions = await fetchRegions();
    const logError = vi.spyOn(Logger.prototype, 'error').mockReturnValue();
    onTestFinished(() => logError.mockRestore());
    await server.database.query('DELETE FROM region_artifacts');
    await server.database.query('UPDATE regions SET import_id = gen_random_uuid()');

    await server.app.get(RegionsService).reloadRegions();

    expect(await fetchRegions()).toEqual(previousRegions);
    expect(logError).toHaveBeenCalledWith(expect.stringContaining('helsinki failed to load'));
  });
});
