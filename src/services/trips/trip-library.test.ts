import { waitFor } from '@testing-library/react-native';

import { createGridTrack } from '../../../core/testing/timed-tracks.ts';
import { startTestRuntime, type TestRuntime } from '../../../test/test-runtime.ts';
import { selectOwnWrites } from '../../store/write-queue/write-queue-slice.ts';

const TRIP = { id: 'trip-1', mode: 'safe' as const, track: createGridTrack('0,0 2000,0') };

const listFiles = ({ services }: TestRuntime) => services.files.listNames('trips-v1');
const listWrites = ({ runtime }: TestRuntime) => selectOwnWrites(runtime.store.getState());
const waitForEmptyQueue = (app: TestRuntime) =>
  waitFor(() => expect(listWrites(app)).toEqual([]), { timeout: 15_000 });

async function saveTripOffline() {
  const app = await startTestRuntime({ user: {} });
  app.services.connectivity.setOnline(false);
  await app.runtime.trips.saveTrip(TRIP);
  return app;
}

describe('TripLibrary', () => {
  it('removes the file of an uploaded trip', async () => {
    const app = await startTestRuntime({ user: {} });

    await app.runtime.trips.saveTrip(TRIP);
    await waitForEmptyQueue(app);

    expect(await listFiles(app)).toEqual([]);
  });

  it('loads an unsent trip without a network', async () => {
    const { runtime } = await saveTripOffline();

    expect(await runtime.trips.loadTrip(TRIP.id)).toMatchObject({ ...TRIP, durationS: 400 });
  });

  it('queues a trip once when it is saved twice', async () => {
    const app = await saveTripOffline();

    await app.runtime.trips.saveTrip(TRIP);

    expect(listWrites(app)).toHaveLength(1);
  });

  it('uploads a guest’s trip after a restart and a sign-in', async () => {
    const { runtime, services } = await startTestRuntime();
    await runtime.trips.saveTrip(TRIP);
    runtime.stop();

    const app = await startTestRuntime({ services: { files: services.files }, user: {} });
    await waitForEmptyQueue(app);

    expect(app.server.trips.getTrip(TRIP.id).track).toEqual(TRIP.track);
  });

  it('deletes an unsent trip without a network', async () => {
    const app = await saveTripOffline();

    await app.runtime.trips.deleteTrip(TRIP.id);

    expect(await listFiles(app)).toEqual([]);
  });

  it('sends only the deletion of an unsent trip once the network returns', async () => {
    const app = await saveTripOffline();
    await app.runtime.trips.deleteTrip(TRIP.id);

    app.services.connectivity.setOnline(true);
    await waitForEmptyQueue(app);

    const requests = app.server.router.requests.filter(({ path }) => path.endsWith(TRIP.id));
    expect(requests).toMatchObject([{ method: 'delete' }]);
  });

  it('removes a trip from the server that was deleted during its upload', async () => {
    const { runtime, server } = await startTestRuntime({ user: {} });
    const deletedId = new Promise((resolve) =>
      server.router.handle('delete', '/v1/trips/{id}', ({ params }) => resolve(params.id)),
    );
    server.router.handle('put', '/v1/trips/{id}', async () => {
      await runtime.trips.deleteTrip(TRIP.id);
      return server.trips.addTrip(TRIP);
    });

    await runtime.trips.saveTrip(TRIP);

    expect(await deletedId).toBe(TRIP.id);
  });

  it('erases an unsent trip with its deleted account', async () => {
    const app = await saveTripOffline();

    await app.runtime.session.removeDeletedAccount();

    expect(await listFiles(app)).toEqual([]);
  });
});
