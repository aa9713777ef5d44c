import { createTestPack } from '../../../core/testing/test-packs.ts';
import { downloadPacks } from '../../../test/offline-packs.ts';
import { startTestRuntime, type TestRuntime } from '../../../test/test-runtime.ts';
import { selectIsDrawingPacks } from '../../store/packs/packs-slice.ts';
import { watchState } from '../../store/watch-state.ts';

let app: TestRuntime;
let changes: boolean[];

async function holdConnectivity(isOnline: boolean, durationMs: number) {
  app.services.connectivity.setOnline(isOnline);
  await jest.advanceTimersByTimeAsync(durationMs);
}

beforeEach(async () => {
  app = await startTestRuntime();
  app.server.router.handle('get', '/health', () => new Response());
  await downloadPacks(
    app,
    app.server.packs.publishPack({ name: 'West', ...createTestPack(0, 4000) }),
  );
  changes = [];
  watchState(app.runtime.store, selectIsDrawingPacks, (value) => changes.push(value));
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

it('switches to the packs once on a flapping connection', async () => {
  for (const isOnline of [false, true, false, true, false, true])
    await holdConnectivity(isOnline, 20_000);

  expect(changes).toEqual([true]);
});

it('returns to the server after 30 seconds of connection', async () => {
  await holdConnectivity(false, 1000);
  await holdConnectivity(true, 31_000);

  expect(changes).toEqual([true, false]);
});

it('switches to the packs when a request and the health check both fail', async () => {
  app.server.router.refuse('get', '/health', 503, 'SERVICE_UNAVAILABLE');

  app.runtime.packs.reachability.reportFailure();
  await jest.advanceTimersByTimeAsync(1000);

  expect(changes).toEqual([true]);
});

it('stays on a healthy server after one failed request', async () => {
  app.runtime.packs.reachability.reportFailure();
  await jest.advanceTimersByTimeAsync(1000);

  expect(changes).toEqual([]);
});
