import { millisecondsInHour } from 'date-fns/constants';

import type { Weather, WeatherSnapshot } from '../../api/weather/weather-query.ts';

const MIN_WET_PRECIP_MM = 0.1;

/**
 * Returns up to `hourCount` snapshots, starting with the one that holds at `time`. The list is
 * empty if the forecast does not cover `time`.
 */
export function listHours(weather: Weather, time: number, hourCount: number): WeatherSnapshot[] {
  const getOffset = ({ at }: WeatherSnapshot, from = time): number =>
    Math.ceil((Date.parse(at) - from) / millisecondsInHour);
  const forecast = weather.hourly.find((hour) => getOffset(hour) === 0);
  // Within their own hour, the current conditions are more exact than the forecast.
  const isCurrent = forecast
    ? getOffset(forecast, Date.parse(weather.at)) === 0
    : getOffset(weather) === 0;
  const first = isCurrent ? weather : forecast;
  if (!first) return [];

  const laterHours = weather.hourly.filter(
    (hour) => getOffset(hour) > 0 && getOffset(hour) < hourCount,
  );
  return [first, ...laterHours];
}

/** Like `listHours`, but falls back to the last conditions once the forecast has run out. */
export function listKnownHours(
  weather: Weather,
  time: number,
  hourCount: number,
): WeatherSnapshot[] {
  const hours = listHours(weather, time, hourCount);
  return hours.length > 0 ? hours : [weather];
}

export function getPrecipitationKind({ code }: WeatherSnapshot): 'rain' | 'snow' {
  return code === 'snow' ? 'snow' : 'rain';
}

export function isWet({ precipMm }: WeatherSnapshot): boolean {
  return precipMm !== null && precipMm >= MIN_WET_PRECIP_MM;
}
