import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';

import type { Weather, WeatherSnapshot } from '../../src/api/weather/weather-query.ts';

const FORECAST_HOUR_COUNT = 120;

const FIXED_CONDITIONS: Omit<WeatherSnapshot, 'at'> = {
  tempC: 14,
  precipMm: 0,
  windKph: 12,
  code: 'partlyCloudy',
  isDaylight: true,
  eaqi: 2,
  pm25: 8,
  pm10: 17,
  no2: 21,
  o3: 54,
};

/** Five days of one fixed snapshot. `changesByHour` is keyed by hours after `fetchedAt`. */
export function createFakeWeather(
  changesByHour: Record<number, Partial<WeatherSnapshot>> = {},
  fetchedAt = new Date(),
): Weather {
  const hourly = Array.from({ length: FORECAST_HOUR_COUNT }, (_, index) => ({
    ...FIXED_CONDITIONS,
    at: addHours(startOfHour(fetchedAt), index).toISOString(),
    ...changesByHour[index],
  }));
  return { ...hourly[0], fetchedAt: fetchedAt.toISOString(), hourly };
}
