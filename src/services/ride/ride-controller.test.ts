import { FAKE_ORIGIN } from '../../../test/fakes/fake-router.ts';
import { setAppState } from '../../../test/set-app-state.ts';
import { createFakePlan, rideAlong } from '../../../test/test-ride.ts';
import { restartApp, startTestRuntime } from '../../../test/test-runtime.ts';
import { JOURNAL_PATH } from './ride-journal.ts';

async function startRide(plan, options) {
  const app = await startTestRuntime(options);
  await app.runtime.ride.startRide(plan);
  return app;
}

const getRideState = ({ runtime }) => runtime.store.getState().ride;
const spyOnSaveTrip = ({ runtime }) => jest.spyOn(runtime.trips, 'saveTrip');
const emitFix = ({ services: { location } }, delayMs, fields) =>
  location.emitFix({ ...location.lastFix, t: location.lastFix.t + delayMs, ...fields });

describe('a ride in the background', () => {
  async function rideInBackground() {
    const app = await startRide(createFakePlan());
    setAppState('background');
    await rideAlong(app, '0,0 0,100');
    return app;
  }

  it('publishes no fix to the screens', async () => {
    const app = await rideInBackground();

    expect(getRideState(app).active.pose).toBeUndefined();
  });

  it('publishes its progress on the return to the foreground', async () => {
    const app = await rideInBackground();

    setAppState('active');

    expect(getRideState(app).active.progress.progressM).toBeCloseTo(100, 0);
  });
});

describe('guidance without a screen', () => {
  it('speaks a whole route', async () => {
    const app = await startRide(createFakePlan());

    for (const path of ['0,0', '0,0 0,900', '0,900 0,980', '0,980 0,1000 2000,1000']) {
      await rideAlong(app, path);
    }

    expect(app.services.speech.spokenTexts).toEqual(
      expect.arrayContaining([
        'Follow Linden Street for 1 kilometre',
        'In 150 metres, turn right onto Canal Road',
        'Turn right onto Canal Road',
        'You’ve arrived',
      ]),
    );
  });

  it('is silent while the voice is off', async () => {
    const app = await startRide(createFakePlan(), { settings: { voice: false } });

    await rideAlong(app, '0,0 0,100');

    expect(app.services.speech.spokenTexts).toEqual([]);
  });

  it('gives subscribers the progress along the route', async () => {
    const app = await startRide(createFakePlan());
    const listener = jest.fn();
    app.runtime.ride.subscribe(listener);

    await rideAlong(app, '0,0 0,100');

    expect(listener.mock.lastCall[0].routeProgress.progressM).toBeCloseTo(100, 0);
  });

  it('ignores a fix that is worse than 30 m', async () => {
    const app = await startRide(createFakePlan());

    emitFix(app, 1000, { accuracyM: 31 });

    expect(getRideState(app).active.pose).toBeUndefined();
  });

  it('does not record the way from a cached first fix', async () => {
    const app = await startRide();
    await rideAlong(app, '3000,0');

    emitFix(app, 3_600_000, FAKE_ORIGIN);

    expect(getRideState(app).active.distanceM).toBe(0);
  });

  it('keeps the running ride when Start is pressed twice', async () => {
    const app = await startRide(createFakePlan());
    const { id } = getRideState(app).active;

    await app.runtime.ride.startRide(createFakePlan());

    expect(getRideState(app).active.id).toBe(id);
  });
});

describe('ending a ride', () => {
  it.each([
    ['a planned ride', createFakePlan(), 'safe'],
    ['a ride without a destination', undefined, undefined],
  ])('saves %s as a trip', async (_, plan, mode) => {
    const app = await startRide(plan);
    const saveTrip = spyOnSaveTrip(app);
    await rideAlong(app, '0,0 0,500');

    const id = await app.runtime.ride.endRide();

    expect(saveTrip).toHaveBeenCalledWith(expect.objectContaining({ id, mode }));
  });

  it('discards a ride that is too short', async () => {
    const app = await startRide();
    const saveTrip = spyOnSaveTrip(app);
    await rideAlong(app, '0,0 0,150');

    await app.runtime.ride.endRide();

    expect(saveTrip).not.toHaveBeenCalled();
  });

  it('stops tracking', async () => {
    const app = await startRide();

    await app.runtime.ride.endRide();

    expect(app.services.location.isTracking).toBe(false);
  });

  it('keeps the ride running if the trip cannot be saved', async () => {
    const app = await startRide();
    spyOnSaveTrip(app).mockRejectedValue(new Error('Disk full'));
    await rideAlong(app, '0,0 0,500');

    await expect(app.runtime.ride.endRide()).rejects.toThrow('Disk full');

    expect(getRideState(app).active).toBeDefined();
  });

  it('happens by itself after five minutes at the destination', async () => {
    const app = await startRide(createFakePlan());
    await rideAlong(app, '1500,1000 2000,1000');

    emitFix(app, 5 * 60_000);
    await rideAlong(app, '2000,1000');

    expect(getRideState(app)).toEqual({ savedTripId: expect.any(String) });
  });

  it('leaves nothing to resume', async () => {
    const app = await startRide();
    await rideAlong(app, '0,0 0,500');
    await app.runtime.ride.endRide();

    expect(getRideState(await restartApp(app))).toEqual({});
  });
});

describe('after a kill', () => {
  it('saves a 20-minute ride with at most 10 s lost', async () => {
    const killedApp = await startRide();
    await rideAlong(killedApp, '0,0 0,6010');
    const app = await restartApp(killedApp);
    const saveTrip = spyOnSaveTrip(app);

    await app.runtime.ride.endRide();

    const { track } = saveTrip.mock.lastCall[0];
    expect(track.at(-1).t - track[0].t).toBeGreaterThanOrEqual(1_202_000 - 10_000);
  });

  it('resumes the route and the track', async () => {
    const killedApp = await startRide(createFakePlan());
    await rideAlong(killedApp, '0,0 0,500');
    const app = await restartApp(killedApp);

    await app.runtime.ride.resumeRide();
    await rideAlong(app, '0,500 0,800');

    const { progress, distanceM } = getRideState(app).active;
    expect(progress.progressM).toBeCloseTo(800, 0);
    expect(distanceM).toBeCloseTo(800, -2);
  });

  it('remembers the alerts that were given', async () => {
    const killedApp = await startRide();
    killedApp.runtime.ride.recordAlert('pothole');
    await rideAlong(killedApp, '0,0');
    const app = await restartApp(killedApp);

    await app.runtime.ride.resumeRide();

    expect(app.runtime.ride.hasAlerted('pothole')).toBe(true);
  });

  it('reads past an entry that was cut short', async () => {
    const killedApp = await startRide();
    await rideAlong(killedApp, '0,0 0,300');
    await killedApp.services.files.append(JOURNAL_PATH, '\n{"type":"poi');
    await rideAlong(killedApp, '0,300 0,600');

    const { interrupted } = getRideState(await restartApp(killedApp));

    expect(interrupted.distanceM).toBeCloseTo(600, -2);
  });

  it('stops the tracking that the killed process left running', async () => {
    const app = await restartApp(await startRide());

    expect(app.services.location.isTracking).toBe(false);
  });
});
