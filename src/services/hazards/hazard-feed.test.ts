import { computeBoundingBox } from '../../../core/geo/bounding-box.ts';
import { HAZARD_LIFETIME_MS } from '../../../core/hazards/hazard.ts';
import { startTestRuntime, type TestRuntime } from '../../../test/test-runtime.ts';
import { selectVisibleHazards } from '../../store/hazards/hazard-selectors.ts';
import { receiveHazard } from '../../store/hazards/hazards-slice.ts';

const HELSINKI = { lat: 60.17, lng: 24.94 };
const BERLIN = { lat: 52.52, lng: 13.4 };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

const listHazards = ({ runtime }: TestRuntime) => selectVisibleHazards(runtime.store.getState());

async function watchPosition({ runtime }: TestRuntime, position = HELSINKI) {
  runtime.hazards.watchArea(computeBoundingBox([position]));
  await jest.advanceTimersByTimeAsync(0);
}

async function startFeedWithHazard() {
  const app = await startTestRuntime({ user: {} });
  const hazard = app.server.hazards.addHazard(HELSINKI);
  await watchPosition(app);
  return { ...app, hazard };
}

async function restartOffline({ runtime, server, services }: TestRuntime, downtimeMs = 0) {
  await jest.advanceTimersByTimeAsync(5000);
  runtime.stop();
  services.connectivity.setOnline(false);
  jest.setSystemTime(Date.now() + downtimeMs);
  return startTestRuntime({ server, services });
}

describe('while online, the feed', () => {
  it("adds another rider's report", async () => {
    const app = await startFeedWithHazard();

    const newHazard = app.server.hazards.addHazard({ ...HELSINKI, note: 'Jäätä' });
    await jest.advanceTimersByTimeAsync(0);

    expect(listHazards(app)).toEqual([newHazard, app.hazard]);
  });

  it('keeps an expired hazard removed when an older copy arrives late', async () => {
    const app = await startFeedWithHazard();
    app.server.hazards.updateHazard(app.hazard.id, { status: 'expired' });
    await jest.advanceTimersByTimeAsync(0);

    app.runtime.store.dispatch(receiveHazard(app.hazard));

    expect(listHazards(app)).toEqual([]);
  });

  it('catches up on changes that it missed while disconnected', async () => {
    const app = await startFeedWithHazard();
    app.server.hazards.closeStreams();
    app.server.hazards.updateHazard(app.hazard.id, { status: 'expired' });
    const newHazard = app.server.hazards.addHazard(HELSINKI);

    await jest.advanceTimersByTimeAsync(1000);

    expect(listHazards(app)).toEqual([newHazard]);
  });

  it('replaces a connection that has stopped sending heartbeats', async () => {
    const { server } = await startFeedWithHazard();

    await jest.advanceTimersByTimeAsync(40_000);

    expect(server.router.requests.filter(({ path }) => path.endsWith('/events'))).toHaveLength(2);
  });

  it("keeps one city's hazards while the rider looks at another", async () => {
    const app = await startFeedWithHazard();
    const distantHazard = app.server.hazards.addHazard(BERLIN);

    await watchPosition(app, BERLIN);

    expect(listHazards(app)).toEqual([distantHazard, app.hazard]);
  });

  it('is stale while the server is unavailable', async () => {
    const { runtime, server } = await startFeedWithHazard();
    server.router.refuse('get', '/v1/hazards/events', 503, 'SERVICE_UNAVAILABLE');
    server.hazards.closeStreams();

    await jest.advanceTimersByTimeAsync(1000);

    expect(runtime.store.getState().hazards.isStale).toBe(true);
  });
});

describe('after a cold start without a network, the feed', () => {
  it('holds the last known hazards, with their time', async () => {
    const updatedAt = Date.now();
    const app = await startFeedWithHazard();

    const { runtime } = await restartOffline(app);

    const expected = { items: [app.hazard], updatedAt, isStale: true };
    expect(runtime.store.getState().hazards).toMatchObject(expected);
  });

  it('drops hazards that have expired meanwhile', async () => {
    const app = await restartOffline(await startFeedWithHazard(), HAZARD_LIFETIME_MS);
    expect(listHazards(app)).toEqual([]);
  });
});

it("gives the offline router only other riders' confirmations", async () => {
  const { runtime, server, hazard } = await startFeedWithHazard();

  server.hazards.updateHazard(hazard.id, { confirms: 3, peerConfirms: 2 });
  await jest.advanceTimersByTimeAsync(0);

  expect(runtime.hazards.listRoutingHazards()).toMatchObject([{ confirms: 2 }]);
});

it("erases a rider's votes from the phone at sign-out", async () => {
  const app = await startFeedWithHazard();
  await app.runtime.hazards.voteOnHazard(app.hazard, 'confirm');

  await app.runtime.session.signOut();

  expect((await restartOffline(app)).runtime.store.getState().hazards.ownVotes).toEqual({});
});
