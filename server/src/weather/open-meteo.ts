import { z } from 'zod';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { fetchFeed } from '../feeds/fetch-feed.ts';

interface Endpoint<Variable extends string> {
  path: string;
  variables: readonly Variable[];
}

export const FORECAST_ENDPOINT = {
  path: '/v1/forecast',
  variables: ['temperature_2m', 'precipitation', 'wind_speed_10m', 'weather_code'],
} as const;

export const AIR_QUALITY_ENDPOINT = {
  path: '/v1/air-quality',
  variables: ['pm2_5', 'pm10', 'nitrogen_dioxide', 'ozone'],
} as const;

/** Counted from midnight UTC, so at least four days lie ahead. */
const FORECAST_DAY_COUNT = 5;

/** `time` is in epoch seconds. */
type Row<Variable extends string> = Record<Variable, number | null> & { time: number };

interface Series<Variable extends string> {
  current: Row<Variable>;
  /** The period that a sum in `current` covers. */
  currentIntervalS: number;
  hourly: Row<Variable>[];
}

export type ForecastSeries = Series<(typeof FORECAST_ENDPOINT.variables)[number]>;
export type AirQualitySeries = Series<(typeof AIR_QUALITY_ENDPOINT.variables)[number]>;

const measurement = z.number().nullable();
const bodySchema = z.object({
  current: z.object({ time: z.uint32(), interval: z.int().positive() }).catchall(measurement),
  hourly: z.object({ time: z.array(z.uint32()) }).catchall(z.array(measurement)),
});

/** `baseUrl` may be written with or without the endpoint's path. */
export function createSeriesUrl(
  { path, variables }: Endpoint<string>,
  baseUrl: string,
  cell: LatLng,
  apiKey?: string,
): string {
  const url = new URL(baseUrl);
  const basePath = url.pathname.replace(/\/$/, '');
  url.pathname = basePath.endsWith(path) ? basePath : basePath + path;

  const parameters = {
    latitude: cell.lat,
    longitude: cell.lng,
    current: variables.join(),
    hourly: variables.join(),
    forecast_days: FORECAST_DAY_COUNT,
    timeformat: 'unixtime',
    ...(apiKey && { apikey: apiKey }),
  };
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, String(value));
  return url.href;
}

export async function fetchSeries<Variable extends string>(
  { variables }: Endpoint<Variable>,
  url: string,
  signal: AbortSignal,
): Promise<Series<Variable>> {
  const { current, hourly } = await fetchFeed(url, bodySchema, signal);

  function createRow(time: number, getValue: (name: Variable) => number | null): Row<Variable> {
    const entries = variables.map((name) => [name, getValue(name) ?? null]);
    return { ...Object.fromEntries(entries), time } as Row<Variable>;
  }

  return {
    current: createRow(current.time, (name) => current[name]),
    currentIntervalS: current.interval,
    hourly: hourly.time.map((time, index) => createRow(time, (name) => hourly[name]?.[index])),
  };
}
