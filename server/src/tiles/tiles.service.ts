import { Injectable } from '@nestjs/common';

import type { TileCoordinates } from '../../../core/tiles/tile-coordinates.ts';
import type { Tile } from './tile.ts';
import { TilesRepository } from './tiles.repository.ts';

@Injectable()
export class TilesService {
  constructor(private readonly repository: TilesRepository) {}

  findTile(coordinates: TileCoordinates): Promise<Tile | undefined> {
    return this.repository.findTile(coordinates);
  }
}
