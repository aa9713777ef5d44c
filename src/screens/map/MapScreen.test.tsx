import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeLocation, SAMPLE_POSITION } from '../../../test/fakes/fake-location.ts';
import { FAKE_ORIGIN } from '../../../test/fakes/fake-router.ts';
import { getMapProps } from '../../../test/get-map-props.ts';
import { pickPlace, pressButton } from '../../../test/planning-actions.ts';
import { renderApp } from '../../../test/render-app.tsx';

const HARBOUR_PARK = { lat: 60.16, lng: 24.96 };

function renderWithoutLocation() {
  const location = Object.assign(new FakeLocation(), { permission: 'denied' });
  return renderApp({ services: { location } });
}

const waitForCenter = (center) =>
  waitFor(() => expect(getMapProps().camera.center).toEqual(center));

beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] }));

describe('position', () => {
  it('moves to the rider’s latest position when Locate is pressed', async () => {
    const { services } = await renderApp();
    await waitForCenter(SAMPLE_POSITION);
    act(() => services.location.emitFix({ ...HARBOUR_PARK, t: Date.now(), accuracyM: 5 }));

    await pressButton('Show my location');

    await waitForCenter(HARBOUR_PARK);
  });

  it('returns from a panned view to the rider after a ride', async () => {
    const { services } = await renderApp();
    await waitForCenter(SAMPLE_POSITION);
    act(() => getMapProps().onPan());
    await pressButton('Record a ride');
    await screen.findByRole('button', { name: 'End' });
    act(() => services.location.emitFix({ ...HARBOUR_PARK, t: Date.now(), accuracyM: 5 }));

    await pressButton('End');
    await pressButton('End without saving');

    await screen.findByRole('button', { name: 'Where to?' });
    await waitForCenter(HARBOUR_PARK);
  });

  it('leads to the system settings when location is denied', async () => {
    const { services } = await renderWithoutLocation();

    await pressButton('Turn on');
    await pressButton('Open settings');

    await waitFor(() => expect(services.openSystemSettings).toHaveBeenCalled());
  });

  it('offers the covered cities outside coverage', async () => {
    await renderApp();
    const paris = { center: { lat: 48.85, lng: 2.35 }, bbox: [2.34, 48.84, 2.36, 48.86], zoom: 15 };
    act(() => getMapProps().onViewportChange(paris));

    await pressButton('Helsinki');

    await waitForCenter(FAKE_ORIGIN);
  });
});

describe('search', () => {
  it('centres the map on a result when location is denied', async () => {
    await renderWithoutLocation();
    await pressButton('Where to?');

    await pickPlace('Harbour Park');

    expect(getMapProps().camera.center).toEqual(HARBOUR_PARK);
  });

  it('offers an earlier result before the rider types', async () => {
    await renderWithoutLocation();
    await pressButton('Where to?');
    await pickPlace('Harbour Park');

    await pressButton('Where to?');

    expect(screen.getByRole('button', { name: 'Harbour Park' })).toBeOnTheScreen();
  });

  it('marks a house number that is not mapped', async () => {
    const { server } = await renderApp();
    server.planning.places = [
      { kind: 'address', name: 'Canal Road 99', isApproximate: true, ...HARBOUR_PARK },
    ];
    await pressButton('Where to?');

    fireEvent.changeText(screen.getByRole('searchbox'), ' canal road 99 ');

    expect(await screen.findByText('Approximate position')).toBeOnTheScreen();
  });

  it('plans to Home once its address is set', async () => {
    await renderApp();
    await pressButton('Where to?');
    await pressButton('Home');
    await pickPlace('Harbour Park');

    await pressButton('Home');

    expect(await screen.findByLabelText('Destination: Home')).toBeOnTheScreen();
  });
});

describe('a dropped pin', () => {
  const position = { lat: 60.1701, lng: 24.9401 };

  async function dropPin(options) {
    const testRuntime = await renderApp(options);
    act(() => getMapProps().onLongPress(position));
    await screen.findByText('Linden Street');
    return testRuntime;
  }

  it('is routed to at its own position, not that of its street', async () => {
    const { server } = await dropPin();

    await pressButton('Route here');

    await screen.findByLabelText('Flat, 14 min');
    expect(server.planning.fakeRouter.requests[0].destination).toEqual(position);
  });

  it('is saved under the rider’s own name', async () => {
    await dropPin();
    await pressButton('Save');
    fireEvent.changeText(screen.getByLabelText('Name (optional)'), 'Climbing gym');

    await pressButton('Save');

    await pressButton('Where to?');
    expect(screen.getByRole('button', { name: 'Climbing gym' })).toBeOnTheScreen();
  });

  it('asks before a typed name is discarded', async () => {
    await dropPin();
    await pressButton('Save');
    fireEvent.changeText(screen.getByLabelText('Name (optional)'), 'Climbing gym');

    await pressButton('Close');

    expect(screen.getByText('Discard this name?')).toBeOnTheScreen();
  });
});
