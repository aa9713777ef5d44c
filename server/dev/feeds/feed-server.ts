import type { Environment } from '../../src/config/parse-environment.ts';
import { AIR_QUALITY_ENDPOINT, FORECAST_ENDPOINT } from '../../src/weather/open-meteo.ts';
import { startLoopbackServer } from './loopback-server.ts';
import { createGbfsFiles, readSampleStations } from './synthetic-rentals.ts';
import { createSeriesBody, modelAirQuality, modelForecast } from './synthetic-weather.ts';

const MODELS_BY_PATH = new Map<string, typeof modelForecast>([
  [FORECAST_ENDPOINT.path, modelForecast],
  [AIR_QUALITY_ENDPOINT.path, modelAirQuality],
]);

interface FeedServer {
  /** The variables that point the application at this server. */
  environment: Environment;
  close: () => Promise<void>;
}

/** Serves synthetic weather and air, and bike counts for the sample region's rental stations. */
export async function startFeedServer(): Promise<FeedServer> {
  const stations = await readSampleStations();
  const { url, close } = await startLoopbackServer(({ origin, pathname, searchParams }) => {
    const model = MODELS_BY_PATH.get(pathname);
    const body = model
      ? createSeriesBody(model, Number(searchParams.get('longitude')))
      : createGbfsFiles(origin, stations)[pathname];
    return body ? Response.json(body) : new Response(null, { status: 404 });
  });

  return {
    environment: {
      WEATHER_FORECAST_URL: url,
      WEATHER_AIR_QUALITY_URL: url,
      GBFS_FEED_URLS: `${url}/gbfs.json`,
    },
    close,
  };
}
