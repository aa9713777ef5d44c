import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createGridTrack } from '../../../core/testing/timed-tracks.ts';
import { getMapProps } from '../../../test/get-map-props.ts';
import { pressButton } from '../../../test/planning-actions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createInMemoryServer } from '../../../test/server/in-memory-server.ts';
import type { Trip } from '../../api/trips/trip.ts';

// A list renders its batches on a timer, which must not fire outside `act`.
jest.useFakeTimers();

const TRIPS_TAB = { name: 'Tabs', params: { screen: 'Trips' } } as const;

async function renderTrip(name: 'TripSummary' | 'TripDetail', fields?: Partial<Trip>) {
  const server = createInMemoryServer();
  const trip = server.trips.addTrip(fields);
  return {
    trip,
    ...(await renderApp({
      server,
      user: { xp: 870 },
      route: { name, params: { tripId: trip.id } },
    })),
  };
}

const getReplayPosition = () => getMapProps().markers.find(({ id }) => id === 'replay')?.position;

async function typeCaption(caption: string) {
  await pressButton('Share to feed');
  fireEvent.changeText(await screen.findByLabelText('Caption (optional)'), caption);
}

describe('Trips', () => {
  it('lists a guest’s ride with a prompt to sign in', async () => {
    const { runtime } = await renderApp({ route: TRIPS_TAB });

    await act(() => runtime.trips.saveTrip({ id: 'trip', track: createGridTrack('0,0 1500,0') }));

    expect(await screen.findByRole('button', { name: /1\.5 km/ })).toHaveTextContent(
      /Syncs when you sign in/,
    );
  });

  it('adds an unsent ride to the weekly total', async () => {
    const server = createInMemoryServer();
    server.trips.addTrip();
    const { runtime, services } = await renderApp({ server, user: {}, route: TRIPS_TAB });
    await screen.findByText('1 ride');
    act(() => services.connectivity.setOnline(false));

    await act(() => runtime.trips.saveTrip({ id: 'trip', track: createGridTrack('0,0 1500,0') }));

    expect(await screen.findByText('3.5 km')).toBeOnTheScreen();
  });
});

describe('Trip summary', () => {
  it.each(['+20 XP', '130 XP to level 5', 'New badge: First ride'])('shows "%s"', async (text) => {
    await renderTrip('TripSummary');

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it.each([
    ['a missing score', { safetyScore: null }, /No safety score/],
    ['distance without XP', { countedDistanceM: 500 }, /1\.5 km earned no XP/],
  ])('explains %s', async (_, fields, expectedText) => {
    await renderTrip('TripSummary', fields);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('posts the ride with its caption', async () => {
    const { server, trip } = await renderTrip('TripSummary');
    await typeCaption('Sunny');

    await pressButton('Post ride');

    await screen.findByRole('button', { name: 'Open feed' });
    expect(server.community.posts).toMatchObject([{ tripId: trip.id, caption: 'Sunny' }]);
  });

  it('leads from a shared ride to the feed', async () => {
    await renderTrip('TripSummary', { shared: true });

    await pressButton('Open feed');

    expect(await screen.findByRole('radio', { name: 'Feed' })).toBeChecked();
  });

  it('keeps the caption when posting fails', async () => {
    const { server } = await renderTrip('TripSummary');
    server.router.refuse('put', '/v1/posts/{id}', 503, 'SERVICE_UNAVAILABLE');
    await typeCaption('Sunny');

    await pressButton('Post ride');

    await screen.findByText(/unavailable for a moment/);
    expect(screen.getByDisplayValue('Sunny')).toBeOnTheScreen();
  });

  it('asks before it discards a caption', async () => {
    await renderTrip('TripSummary');
    await typeCaption('Sunny');

    await pressButton('Close');

    expect(await screen.findByText('Discard your caption?')).toBeOnTheScreen();
  });
});

describe('Trip detail', () => {
  it('moves the rider to the scrubbed time', async () => {
    const { trip } = await renderTrip('TripDetail');

    fireEvent(await screen.findByLabelText('Replay position'), 'valueChange', 200);

    expect(getReplayPosition()?.lng).toBeCloseTo(trip.track[40].lng, 5);
  });

  it('replays at the chosen speed', async () => {
    const { trip } = await renderTrip('TripDetail');
    await pressButton('Replay speed: 30 times');

    fireEvent.press(screen.getByRole('button', { name: 'Play replay' }));
    act(() => jest.advanceTimersByTime(1000));

    expect(getReplayPosition()?.lng).toBeCloseTo(trip.track[20].lng, 5);
  });

  it('shares the track as GPX', async () => {
    const { services } = await renderTrip('TripDetail');

    await pressButton(/Share as GPX/);

    expect(services.sharing.shareFile).toHaveBeenCalledWith(
      expect.stringMatching(/\.gpx$/),
      expect.stringContaining('<trkpt'),
      expect.any(String),
    );
  });

  it('deletes the trip after a confirmation', async () => {
    const { server } = await renderTrip('TripDetail');
    await pressButton('Delete trip');

    await pressButton('Delete');

    await waitFor(() => expect(screen.queryByText('Delete trip')).not.toBeOnTheScreen());
    expect(server.trips.tripsById.size).toBe(0);
  });
});
