import { toGridPoint } from '../../../core/testing/street-networks.ts';
import { createTestPack } from '../../../core/testing/test-packs.ts';
import { downloadPacks } from '../../../test/offline-packs.ts';
import { startTestRuntime } from '../../../test/test-runtime.ts';
import { NetworkError } from '../../api/api-errors.ts';

async function startOfflineWithPack() {
  const app = await startTestRuntime();
  await downloadPacks(
    app,
    app.server.packs.publishPack({ name: 'West', ...createTestPack(0, 4000) }),
  );
  app.services.connectivity.setOnline(false);
  return app.runtime.places;
}

it('searches the ready pack offline', async () => {
  const places = await startOfflineWithPack();

  expect(await places.searchPlaces('gate')).toMatchObject([{ name: 'West Gate' }]);
});

it('names a pin from the ready pack offline', async () => {
  const places = await startOfflineWithPack();

  expect(await places.findNearestPlace(toGridPoint([520, 0]))).toMatchObject({ name: 'West Gate' });
});

it('rejects a search with NetworkError offline without a pack', async () => {
  const { runtime, services } = await startTestRuntime();
  services.connectivity.setOnline(false);

  await expect(runtime.places.searchPlaces('gate')).rejects.toThrow(NetworkError);
});

it('has no name for a pin that the server cannot name', async () => {
  const { runtime, server } = await startTestRuntime();
  server.router.refuse('get', '/v1/places/nearest', 404, 'PLACE_NOT_FOUND');

  expect(await runtime.places.findNearestPlace({ lat: 0, lng: 0 })).toBeUndefined();
});
