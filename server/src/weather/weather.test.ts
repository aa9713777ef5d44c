import { addMinutes, getUnixTime } from 'date-fns';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { setUpTestFeed } from '../../test/test-feed.ts';
import { setUpTestServer } from '../../test/test-server.ts';

const FORECAST_PATH = '/v1/forecast';
const AIR_PATH = '/v1/air-quality';
const NOON = getUnixTime('2026-06-01T12:00:00Z');
const TIMES = [NOON, NOON + 3600, NOON + 7200];

const FORECAST = {
  current: {
    time: NOON + 900,
    interval: 900,
    temperature_2m: 18.4,
    precipitation: 0.2,
    wind_speed_10m: 11,
    weather_code: 61,
  },
  hourly: {
    time: TIMES,
    temperature_2m: [18, 19, 20],
    precipitation: [0, 0.6, 0],
    wind_speed_10m: [10, 12, 14],
    weather_code: [3, 80, 0],
  },
};

const AIR_QUALITY = {
  current: { time: NOON, interval: 3600, pm2_5: 7, pm10: 12, nitrogen_dioxide: 30, ozone: 55 },
  hourly: {
    time: TIMES.slice(1),
    pm2_5: [4, 4],
    pm10: [9, 9],
    nitrogen_dioxide: [8, 8],
    ozone: [50, 130],
  },
};

const feed = setUpTestFeed();
const server = setUpTestServer({
  environment: () => ({ WEATHER_FORECAST_URL: feed.url, WEATHER_AIR_QUALITY_URL: feed.url }),
});

// Each test asks for another grid cell, so that it starts with an empty cache.
let lat = 0;

const requestWeather = (lng = 13.4) => server.request.get('/v1/weather').query({ lat, lng });
const getWeather = async () => (await requestWeather().expect(200)).body;
const listForecastRequests = () => feed.requests.filter((url) => url.pathname === FORECAST_PATH);
const advanceMinutes = (minutes: number) => vi.setSystemTime(addMinutes(Date.now(), minutes));

beforeEach(() => {
  lat += 1;
  feed.serveJson(FORECAST_PATH, FORECAST);
  feed.serveJson(AIR_PATH, AIR_QUALITY);
});
afterEach(() => vi.useRealTimers());

describe('GET /v1/weather', () => {
  it('returns the current weather and air to a guest', async () => {
    expect(await getWeather()).toMatchObject({
      at: '2026-06-01T12:15:00.000Z',
      tempC: 18.4,
      precipMm: 0.8,
      windKph: 11,
      code: 'rain',
      isDaylight: true,
      eaqi: 3,
      pm25: 7,
      pm10: 12,
      no2: 30,
      o3: 55,
    });
  });

  it('gives each hour the rain that falls during it', async () => {
    const { hourly } = await getWeather();
    expect(hourly).toMatchObject([{ precipMm: 0.6 }, { precipMm: 0 }, { precipMm: null }]);
  });

  it('joins the air readings to the forecast by time', async () => {
    expect((await getWeather()).hourly).toMatchObject([{ eaqi: 3 }, { eaqi: 1 }, { eaqi: 4 }]);
  });

  it('sends the feed a grid cell instead of the position', async () => {
    await requestWeather(13.41937);
    expect(feed.requests.map((url) => url.searchParams.get('longitude'))).toEqual(['13.4', '13.4']);
  });

  it('refuses a longitude out of range', async () => {
    expect((await requestWeather(181)).status).toBe(400);
  });
});

describe('null values in the feed', () => {
  it('leaves out an hour without a temperature', async () => {
    const hourly = { ...FORECAST.hourly, temperature_2m: [18, null, 20] };
    feed.serveJson(FORECAST_PATH, { ...FORECAST, hourly });
    expect((await getWeather()).hourly).toMatchObject([{ tempC: 18 }, { tempC: 20 }]);
  });

  it('reports a missing value as unknown, not as zero', async () => {
    const nulls = { precipitation: null, wind_speed_10m: null, weather_code: null };
    feed.serveJson(FORECAST_PATH, { ...FORECAST, current: { ...FORECAST.current, ...nulls } });
    expect(await getWeather()).toMatchObject({ precipMm: null, windKph: null, code: 'unknown' });
  });

  it("uses the hour's forecast without a current temperature", async () => {
    const current = { ...FORECAST.current, temperature_2m: null };
    feed.serveJson(FORECAST_PATH, { ...FORECAST, current });
    expect((await getWeather()).tempC).toBe(18);
  });

  it('computes the index from the remaining pollutants', async () => {
    const current = { ...AIR_QUALITY.current, nitrogen_dioxide: null };
    feed.serveJson(AIR_PATH, { ...AIR_QUALITY, current });
    expect(await getWeather()).toMatchObject({ no2: null, eaqi: 2 });
  });
});

describe('the weather cache', () => {
  it('shares one feed request between concurrent riders in a cell', async () => {
    await Promise.all([13.37, 13.4, 13.44].map((lng) => requestWeather(lng)));
    expect(listForecastRequests()).toHaveLength(1);
  });

  it.each([
    [1, 10],
    [2, 16],
  ])('has made %d feed requests after %d minutes', async (expected, minutes) => {
    await requestWeather();
    advanceMinutes(minutes);
    await requestWeather();
    expect(listForecastRequests()).toHaveLength(expected);
  });
});

describe('a failing feed', () => {
  it.each([
    ['never answers', () => new Promise<Response>(() => undefined)],
    ['refuses', () => Response.json({ error: true }, { status: 429 })],
    ['sends HTML', () => new Response('<html></html>')],
    ['sends truncated JSON', () => new Response('{"current":')],
    ['sends another shape', () => Response.json({ ...FORECAST, hourly: { time: 'noon' } })],
  ])('gives WEATHER_UNAVAILABLE when it %s', async (_title, handler) => {
    feed.handlers.set(FORECAST_PATH, handler);
    const { body } = await requestWeather();
    expect(body).toMatchObject({ statusCode: 503, code: 'WEATHER_UNAVAILABLE' });
  });

  it('leaves the last value in place, with its time', async () => {
    const lastValue = await getWeather();
    feed.refuseRequests(FORECAST_PATH);
    advanceMinutes(60);
    expect(await getWeather()).toEqual(lastValue);
  });

  it('is not requested again at once', async () => {
    feed.refuseRequests(FORECAST_PATH);
    await requestWeather();
    await requestWeather();
    expect(listForecastRequests()).toHaveLength(1);
  });

  it('is used again after it recovers', async () => {
    feed.refuseRequests(FORECAST_PATH);
    await requestWeather();
    feed.serveJson(FORECAST_PATH, FORECAST);
    advanceMinutes(1);
    expect((await requestWeather()).status).toBe(200);
  });

  it('costs only the air readings when it is the air feed', async () => {
    feed.refuseRequests(AIR_PATH);
    expect(await getWeather()).toMatchObject({ tempC: 18.4, eaqi: null });
  });
});

describe('without a configured feed', () => {
  const unconfiguredServer = setUpTestServer();

  it('gives WEATHER_UNAVAILABLE', async () => {
    const { body } = await unconfiguredServer.request.get('/v1/weather?lat=52.5&lng=13.4');
    expect(body).toMatchObject({ statusCode: 503, code: 'WEATHER_UNAVAILABLE' });
  });
});
