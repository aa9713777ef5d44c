import { act, screen, userEvent } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { BackHandler, Platform } from 'react-native';

import { FakeLocation } from '../../../test/fakes/fake-location.ts';
import { FakeMapView } from '../../../test/fakes/FakeMapView.tsx';
import { getMapProps } from '../../../test/get-map-props.ts';
import { pressButton, renderPlanner } from '../../../test/planning-actions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createFakePlan, parseFakePath, rideAlong } from '../../../test/test-ride.ts';
import { startTestRuntime } from '../../../test/test-runtime.ts';

jest.mock('expo-keep-awake');

async function openNavigation(path) {
  const app = await renderApp();
  await act(() => app.runtime.ride.startRide(createFakePlan()));
  await act(() => rideAlong(app, path));
  return app;
}

async function renderAfterKill() {
  const app = await startTestRuntime();
  await app.runtime.ride.startRide(createFakePlan());
  await rideAlong(app, '0,0 0,500');
  app.runtime.stop();
  return renderApp({ services: app.services });
}

afterEach(() => jest.restoreAllMocks());

describe('Navigation', () => {
  it('shows the next maneuver', async () => {
    await openNavigation('0,0 0,880');

    expect(screen.getByLabelText('120 m, Turn right onto Canal Road')).toBeOnTheScreen();
  });

  it('keeps the screen on', async () => {
    await openNavigation('0,0');

    expect(useKeepAwake).toHaveBeenCalled();
  });

  it('unmounts the map of the screen that it covers', async () => {
    await openNavigation('0,0');

    expect(screen.UNSAFE_getAllByType(FakeMapView)).toHaveLength(1);
  });

  it('colours only the part of the route ahead', async () => {
    await openNavigation('0,0 0,500');

    const [, firstLineAhead] = getMapProps().lines;

    expect(firstLineAhead.points[0].lat).toBeCloseTo(parseFakePath('0,500')[0].lat, 5);
  });

  it('leaves the camera to the rider after a pan', async () => {
    const app = await openNavigation('0,0 0,100');
    const { id } = getMapProps().camera;

    act(() => getMapProps().onPan());
    await act(() => rideAlong(app, '0,100 0,200'));

    expect(getMapProps().camera.id).toBe(id);
  });

  it('returns to the course-up view on Recenter', async () => {
    const app = await openNavigation('0,0 0,900');
    act(() => getMapProps().onPan());
    await act(() => rideAlong(app, '0,900 0,1000 100,1000'));

    await pressButton('Recenter');

    expect(getMapProps().camera).toMatchObject({ heading: expect.closeTo(90, 0), pitch: 55 });
  });

  it('says when there is no way around a blocked way', async () => {
    const { server } = await openNavigation('0,0 0,100');
    server.router.refuse('post', '/v1/routes', 422, 'NO_ROUTE');

    await pressButton('Route options');
    await pressButton('Way blocked');

    expect(await screen.findByText('There’s no other way from here.')).toBeOnTheScreen();
  });

  it('opens Trip summary after End is confirmed', async () => {
    await openNavigation('0,0 0,500');

    await pressButton('End');
    await pressButton('End and save');

    expect(await screen.findByRole('button', { name: 'Done' })).toBeOnTheScreen();
  });

  it('asks before Android’s back button ends the ride', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openNavigation('0,0 0,500');

    act(() => void addListener.mock.lastCall[1]());

    expect(await screen.findByText('End this ride?')).toBeOnTheScreen();
  });

  it('explains why Start needs a precise location', async () => {
    const location = Object.assign(new FakeLocation(), { permission: 'approximate' });
    await renderPlanner({ services: { location } });

    await pressButton('Start');

    expect(await screen.findByText('Turn on precise location')).toBeOnTheScreen();
  });
});

describe('an interrupted ride', () => {
  it.each([
    ['Resume ride', 'End'],
    ['End and save', 'Done'],
  ])('leads from "%s" to the screen with "%s"', async (answer, expectedButton) => {
    await renderAfterKill();

    await userEvent.press(screen.getByRole('button', { name: answer }));

    expect(await screen.findByRole('button', { name: expectedButton })).toBeOnTheScreen();
  });
});
