import { measureTrack } from '../../core/track/measure-track.ts';
import { createTestServices } from '../../test/create-test-services.ts';
import { createInMemoryServer } from '../../test/server/in-memory-server.ts';
import { createFakePlan } from '../../test/test-ride.ts';
import { startSimulation } from './simulation.ts';

let runtime;

async function startWith(settings, services) {
  const simulation = startSimulation({
    ...createTestServices(createInMemoryServer()),
    ...services,
  });
  runtime = simulation.runtime;
  await runtime.startup;
  simulation.simulator.updateSettings(settings);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  runtime.stop();
  jest.useRealTimers();
});

describe('simulation', () => {
  it('keeps a cycling pace in the track of a sped-up ride', async () => {
    await startWith({ speedFactor: 20 });
    await runtime.ride.startRide(createFakePlan());

    jest.advanceTimersByTime(10_000);

    const { distanceM, durationS } = measureTrack(runtime.store.getState().ride.active.track);
    expect(distanceM / durationS).toBeCloseTo(5, 0);
  });

  it('refuses requests in airplane mode', async () => {
    await startWith({ isAirplaneMode: true });
    const { fetch, apiBaseUrl } = runtime.services;

    await expect(fetch(`${apiBaseUrl}/v1/regions`)).rejects.toThrow('Network request failed');
  });

  it('uses the location of a phone by default', async () => {
    const location = { getCurrentPosition: async () => 'device fix', stopTracking: async () => {} };

    await startWith({}, { location });

    expect(await runtime.services.location.getCurrentPosition()).toBe('device fix');
  });
});
