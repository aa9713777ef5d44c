import { act, screen } from '@testing-library/react-native';

import { FakeLocation } from '../../../test/fakes/fake-location.ts';
import { createFakeRoute } from '../../../test/fakes/fake-router.ts';
import { pickPlace, pressButton, renderPlanner } from '../../../test/planning-actions.ts';
import { createInMemoryServer } from '../../../test/server/in-memory-server.ts';
import { Refusal } from '../../../test/server/request-router.ts';

const findRoutes = () => screen.findByLabelText(/^Flat, \d+ min/);

/** Refuses each request for which `isRefused` holds, and answers the others with `routeFields`. */
function createRefusingServer(code, isRefused, routeFields) {
  const server = createInMemoryServer();
  server.router.handle('post', '/v1/routes', ({ body }) => {
    if (isRefused(body)) throw new Refusal(422, code);
    return createFakeRoute({ mode: body.mode, ...routeFields });
  });
  return server;
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

describe('a Planner without a route', () => {
  it('offers to allow unpaved ways when no paved route exists', async () => {
    const server = createRefusingServer('NO_PAVED_ROUTE', ({ avoidUnpaved }) => avoidUnpaved);
    await renderPlanner({ server, settings: { avoidUnpaved: true } });

    await pressButton('Allow unpaved');

    expect(await findRoutes()).toBeOnTheScreen();
  });

  it('offers Undo when an avoided stretch is the only way', async () => {
    const hardStretches = [{ kind: 'stretch', startM: 0, endM: 90, riskBand: 4, reasons: [] }];
    const server = createRefusingServer(
      'NO_ROUTE',
      (request) => request.avoidedStretches.length > 0,
      { hardStretches },
    );
    await renderPlanner({ server });
    await pressButton('Details');
    await pressButton('Avoid Busy road');
    await screen.findByText('No way around it');

    await pressButton('Undo');

    expect(await findRoutes()).toBeOnTheScreen();
  });

  it('asks for a starting point without location permission', async () => {
    const location = Object.assign(new FakeLocation(), { permission: 'denied' });
    await renderPlanner({ services: { location } });
    await screen.findByText('Your location isn’t available');

    await pressButton(/^Starting point/);
    await pickPlace('Harbour Park');

    expect(await findRoutes()).toBeOnTheScreen();
  });

  it('names the place outside coverage and the covered cities', async () => {
    const location = new FakeLocation();
    location.lastFix.lat = 48.85;
    const server = createRefusingServer('OUTSIDE_COVERAGE', () => true);

    await renderPlanner({ server, services: { location } });

    expect(
      await screen.findByText('Your location is off the map. Calmlane covers Helsinki.'),
    ).toBeOnTheScreen();
  });

  it('names the city of a starting point that is not in the destination’s', async () => {
    const location = new FakeLocation();
    Object.assign(location.lastFix, { lat: 52.52, lng: 13.4 });
    const server = createRefusingServer('OUTSIDE_COVERAGE', () => true);
    const { regions } = server.planning;
    regions.push({ ...regions[0], id: 'berlin', name: 'Berlin', bbox: [13, 52, 14, 53] });

    await renderPlanner({ server, services: { location } });

    expect(
      await screen.findByText('Routes stay within one city, and this one starts in Berlin.'),
    ).toBeOnTheScreen();
  });

  it('plans again by itself when the connection returns', async () => {
    const { services } = await renderPlanner();
    await findRoutes();
    act(() => services.connectivity.setOnline(false));
    await pressButton('Swap starting point and destination');
    await screen.findByText('No connection');

    act(() => services.connectivity.setOnline(true));

    expect(await findRoutes()).toBeOnTheScreen();
  });

  it('offers no Start when both endpoints are one place', async () => {
    const server = createInMemoryServer();
    server.planning.fakeRouter.routes.safe.distanceM = 0;

    await renderPlanner({ server });

    expect(await screen.findByText('You’re already there')).toBeOnTheScreen();
    expect(screen.queryByText('Start')).not.toBeOnTheScreen();
  });
});
