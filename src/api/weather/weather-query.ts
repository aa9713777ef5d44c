import type { FetchQueryOptions, Query, QueryClient } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { measureDistanceM } from '../../../core/geo/distance.ts';
import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { getWeatherCell } from '../../../core/weather/weather-cell.ts';
import { readData, type ApiClient, type Schemas } from '../api-client.ts';
import { PERSISTED_QUERY_OPTIONS } from '../query-persister.ts';

export const WEATHER_REFRESH_INTERVAL_MS = 10 * millisecondsInMinute;

/** Bounds the stored cache, to which a pan across a country adds many cells. */
const MAX_CACHED_CELL_COUNT = 12;
/** Reaches the adjacent cells. */
const MAX_FALLBACK_DISTANCE_M = 16_000;

export type Weather = Schemas['WeatherDto'];
export type WeatherSnapshot = Schemas['WeatherSnapshotDto'];

/** Only the grid cell of `position` leaves the phone. */
export function createWeatherQuery(api: ApiClient, position: LatLng): FetchQueryOptions<Weather> {
  const cell = getWeatherCell(position);
  return {
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['weather', cell],
    queryFn: ({ client }) => {
      removeOldestCells(client);
      return readData(api.GET('/v1/weather', { params: { query: cell } }));
    },
    staleTime: WEATHER_REFRESH_INTERVAL_MS,
  };
}

/** Returns the newest cached forecast for the cell of `position` or an adjacent one. */
export function findCachedWeather(queryClient: QueryClient, position: LatLng): Weather | undefined {
  const query = listNewestQueries(queryClient).find(
    ({ queryKey: [, cell] }) =>
      measureDistanceM(cell as LatLng, position) <= MAX_FALLBACK_DISTANCE_M,
  );
  return query?.state.data as Weather | undefined;
}

function removeOldestCells(queryClient: QueryClient): void {
  for (const { queryKey } of listNewestQueries(queryClient).slice(MAX_CACHED_CELL_COUNT)) {
    queryClient.removeQueries({ queryKey, type: 'inactive' });
  }
}

function listNewestQueries(queryClient: QueryClient): Query[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: ['weather'], predicate: ({ state }) => state.data !== undefined })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
}
