import { HttpStatus, Injectable } from '@nestjs/common';
import { millisecondsInMinute } from 'date-fns/constants';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { getWeatherCell } from '../../../core/weather/weather-cell.ts';
import { ApiError } from '../common/api-error.ts';
import { InjectConfig, type ServerConfig } from '../config/server-config.ts';
import { FeedCache } from '../feeds/feed-cache.ts';
import { createSnapshots } from './create-snapshots.ts';
import type { WeatherDto } from './dto/weather.dto.ts';
import {
  AIR_QUALITY_ENDPOINT,
  createSeriesUrl,
  fetchSeries,
  FORECAST_ENDPOINT,
} from './open-meteo.ts';

const MAX_AGE_MS = 15 * millisecondsInMinute;

@Injectable()
export class WeatherService {
  private readonly forecasts = new FeedCache({
    name: 'weather forecast',
    maxAgeMs: MAX_AGE_MS,
    fetchValue: (url, signal) => fetchSeries(FORECAST_ENDPOINT, url, signal),
  });

  private readonly airQualities = new FeedCache({
    name: 'air quality',
    maxAgeMs: MAX_AGE_MS,
    fetchValue: (url, signal) => fetchSeries(AIR_QUALITY_ENDPOINT, url, signal),
  });

  constructor(@InjectConfig() private readonly config: ServerConfig) {}

  async getWeather(position: LatLng): Promise<WeatherDto> {
    const {
      WEATHER_FORECAST_URL: forecastUrl,
      WEATHER_AIR_QUALITY_URL: airUrl,
      WEATHER_API_KEY: apiKey,
    } = this.config;
    if (!forecastUrl) throw createUnavailableError('No weather feed is configured');

    const cell = getWeatherCell(position);
    const [forecast, airQuality] = await Promise.all([
      this.forecasts.getReading(createSeriesUrl(FORECAST_ENDPOINT, forecastUrl, cell, apiKey)),
      airUrl
        ? this.airQualities.getReading(createSeriesUrl(AIR_QUALITY_ENDPOINT, airUrl, cell, apiKey))
        : undefined,
    ]);
    if (!forecast) throw createUnavailableError('The weather feed failed');

    const { current, hourly } = createSnapshots(cell, forecast.value, airQuality?.value);
    if (!current) throw createUnavailableError('The weather feed has no current temperature');
    return { ...current, fetchedAt: forecast.fetchedAt, hourly };
  }
}

function createUnavailableError(message: string): ApiError {
  return new ApiError(HttpStatus.SERVICE_UNAVAILABLE, 'WEATHER_UNAVAILABLE', message);
}
