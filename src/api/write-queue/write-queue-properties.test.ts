import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';

import { createTestServices } from '../../../test/create-test-services.ts';
import {
  createInMemoryServer,
  type InMemoryServer,
} from '../../../test/server/in-memory-server.ts';
import { startTestRuntime } from '../../../test/test-runtime.ts';

const FAULTS = ['none', 'lostRequest', 'lostResponse', 'timeout', 'lateTimeout', 503, 429] as const;
const ACTIONS = [
  'report',
  'confirm',
  'dismiss',
  'restart',
  'toggleNetwork',
  'expireSession',
] as const;
const DRAIN_DURATION_MS = 30 * 60_000;

type Fault = (typeof FAULTS)[number];
type Step = { action: (typeof ACTIONS)[number]; delayMs: number };

/** Each write request suffers the next fault. A late timeout happens after the write is applied. */
function createFaultyFetch(server: InMemoryServer, faults: Fault[]) {
  return async (url: string, init?: RequestInit) => {
    const fault = (init?.method === 'PUT' && faults.shift()) || 'none';
    if (fault === 'none') return server.router.fetch(url, init);
    if (typeof fault === 'number') return new Response(null, { status: fault });

    const abort = new Promise((resolve) => init?.signal?.addEventListener('abort', resolve));
    if (fault === 'lostResponse' || fault === 'lateTimeout') await server.router.fetch(url, init);
    if (fault === 'timeout' || fault === 'lateTimeout') await abort;
    throw new TypeError('Network request failed');
  };
}

/** Returns the writes that the rider made, and the requests that reached the server. */
async function runScenario(steps: Step[], faults: Fault[]) {
  await AsyncStorage.clear();
  const server = createInMemoryServer();
  const services = { ...createTestServices(server), fetch: createFaultyFetch(server, [...faults]) };
  const user = { id: 'rider' };
  let { runtime } = await startTestRuntime({ server, services, user });
  const madeWrites: object[] = [];
  let id = server.hazards.addHazard({ lat: 0, lng: 0 }).id;

  for (const [index, { action, delayMs }] of steps.entries()) {
    const time = new Date().toISOString();
    if (action === 'report') {
      id = `hazard-${index}`;
      const report = { type: 'glass', lat: 0, lng: 0 } as const;
      madeWrites.push({ path: `/v1/hazards/${id}`, body: { ...report, createdAt: time } });
      await runtime.hazards.reportHazard({ id, ...report });
    } else if (action === 'confirm' || action === 'dismiss') {
      madeWrites.push({ path: `/v1/hazards/${id}/vote`, body: { vote: action, at: time } });
      await runtime.hazards.voteOnHazard({ id, type: 'glass' }, action);
    } else if (action === 'restart') {
      runtime.stop();
      ({ runtime } = await startTestRuntime({ server, services, user }));
    } else if (action === 'expireSession') {
      server.accounts.usersByToken.clear();
    } else {
      services.connectivity.setOnline(!services.connectivity.isOnline());
    }
    await jest.advanceTimersByTimeAsync(delayMs);
  }

  services.connectivity.setOnline(true);
  await runtime.session.signIn(server.accounts.createSession(user));
  await jest.advanceTimersByTimeAsync(DRAIN_DURATION_MS);
  runtime.stop();
  const requests = server.router.requests.filter(({ method }) => method === 'put');
  return { madeWrites, requests, remainingWrites: runtime.store.getState().writeQueue };
}

/** An identical PUT that directly follows its original has no further effect. */
function removeReplays<Request>(requests: Request[]) {
  return requests.filter(
    (request, index) => JSON.stringify(request) !== JSON.stringify(requests[index - 1]),
  );
}

it('loses, repeats and reorders no write under any mix of faults and restarts', async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const step = fc.record({
    action: fc.constantFrom(...ACTIONS),
    delayMs: fc.constantFrom(1, 800, 5000, 12_000),
  });
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 4, maxLength: 16 }),
    fc.array(fc.constantFrom(...FAULTS), { minLength: 4, maxLength: 16 }),
    async (steps, faults) => {
      const { madeWrites, requests, remainingWrites } = await runScenario(steps, faults);
      expect(removeReplays(requests)).toMatchObject(madeWrites);
      expect(remainingWrites).toEqual([]);
    },
  );

  await fc.assert(property, { seed: 20_270_108, numRuns: 60 });
});
