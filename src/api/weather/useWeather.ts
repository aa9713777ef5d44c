import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { useCurrentTime } from '../../hooks/common/useCurrentTime.ts';
import { useIsOnline } from '../../hooks/common/useIsOnline.ts';
import { useRuntime } from '../../hooks/common/useRuntime.ts';
import {
  createWeatherQuery,
  findCachedWeather,
  WEATHER_REFRESH_INTERVAL_MS,
  type Weather,
} from './weather-query.ts';

/** Longer than the server's cache and the refresh interval together. */
const MAX_FRESH_AGE_MS = 30 * millisecondsInMinute;

export interface WeatherState {
  weather?: Weather;
  isLoading: boolean;
  /** `weather` is a last known value, because the network, the server or its feed is failing. */
  isStale: boolean;
  refresh: () => void;
}

export function useWeather(position: LatLng | undefined): WeatherState {
  const { api, queryClient } = useRuntime();
  const currentTime = useCurrentTime();
  const isOnline = useIsOnline();
  const { data, isPending, isError, refetch } = useQuery<Weather>({
    ...(position
      ? createWeatherQuery(api, position)
      : { queryKey: ['weather'], queryFn: skipToken }),
    placeholderData: keepPreviousData,
    refetchInterval: WEATHER_REFRESH_INTERVAL_MS,
  });

  const isOld = data !== undefined && currentTime - Date.parse(data.fetchedAt) > MAX_FRESH_AGE_MS;
  return {
    weather: isError && position ? findCachedWeather(queryClient, position) : data,
    isLoading: isPending,
    isStale: isError || isOld || !isOnline,
    refresh: () => void refetch(),
  };
}
