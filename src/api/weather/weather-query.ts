import type { FetchQueryOptions } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { getWeatherCell } from '../../../core/weather/weather-cell.ts';
import { readData, type ApiClient, type Schemas } from '../api-client.ts';
import { PERSISTED_QUERY_OPTIONS } from '../query-persister.ts';

export const WEATHER_REFRESH_INTERVAL_MS = 10 * millisecondsInMinute;

export type Weather = Schemas['WeatherDto'];
export type WeatherSnapshot = Schemas['WeatherSnapshotDto'];

/** Only the grid cell of `position` leaves the phone. */
export function createWeatherQuery(api: ApiClient, position: LatLng): FetchQueryOptions<Weather> {
  const cell = getWeatherCell(position);
  return {
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['weather', cell],
    queryFn: () => readData(api.GET('/v1/weather', { params: { query: cell } })),
    staleTime: WEATHER_REFRESH_INTERVAL_MS,
  };
}
