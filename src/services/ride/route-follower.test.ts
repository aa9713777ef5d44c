import { createFakeRoute } from '../../../test/fakes/fake-router.ts';
import { createFakePlan, parseFakePath, rideAlong } from '../../../test/test-ride.ts';
import { startTestRuntime } from '../../../test/test-runtime.ts';
import { ApiError, NetworkError } from '../../api/api-errors.ts';

const WRONG_TURN = '0,0 0,300 110,300';
const NEW_ROUTE = createFakeRoute({
  id: 'new',
  polyline: parseFakePath('100,300 1100,300 1100,2300'),
});

async function startRide(plan = createFakePlan()) {
  const app = await startTestRuntime();
  const planRoute = jest.spyOn(app.runtime.router, 'planRoute').mockResolvedValue(NEW_ROUTE);
  await app.runtime.ride.startRide(plan);
  return { app, planRoute, getRide: () => app.runtime.store.getState().ride.active };
}

/** The stops lie 100 m and 800 m along the route. */
function createPlanWithStops() {
  const plan = createFakePlan({ stops: parseFakePath('0,100 0,800') });
  const [departure, ...laterSteps] = plan.route.steps;
  const stopSteps = [100, 800].map((startM) => ({ ...departure, maneuver: 'stop', startM }));
  return { ...plan, route: { ...plan.route, steps: [departure, ...stopSteps, ...laterSteps] } };
}

describe('rerouting', () => {
  it('follows the new route after a wrong turn', async () => {
    const { app, getRide } = await startRide();

    await rideAlong(app, WRONG_TURN);

    expect(getRide()).toMatchObject({
      plan: { route: NEW_ROUTE },
      progress: { status: 'on-route' },
    });
  });

  it('sends one request, with the heading, the options and the start of the ride', async () => {
    const options = { mode: 'cool', avoidUnpaved: true };
    const { app, planRoute } = await startRide(createFakePlan(options));

    await rideAlong(app, WRONG_TURN);

    expect(planRoute.mock.calls.map(([request]) => request)).toMatchObject([
      { ...options, heading: expect.closeTo(90, 0), rideStartedAt: expect.any(String) },
    ]);
  });

  it('keeps only the unvisited stops', async () => {
    const { app, planRoute } = await startRide(createPlanWithStops());

    await rideAlong(app, WRONG_TURN);

    expect(planRoute.mock.lastCall[0].stops).toEqual(parseFakePath('0,800'));
  });

  it('keeps the route if the rider returns before the answer', async () => {
    const { app, getRide } = await startRide();

    await rideAlong(app, `${WRONG_TURN} 0,400 0,450`);

    expect(getRide().plan.route.id).toBe('fake-safe');
  });

  it('says once to follow the last route while offline', async () => {
    const { app, planRoute } = await startRide();
    planRoute.mockRejectedValue(new NetworkError());

    await rideAlong(app, WRONG_TURN);
    await rideAlong(app, '110,300 200,300');

    expect(app.services.speech.spokenTexts.filter((text) => text.includes('Offline'))).toEqual([
      'Offline, follow last route',
    ]);
  });

  it('retries a failed reroute', async () => {
    const { app, planRoute, getRide } = await startRide();
    planRoute.mockRejectedValueOnce(new NetworkError());

    await rideAlong(app, WRONG_TURN);
    await rideAlong(app, '110,300 200,300');

    expect(getRide().plan.route).toBe(NEW_ROUTE);
  });

  it('changes to Safe when Cool is refused', async () => {
    const { app, planRoute, getRide } = await startRide(createFakePlan({ mode: 'cool' }));
    planRoute.mockRejectedValueOnce(new ApiError(403, 'PLUS_REQUIRED', 'Refused'));

    await rideAlong(app, WRONG_TURN);

    expect(getRide().plan.request.mode).toBe('safe');
  });
});

describe('changing the route', () => {
  it('avoids a blocked way in later reroutes too', async () => {
    const { app, planRoute } = await startRide();
    planRoute.mockResolvedValueOnce(createFakeRoute());
    await rideAlong(app, '0,0');

    await app.runtime.ride.changeRoute('avoid-way-ahead');
    await rideAlong(app, WRONG_TURN);

    expect(planRoute.mock.calls.map(([request]) => request.avoidedStretches.length)).toEqual([
      1, 1,
    ]);
  });

  it('keeps the plan when there is no way around', async () => {
    const { app, planRoute, getRide } = await startRide();
    planRoute.mockRejectedValue(new ApiError(422, 'NO_ROUTE', 'No route'));
    await rideAlong(app, '0,0');
    const { plan } = getRide();

    await expect(app.runtime.ride.changeRoute('avoid-way-ahead')).rejects.toThrow('No route');

    expect(getRide().plan).toBe(plan);
  });

  it('skips only the next stop', async () => {
    const { app, getRide } = await startRide(createPlanWithStops());
    await rideAlong(app, '0,0');

    await app.runtime.ride.changeRoute('skip-stop');

    expect(getRide().plan.request.stops).toEqual(parseFakePath('0,800'));
  });
});
