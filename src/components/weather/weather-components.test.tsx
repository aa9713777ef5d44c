import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeWeather } from '../../../test/fakes/fake-weather.ts';
import { renderScreen } from '../../../test/render-screen.tsx';
import { createInMemoryServer } from '../../../test/server/in-memory-server.ts';
import { WeatherCard } from './WeatherCard.tsx';
import { WeatherLine } from './WeatherLine.tsx';

const POSITION = { lat: 60.16941, lng: 24.94541 };
const CARD = <WeatherCard position={POSITION} />;

const getTime = (hours: number) => new Date(2026, 5, 1, hours, 5);

function renderWithForecast(element, changesByHour = {}, fetchedAt = getTime(12)) {
  const server = createInMemoryServer();
  server.weather.forecast = createFakeWeather(changesByHour, fetchedAt);
  return renderScreen(element, { server });
}

function renderWithoutFeed(element) {
  const server = createInMemoryServer();
  server.router.refuse('get', '/v1/weather', 503, 'WEATHER_UNAVAILABLE');
  return renderScreen(element, { server });
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(getTime(12).getTime()));
afterEach(() => jest.restoreAllMocks());

describe('WeatherCard', () => {
  it('shows the temperature, the outlook and the air', async () => {
    await renderWithForecast(CARD, { 3: { precipMm: 1 } });
    const label = 'Weather and air: 14°, Dry until 15:00, Air fair';
    expect(await screen.findByLabelText(label)).toBeOnTheScreen();
  });

  it('opens a sheet with the wind, the advice and the pollutants', async () => {
    await renderWithForecast(CARD, { 0: { eaqi: 4, no2: 72 } });

    fireEvent.press(await screen.findByText('Air poor'));

    for (const text of [/Wind 12 km\/h/, /easy pace/, 'PM2.5', 'PM10', 'NO₂', 'Ozone', '72']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows the last value with its time while the phone is offline', async () => {
    const { services } = await renderWithForecast(CARD);
    await screen.findByText('14°');

    act(() => services.connectivity.setOnline(false));

    expect(screen.getByLabelText(/14°, As of 12:05/)).toBeOnTheScreen();
  });

  it('shows the last value with its time when a refresh fails', async () => {
    const { runtime, server } = await renderWithForecast(CARD);
    await screen.findByText('14°');

    server.router.refuse('get', '/v1/weather', 503, 'WEATHER_UNAVAILABLE');
    await act(() => runtime.queryClient.invalidateQueries());

    expect(await screen.findByLabelText(/14°, As of 12:05/)).toBeOnTheScreen();
  });

  it("shows the time of an old value from the server's cache", async () => {
    await renderWithForecast(CARD, {}, getTime(9));
    expect(await screen.findByText('As of 09:05')).toBeOnTheScreen();
  });

  it('says that the weather is unavailable without a last value', async () => {
    await renderWithoutFeed(CARD);
    expect(await screen.findByText('Weather unavailable')).toBeOnTheScreen();
  });

  it('retries from its sheet', async () => {
    const { server } = await renderWithoutFeed(CARD);
    fireEvent.press(await screen.findByText('Weather unavailable'));
    server.router.handle('get', '/v1/weather', () => createFakeWeather({}, getTime(12)));

    fireEvent.press(screen.getByText('Try again'));

    expect(await screen.findByText('The air is fair')).toBeOnTheScreen();
  });
});

describe('WeatherLine', () => {
  it('shows the weather and air of the departure hour', async () => {
    const line = <WeatherLine position={POSITION} time={getTime(17).getTime()} />;
    await renderWithForecast(line, { 5: { tempC: 9, precipMm: 1.5, eaqi: 1 } });
    expect(await screen.findByText('9° · 1.5 mm · Air good')).toBeOnTheScreen();
  });

  it('says that the weather is unavailable without a last value', async () => {
    await renderWithoutFeed(<WeatherLine position={POSITION} />);
    expect(await screen.findByText('Weather unavailable')).toBeOnTheScreen();
  });
});
