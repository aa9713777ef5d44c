import { ROUTE_MODES } from '../../../core/routing/route-request.ts';
import { Router } from '../../../core/routing/router.ts';
import { createGridRequest } from '../../../core/testing/street-networks.ts';
import { createTestPack, townGraph } from '../../../core/testing/test-packs.ts';
import { downloadPacks } from '../../../test/offline-packs.ts';
import { startTestRuntime, type TestRuntime } from '../../../test/test-runtime.ts';
import { NetworkError } from '../../api/api-errors.ts';
import { getPackPath } from '../packs/pack-files.ts';

const west = { name: 'West', ...createTestPack(-100, 4500) };
const east = { name: 'East', ...createTestPack(3500, 8100) };
const errand = createGridRequest('0,0 3000,0');
const commute = createGridRequest('0,0 8000,0');
const regionRouter = new Router(townGraph);

let app: TestRuntime;

const planRoute = (request = errand) => app.runtime.router.planRoute(request);

beforeEach(async () => {
  app = await startTestRuntime();
  await downloadPacks(app, app.server.packs.publishPack(west));
});

afterEach(() => jest.useRealTimers());

describe('online', () => {
  it('returns the route of the server', async () => {
    expect((await planRoute()).id).toBe(app.server.planning.fakeRouter.routes.safe.id);
  });

  it('passes on a refusal of the server', async () => {
    app.server.router.refuse('post', '/v1/routes', 403, 'PLUS_REQUIRED');

    await expect(planRoute()).rejects.toMatchObject({ code: 'PLUS_REQUIRED' });
  });

  it('plans on the phone when the server fails', async () => {
    app.server.router.refuse('post', '/v1/routes', 503, 'SERVICE_UNAVAILABLE');

    expect(await planRoute()).toEqual(regionRouter.planRoute(errand));
  });

  it('plans on the phone when the server is silent for two seconds', async () => {
    jest.useFakeTimers();
    app.server.router.handle('post', '/v1/routes', () => new Promise(() => {}));

    const route = planRoute();
    await jest.advanceTimersByTimeAsync(2000);

    expect(await route).toEqual(regionRouter.planRoute(errand));
  });
});

describe('offline', () => {
  it.each(ROUTE_MODES)('gives the %s route of the whole region', async (mode) => {
    app.services.connectivity.setOnline(false);

    expect(await planRoute({ ...errand, mode })).toEqual(
      regionRouter.planRoute({ ...errand, mode }),
    );
  });

  it('drops a pack whose graph is damaged', async () => {
    const [pack] = app.runtime.packs.library.listPacks();
    const index = Buffer.from(west.bytes).indexOf('Garden Lane');
    await app.services.files.write(getPackPath(pack), west.bytes.slice().fill(0, index, index + 1));
    app.services.connectivity.setOnline(false);

    await expect(planRoute()).rejects.toThrow(NetworkError);

    expect(app.runtime.store.getState().packs.downloads).toMatchObject([{ failure: 'damaged' }]);
  });

  it('plans across two neighbouring packs', async () => {
    await downloadPacks(app, app.server.packs.publishPack(east));
    app.services.connectivity.setOnline(false);

    expect(await planRoute(commute)).toEqual(regionRouter.planRoute(commute));
  });

  it('does not join packs of different imports', async () => {
    await downloadPacks(app, app.server.packs.publishPack({ ...east, importId: 'import-2' }));
    app.services.connectivity.setOnline(false);

    await expect(planRoute(commute)).rejects.toThrow(NetworkError);
  });

  it('rejects with NetworkError for a destination outside every pack', async () => {
    app.services.connectivity.setOnline(false);

    await expect(planRoute(commute)).rejects.toThrow(NetworkError);
  });
});
