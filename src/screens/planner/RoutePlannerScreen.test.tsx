import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { measureDistanceM, offsetPoint } from '../../../core/geo/distance.ts';
import { measurePolyline } from '../../../core/geo/polyline.ts';
import { SAMPLE_POSITION } from '../../../test/fakes/fake-location.ts';
import { FAKE_DESTINATION, FAKE_ORIGIN } from '../../../test/fakes/fake-router.ts';
import { getMapProps } from '../../../test/get-map-props.ts';
import { pickPlace, pressButton, renderPlanner } from '../../../test/planning-actions.ts';
import { createInMemoryServer } from '../../../test/server/in-memory-server.ts';
import { ElevationChart } from '../../components/route/ElevationChart.tsx';

let server;
let routes;
let requests;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  server = createInMemoryServer();
  ({ routes, requests } = server.planning.fakeRouter);
});

const waitForRoutes = () => screen.findByLabelText('Flat, 14 min');

async function openPlanner(options) {
  const testRuntime = await renderPlanner({ server, ...options });
  await waitForRoutes();
  return testRuntime;
}

async function getLastRequest() {
  await waitForRoutes();
  return requests.at(-1);
}

describe('modes', () => {
  it('states how much less busy road Safe has than Fast', async () => {
    routes.safe.busyRoadM = 200;
    routes.fast.busyRoadM = 1700;
    await openPlanner({ settings: { defaultMode: 'fast' } });

    fireEvent.press(screen.getByRole('tab', { name: 'Safe, 12 min' }));

    expect(screen.getByText('1.5 km less on busy roads than the fast route')).toBeOnTheScreen();
  });

  it('plans the default mode first and then the others', async () => {
    await openPlanner({ settings: { defaultMode: 'flat' } });

    await waitFor(() =>
      expect(requests.map(({ mode }) => mode)).toEqual(['flat', 'safe', 'fast', 'cool']),
    );
  });

  it('shows another mode without waiting for the server', async () => {
    await openPlanner();

    fireEvent.press(screen.getByRole('tab', { name: 'Fast, 11 min' }));

    expect(screen.getByLabelText('Safety score 58 out of 100')).toBeOnTheScreen();
  });

  it('opens the upgrade prompt for a locked Cool and plans no route for it', async () => {
    server.entitlements.freeUntil = '2020-01-01';
    await openPlanner();

    fireEvent.press(screen.getByRole('tab', { name: 'Cool, part of Plus' }));

    expect(await screen.findByText('Calmlane Plus')).toBeOnTheScreen();
    expect(requests.map(({ mode }) => mode)).not.toContain('cool');
  });

  it('falls back to Safe when the default mode is locked', async () => {
    server.entitlements.freeUntil = '2020-01-01';

    await openPlanner({ settings: { defaultMode: 'cool' } });

    expect(screen.getByRole('tab', { name: 'Safe, 12 min' })).toBeSelected();
  });
});

describe('details', () => {
  beforeEach(async () => {
    routes.safe.hardStretches = [
      {
        kind: 'stretch',
        startM: 200,
        endM: 320,
        riskBand: 3,
        streetName: 'Linden Street',
        reasons: [],
      },
    ];
    await openPlanner();
    await pressButton('Details');
  });

  it('centres the map on a pressed hard stretch', async () => {
    await pressButton('Linden Street · 120 m');

    const stretchCenter = offsetPoint(FAKE_ORIGIN, 0, 260);
    expect(measureDistanceM(getMapProps().camera.center, stretchCenter)).toBeLessThan(1);
  });

  it('replans without an avoided stretch', async () => {
    await pressButton('Avoid Linden Street');

    const [{ polyline }] = (await getLastRequest()).avoidedStretches;
    expect(measurePolyline(polyline).lengthM).toBeCloseTo(120, 0);
  });

  it('allows an avoided stretch again after Undo', async () => {
    await pressButton('Avoid Linden Street');
    await waitForRoutes();

    await pressButton('Undo');

    expect((await getLastRequest()).avoidedStretches).toEqual([]);
  });

  it('marks the scrubbed point of the elevation chart on the map', () => {
    fireEvent(screen.UNSAFE_getByType(ElevationChart), 'scrub', 500);

    const { position } = getMapProps().markers.find(({ id }) => id === 'elevation-cursor');
    expect(measureDistanceM(position, offsetPoint(FAKE_ORIGIN, 0, 500))).toBeLessThan(1);
  });

  it('lists the directions', async () => {
    expect(await screen.findByText('Turn right onto Canal Road')).toBeOnTheScreen();
  });

  it('replans when Avoid unpaved is switched on', async () => {
    fireEvent(screen.getByLabelText('Avoid unpaved'), 'valueChange', true);

    expect(await getLastRequest()).toMatchObject({ avoidUnpaved: true });
  });
});

describe('waypoints', () => {
  beforeEach(() => openPlanner());

  it('swaps the origin and the destination', async () => {
    await pressButton('Swap starting point and destination');

    expect(await getLastRequest()).toMatchObject({
      origin: FAKE_DESTINATION,
      destination: SAMPLE_POSITION,
    });
  });

  it('visits the stops in the rider’s order', async () => {
    const pin = { lat: 60.1901, lng: 24.9301 };
    await pressButton('Route options');
    await pressButton('Add a stop');
    await pickPlace('Harbour Park');
    act(() => getMapProps().onLongPress(pin));
    await screen.findByText('North Station');
    await pressButton('Stop here on the way');

    await pressButton('Via 2 stops');
    await pressButton('Move North Station up');
    await pressButton('Close');

    expect((await getLastRequest()).stops).toEqual([pin, { lat: 60.16, lng: 24.96 }]);
  });
});

describe('options', () => {
  it('sends the current time when no departure is chosen', async () => {
    const startTime = Date.now();

    await openPlanner();

    expect(Date.parse(requests[0].departAt)).toBeGreaterThanOrEqual(startTime);
  });

  it('plans for the chosen departure time', async () => {
    const { services } = await openPlanner();
    const departure = new Date(Date.now() + 30 * 60_000);
    await pressButton('Route options');
    await pressButton('Departure time');

    fireEvent(screen.UNSAFE_getByType(services.TimePicker), 'confirm', departure);

    expect(new Date((await getLastRequest()).departAt).getMinutes()).toBe(departure.getMinutes());
  });

  it('plans for the chosen bike type', async () => {
    await openPlanner();
    await pressButton('Route options');

    fireEvent.press(screen.getByRole('radio', { name: 'Cargo bike' }));
    await pressButton('Close');

    expect(await getLastRequest()).toMatchObject({ bikeType: 'cargo' });
  });

  it('shares the route as a GPX file', async () => {
    const { services } = await openPlanner();
    await pressButton('Route options');

    await pressButton('Share as GPX');

    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      'Route-to-City-Library.gpx',
      expect.stringContaining('<trkpt lat="60.170000" lon="24.940000"'),
      'application/gpx+xml',
    );
  });
});
