import { Injectable } from '@nestjs/common';

import type { TileCoordinates } from '../../../core/tiles/tile-coordinates.ts';
import { Database } from '../database/database.ts';
import type { Tile } from './tile.ts';

@Injectable()
export class TilesRepository {
  constructor(private readonly database: Database) {}

  /** Where regions share a tile, returns the one with the most data. */
  findTile({ z, x, y }: TileCoordinates): Promise<Tile | undefined> {
    return this.database.queryFirst(
      `SELECT z, x, y, data FROM tiles WHERE z = $1 AND x = $2 AND y = $3
       ORDER BY octet_length(data) DESC LIMIT 1`,
      [z, x, y],
    );
  }

  async insertTiles(regionId: string, tiles: Tile[]): Promise<void> {
    for (const { z, x, y, data } of tiles) {
      await this.database.query(
        'INSERT INTO tiles (z, x, y, region_id, data) VALUES ($1, $2, $3, $4, $5)',
        [z, x, y, regionId, data],
      );
    }
  }
}
