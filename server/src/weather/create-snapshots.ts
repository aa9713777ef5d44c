import { fromUnixTime } from 'date-fns';
import { secondsInHour } from 'date-fns/constants';
import { round } from 'es-toolkit';
import { getPosition } from 'suncalc';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import type { WeatherSnapshotDto } from './dto/weather.dto.ts';
import { computeEaqi, type Concentrations } from './eaqi.ts';
import type { AirQualitySeries, ForecastSeries } from './open-meteo.ts';
import { getWeatherCode } from './weather-code.ts';

interface Snapshots {
  /** Undefined if the feed has no temperature for the present. */
  current?: WeatherSnapshotDto;
  hourly: WeatherSnapshotDto[];
}

/** Joins the two feeds by time. An hour without a temperature is left out. */
export function createSnapshots(
  cell: LatLng,
  forecast: ForecastSeries,
  airQuality?: AirQualitySeries,
): Snapshots {
  function createSnapshot(
    row: ForecastSeries['current'],
    precipMm: number | null,
  ): WeatherSnapshotDto | undefined {
    if (row.temperature_2m === null) return undefined;
    const at = fromUnixTime(row.time);
    const concentrations = findConcentrations(airQuality, row.time);
    return {
      at,
      tempC: row.temperature_2m,
      precipMm,
      windKph: row.wind_speed_10m,
      code: getWeatherCode(row.weather_code),
      isDaylight: getPosition(at, cell.lat, cell.lng).altitude > 0,
      eaqi: computeEaqi(concentrations),
      ...concentrations,
    };
  }

  const { current, currentIntervalS, hourly: rows } = forecast;
  // The feed reports precipitation at the end of the hour in which it falls.
  const hourly = rows.map((row, index) =>
    createSnapshot(row, rows.at(index + 1)?.precipitation ?? null),
  );
  const currentPrecipMm =
    current.precipitation && round((current.precipitation * secondsInHour) / currentIntervalS, 1);
  const currentHourIndex = rows.findIndex((row) => isWithinHour(current.time, row.time));
  return {
    current: createSnapshot(current, currentPrecipMm) ?? hourly[currentHourIndex],
    hourly: hourly.filter((snapshot) => snapshot !== undefined),
  };
}

function findConcentrations(series: AirQualitySeries | undefined, time: number): Concentrations {
  const rows = series ? [series.current, ...series.hourly] : [];
  const row = rows.find((each) => isWithinHour(time, each.time));
  return {
    pm25: row?.pm2_5 ?? null,
    pm10: row?.pm10 ?? null,
    no2: row?.nitrogen_dioxide ?? null,
    o3: row?.ozone ?? null,
  };
}

function isWithinHour(time: number, hourStart: number): boolean {
  return time >= hourStart && time < hourStart + secondsInHour;
}
