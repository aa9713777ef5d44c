import type { WeatherState } from '../../api/weather/useWeather.ts';
import type { WeatherSnapshot } from '../../api/weather/weather-query.ts';
import {
  describeAir,
  describeOutlook,
  OUTLOOK_HOUR_COUNT,
} from '../../utils/weather/describe-weather.ts';
import { listKnownHours } from '../../utils/weather/forecast.ts';
import { formatReadingTime, formatTemperature } from '../../utils/weather/format-weather.ts';
import { useCurrentTime } from '../common/useCurrentTime.ts';
import { useSettings } from '../common/useSettings.ts';

export interface WeatherSummary {
  snapshot: WeatherSnapshot;
  temperature: string;
  /** The outlook, or the time of a stale value. */
  headline: string;
  air: string;
}

export function useWeatherSummary({ weather, isStale }: WeatherState): WeatherSummary | undefined {
  const { units } = useSettings();
  const currentTime = useCurrentTime();
  if (!weather) return undefined;

  const hours = listKnownHours(weather, currentTime, OUTLOOK_HOUR_COUNT);
  const [snapshot] = hours;
  return {
    snapshot,
    temperature: formatTemperature(snapshot.tempC, units),
    headline: isStale ? formatReadingTime(weather.fetchedAt, currentTime) : describeOutlook(hours),
    air: describeAir(snapshot.eaqi),
  };
}
