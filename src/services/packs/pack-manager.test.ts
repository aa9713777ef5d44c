import { createGridRequest } from '../../../core/testing/street-networks.ts';
import { createTestPack } from '../../../core/testing/test-packs.ts';
import { downloadPacks, waitForDownloads } from '../../../test/offline-packs.ts';
import { restartApp, startTestRuntime, type TestRuntime } from '../../../test/test-runtime.ts';
import type { Pack } from '../../store/packs/pack.ts';
import { getPackPath } from './pack-files.ts';

const west = { name: 'West', ...createTestPack(0, 5000) };
const newerWest = { name: 'West', ...createTestPack(0, 6000) };
const east = { name: 'East', ...createTestPack(3000, 8000) };

let app: TestRuntime;
let pack: Pack;

const getState = () => app.runtime.store.getState().packs;
const listPackFiles = () => app.services.files.listNames('packs');

function breakDownloadAt(limit: number) {
  app.server.packs.onRangeRequest = (fraction) => {
    if (fraction >= limit) throw new TypeError('Network request failed');
  };
}

/** Starts a download, and resolves when its request for the second half hangs. */
function stallDownload(stalledPack: Pack) {
  return new Promise<void>((resolve) => {
    app.server.packs.onRangeRequest = (fraction) =>
      fraction < 0.5 ? undefined : new Promise(() => resolve());
    void app.runtime.packs.queuePack(stalledPack);
  });
}

beforeEach(async () => {
  app = await startTestRuntime();
  pack = app.server.packs.publishPack(west);
});

describe('a download', () => {
  it('leaves a pack that is ready after a restart', async () => {
    await downloadPacks(app, pack);

    app = await restartApp(app);

    expect(getState()).toMatchObject({ readyPacks: [pack], downloads: [] });
  });

  it('extracts the glyphs of the labels', async () => {
    await downloadPacks(app, pack);

    expect(await app.services.files.readText('glyphs/noto-sans/0-255.pbf')).toBe('glyphs');
  });

  it('is queued behind another', async () => {
    await stallDownload(pack);

    await app.runtime.packs.queuePack(app.server.packs.publishPack(east));

    expect(getState().downloads.map(({ status }) => status)).toEqual(['downloading', 'queued']);
  });

  it('leaves no file when it is cancelled midway', async () => {
    await stallDownload(pack);

    await app.runtime.packs.cancelDownload(pack.id);

    expect(await listPackFiles()).toEqual([]);
  });

  it('continues by itself after the app is killed', async () => {
    await stallDownload(pack);
    breakDownloadAt(Infinity);

    app = await restartApp(app);
    await waitForDownloads(app);

    expect(getState().readyPacks).toEqual([pack]);
  });
});

describe('a download that breaks at 60%', () => {
  beforeEach(async () => {
    breakDownloadAt(0.6);
    await downloadPacks(app, pack);
    breakDownloadAt(Infinity);
  });

  it('keeps its progress', () => {
    const [{ failure, receivedBytes }] = getState().downloads;

    expect(failure).toBe('network');
    expect(receivedBytes / pack.sizeBytes).toBeCloseTo(0.6);
  });

  it('is retried from there, also after a restart', async () => {
    const [{ receivedBytes }] = getState().downloads;
    app = await restartApp(app);
    app.server.packs.requestedOffsets.length = 0;

    await downloadPacks(app, pack);

    expect(app.server.packs.requestedOffsets[0]).toBe(receivedBytes);
    expect(getState().readyPacks).toEqual([pack]);
  });

  it('leaves no file when it is cancelled', async () => {
    await app.runtime.packs.cancelDownload(pack.id);

    expect(await listPackFiles()).toEqual([]);
  });
});

describe('an update', () => {
  beforeEach(() => downloadPacks(app, pack));

  it('leaves the old pack working when the app is killed', async () => {
    await stallDownload(app.server.packs.publishPack(newerWest));
    app.services.connectivity.setOnline(false);

    app = await restartApp(app);

    const route = await app.runtime.router.planRoute(createGridRequest('0,0 2000,0'));
    expect(route.steps[0].streetName).toBe('Garden Lane');
  });

  it('keeps the old pack when the new one fails its checksum', async () => {
    await downloadPacks(app, app.server.packs.publishPack({ ...newerWest, md5: '0'.repeat(32) }));

    expect(getState()).toMatchObject({ readyPacks: [pack], downloads: [{ failure: 'damaged' }] });
  });

  it('replaces the old file once the new one is verified', async () => {
    const update = app.server.packs.publishPack(newerWest);

    await downloadPacks(app, update);

    expect(await listPackFiles()).toEqual([`${update.md5}.pmtiles`]);
  });
});

describe('a failure', () => {
  it('names a disk that is too full to start', async () => {
    jest.spyOn(app.services.files, 'getFreeBytes').mockResolvedValue(pack.sizeBytes);

    await downloadPacks(app, pack);

    expect(getState().downloads).toMatchObject([{ failure: 'storage', receivedBytes: 0 }]);
  });

  it('names a disk that fills up', async () => {
    jest.spyOn(app.services.files, 'append').mockRejectedValue(new Error('ENOSPC'));

    await downloadPacks(app, pack);

    expect(getState().downloads).toMatchObject([{ failure: 'storage' }]);
  });

  it('names a newer format before any byte is downloaded', async () => {
    await downloadPacks(app, { ...pack, formatVersion: pack.formatVersion + 1 });

    expect(getState().downloads).toMatchObject([{ failure: 'newerFormat', receivedBytes: 0 }]);
  });

  it('names a version that the server has replaced', async () => {
    app.server.packs.publishPack(newerWest);

    await downloadPacks(app, pack);

    expect(getState().downloads).toMatchObject([{ failure: 'outdated' }]);
  });

  it('names a file damaged on the phone, and keeps the other pack', async () => {
    const otherPack = app.server.packs.publishPack(east);
    await downloadPacks(app, pack, otherPack);
    await app.services.files.write(getPackPath(pack), west.bytes.slice(0, 500));

    app = await restartApp(app);

    expect(getState()).toMatchObject({
      readyPacks: [otherPack],
      downloads: [{ failure: 'damaged' }],
    });
  });
});

it('leaves no file when the last pack is deleted', async () => {
  await downloadPacks(app, pack);

  await app.runtime.packs.deletePack(pack.id);

  expect([...(await listPackFiles()), ...(await app.services.files.listNames('glyphs'))]).toEqual(
    [],
  );
});

describe('listPois', () => {
  it('lists a point in the overlap of two packs once', async () => {
    await downloadPacks(app, pack, app.server.packs.publishPack(east));

    expect(await app.runtime.packs.listPois(pack.bbox, ['water'])).toMatchObject([{ id: 'n1' }]);
  });

  it('has no answer outside every pack', async () => {
    await downloadPacks(app, pack);

    expect(await app.runtime.packs.listPois([0, 0, 1, 1], ['water'])).toBeUndefined();
  });
});
