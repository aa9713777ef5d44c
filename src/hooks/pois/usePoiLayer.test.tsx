import { act, fireEvent, screen } from '@testing-library/react-native';

import { getMapProps } from '../../../test/get-map-props.ts';
import { renderApp } from '../../../test/render-app.tsx';

const CENTER = { lat: 60.17, lng: 24.945 };
const VIEWPORT = { bbox: [24.94, 60.165, 24.95, 60.175], center: CENTER, zoom: 15 };

const STAND = {
  ...CENTER,
  id: 'n1',
  category: 'parking',
  name: '',
  extra: { capacity: 24, isCovered: true, hasFee: false, openingHours: '24/7' },
};

const STATION = {
  id: 'n2',
  category: 'rental',
  lat: 60.173,
  lng: 24.945,
  name: 'Market',
  extra: { freeBikes: 7, freeBikesAt: new Date(Date.now() - 7_500_000).toISOString() },
};

const moveMap = (viewport) => act(() => getMapProps().onViewportChange(viewport));
const toggleChip = (label: string) => fireEvent.press(screen.getByLabelText(label));

async function renderMap(items = [STAND, STATION]) {
  const testRuntime = await renderApp();
  testRuntime.server.pois.items = items;
  moveMap(VIEWPORT);
  return testRuntime;
}

describe('points of interest on the Map', () => {
  it('shows only the selected categories', async () => {
    await renderMap();
    toggleChip('Parking');
    toggleChip('Rental');
    await screen.findByLabelText('Bike rental: Market');

    toggleChip('Rental');

    expect(await screen.findByLabelText('Bike parking')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Bike rental: Market')).toBeNull();
  });

  it('opens the details of a pin', async () => {
    await renderMap();
    toggleChip('Parking');

    fireEvent.press(await screen.findByLabelText('Bike parking'));

    for (const text of ['24 bikes', 'Covered', 'Free', 'Always open']) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  it('shows the free bikes of a station with their age', async () => {
    await renderMap();
    toggleChip('Rental');

    fireEvent.press(await screen.findByLabelText('Bike rental: Market'));

    expect(await screen.findByText('7 bikes available · 2 hours ago')).toBeOnTheScreen();
  });

  it('plans a route to a pin', async () => {
    const { server } = await renderMap();
    toggleChip('Parking');
    fireEvent.press(await screen.findByLabelText('Bike parking'));

    fireEvent.press(screen.getByText('Route here'));

    await screen.findByLabelText(/^Safety score/);
    expect(server.planning.fakeRouter.requests[0].destination).toEqual(CENTER);
  });

  it('zooms in on a pressed cluster', async () => {
    await renderMap([STAND, { ...STAND, id: 'n3', lat: 60.1701 }]);
    toggleChip('Parking');

    fireEvent.press(await screen.findByLabelText('2 places'));

    expect(getMapProps().camera.zoom).toBe(17);
  });

  it('keeps the last pins with their time when a request fails', async () => {
    const { server } = await renderMap();
    toggleChip('Parking');
    await screen.findByLabelText('Bike parking');
    server.router.refuse('get', '/v1/pois', 503, 'SERVICE_UNAVAILABLE');

    moveMap({ ...VIEWPORT, bbox: [24.9, 60.1, 25, 60.2], zoom: 12 });

    expect(await screen.findByText(/Last updated/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Bike parking')).toBeOnTheScreen();
  });

  it('says that places are unavailable without a last value', async () => {
    const { services } = await renderMap();
    act(() => services.connectivity.setOnline(false));

    toggleChip('Parking');

    expect(await screen.findByText('Places are unavailable right now.')).toBeOnTheScreen();
  });

  it('falls back to an offline pack', async () => {
    const { runtime, services } = await renderMap([]);
    jest.spyOn(runtime.packs, 'listPois').mockResolvedValue([STAND]);
    act(() => services.connectivity.setOnline(false));

    toggleChip('Parking');

    expect(await screen.findByLabelText('Bike parking')).toBeOnTheScreen();
  });
});
