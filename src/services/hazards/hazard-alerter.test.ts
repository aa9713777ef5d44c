import { setAppState } from '../../../test/set-app-state.ts';
import { createFakePlan, parseFakePath, rideAlong } from '../../../test/test-ride.ts';
import { startTestRuntime, type TestRuntime } from '../../../test/test-runtime.ts';

const getAlert = ({ runtime }: TestRuntime) => runtime.store.getState().hazards.alert;

function addPothole({ server }: TestRuntime, position: string) {
  return server.hazards.addHazard(parseFakePath(position)[0]);
}

/** Rides the first 50 m of a route that has a pothole at 300 m. */
async function startRide() {
  const app = await startTestRuntime();
  const hazard = addPothole(app, '0,300');
  await app.runtime.ride.startRide(createFakePlan());
  await rideAlong(app, '0,0 0,50');
  return { ...app, hazard };
}

describe('a hazard alert', () => {
  it('is not raised before 150 m', async () => {
    const app = await startRide();
    await rideAlong(app, '0,50 0,145');
    expect(getAlert(app)).toBeUndefined();
  });

  it('is spoken at 150 m', async () => {
    const app = await startRide();
    await rideAlong(app, '0,50 0,160');
    expect(app.services.speech.spokenTexts).toContain('Pothole in 150 metres');
  });

  it('vibrates once for the whole approach', async () => {
    const app = await startRide();
    await rideAlong(app, '0,50 0,350');
    expect(app.services.haptics.playAlert).toHaveBeenCalledTimes(1);
  });

  it('clears once the hazard is passed', async () => {
    const app = await startRide();
    await rideAlong(app, '0,50 0,305');
    expect(getAlert(app)).toBeDefined();

    await rideAlong(app, '0,305 0,335');

    expect(getAlert(app)).toBeUndefined();
  });

  it('clears when other riders expire its hazard', async () => {
    const app = await startRide();
    await rideAlong(app, '0,50 0,200');

    app.server.hazards.updateHazard(app.hazard.id, { status: 'expired' });
    await rideAlong(app, '0,200 0,205');

    expect(getAlert(app)).toBeUndefined();
  });

  it('gives way to the next hazard when it is closed', async () => {
    const app = await startRide();
    const nextHazard = addPothole(app, '0,330');
    await rideAlong(app, '0,50 0,200');

    app.runtime.hazardAlerter.closeAlert(app.hazard.id);

    expect(getAlert(app)?.hazard).toEqual(nextHazard);
  });

  it('is not repeated after a reroute', async () => {
    const app = await startRide();
    await rideAlong(app, '0,50 0,200');

    await rideAlong(app, '0,200 -120,200');
    await rideAlong(app, '-120,200 0,200 0,250');

    expect(app.server.planning.fakeRouter.requests).not.toHaveLength(0);
    expect(app.services.haptics.playAlert).toHaveBeenCalledTimes(1);
  });

  it('is raised again on the next ride', async () => {
    const app = await startRide();
    await rideAlong(app, '0,50 0,160');
    await app.runtime.ride.endRide();

    await app.runtime.ride.startRide(createFakePlan());
    await rideAlong(app, '0,0 0,160');

    expect(app.services.haptics.playAlert).toHaveBeenCalledTimes(2);
  });

  it('is raised for a hazard reported mid-ride while the screen is locked', async () => {
    const app = await startRide();
    setAppState('background');
    const newHazard = addPothole(app, '0,120');

    await rideAlong(app, '0,50 0,55');

    expect(getAlert(app)?.hazard).toEqual(newHazard);
  });

  it('is raised from the last known hazards after a cold start without a network', async () => {
    const { runtime, server, services, hazard } = await startRide();
    runtime.stop();
    services.connectivity.setOnline(false);
    const app = await startTestRuntime({ server, services });

    await app.runtime.ride.startRide(createFakePlan());
    await rideAlong(app, '0,0 0,200');

    expect(getAlert(app)?.hazard).toEqual(hazard);
  });

  it('follows the heading on a ride without a route', async () => {
    const app = await startTestRuntime();
    const hazard = addPothole(app, '200,0');
    await app.runtime.ride.startRide();

    await rideAlong(app, '0,0 100,0');

    expect(getAlert(app)?.hazard).toEqual(hazard);
  });
});
