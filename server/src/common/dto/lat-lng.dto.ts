import { IsNumber, Max, Min } from 'class-validator';

import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import { ParseNumber } from '../transformers.ts';

/** A coordinate pair in a body or a query string. */
export class LatLngDto implements LatLng {
  @ParseNumber()
  @Min(-90)
  @Max(90)
  @IsNumber()
  lat!: number;

  @ParseNumber()
  @Min(-180)
  @Max(180)
  @IsNumber()
  lng!: number;
}
