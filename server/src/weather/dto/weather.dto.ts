import { ApiProperty } from '@nestjs/swagger';

import { WEATHER_CODES, type WeatherCode } from '../weather-code.ts';

/** A value that the feed lacks is null. Concentrations are in µg/m³. */
export class WeatherSnapshotDto {
  at!: Date;
  tempC!: number;

  /** Millimetres per hour, from `at` on. */
  precipMm!: number | null;

  windKph!: number | null;

  @ApiProperty({ enum: WEATHER_CODES })
  code!: WeatherCode;

  isDaylight!: boolean;

  /** European Air Quality Index, from 1 (good) to 6 (extremely poor). */
  eaqi!: number | null;

  pm25!: number | null;
  pm10!: number | null;
  no2!: number | null;
  o3!: number | null;
}

/** The conditions at `fetchedAt`, with the forecast. */
export class WeatherDto extends WeatherSnapshotDto {
  /** When the feed last answered. It falls behind while the feed fails. */
  fetchedAt!: Date;

  hourly!: WeatherSnapshotDto[];
}
