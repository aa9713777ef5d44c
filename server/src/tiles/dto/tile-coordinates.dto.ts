import { IsInt, Max, Min } from 'class-validator';

import type { TileCoordinates } from '../../../../core/tiles/tile-coordinates.ts';
import { ParseNumber } from '../../common/transformers.ts';

const MAX_ZOOM = 22;
const MAX_TILE_INDEX = 2 ** MAX_ZOOM - 1;

export class TileCoordinatesDto implements TileCoordinates {
  @ParseNumber()
  @Min(0)
  @Max(MAX_ZOOM)
  @IsInt()
  z!: number;

  @ParseNumber()
  @Min(0)
  @Max(MAX_TILE_INDEX)
  @IsInt()
  x!: number;

  @ParseNumber()
  @Min(0)
  @Max(MAX_TILE_INDEX)
  @IsInt()
  y!: number;
}
