import { Injectable } from '@nestjs/common';

import type { Poi } from '../../../core/poi/poi.ts';
import { Database } from '../database/database.ts';

@Injectable()
export class PoisRepository {
  constructor(private readonly database: Database) {}

  listRegionPois(regionId: string): Promise<Poi[]> {
    return this.database.query(
      'SELECT id, category, lat, lng, name, extra FROM pois WHERE region_id = $1 ORDER BY id',
      [regionId],
    );
  }
}
