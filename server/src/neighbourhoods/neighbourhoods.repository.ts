import { Injectable } from '@nestjs/common';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { Database } from '../database/database.ts';
import type { NeighbourhoodDto } from './dto/neighbourhood.dto.ts';

const MAX_RESULT_COUNT = 50;

const SELECT_NEIGHBOURHOODS = `SELECT neighbourhoods.id, neighbourhoods.name,
    region_id AS "regionId", regions.name AS "regionName", time_zone AS "timeZone"
  FROM neighbourhoods JOIN regions ON regions.id = region_id`;

@Injectable()
export class NeighbourhoodsRepository {
  constructor(private readonly database: Database) {}

  searchByIdPart(idPart: string, { lat, lng }: Partial<LatLng>): Promise<NeighbourhoodDto[]> {
    return this.database.query(
      `${SELECT_NEIGHBOURHOODS} WHERE strpos(neighbourhoods.id, $1) > 0
       ORDER BY (lat - $2) ^ 2 + ((lng - $3) * cosd($2)) ^ 2, neighbourhoods.name LIMIT $4`,
      [idPart, lat, lng, MAX_RESULT_COUNT],
    );
  }

  findById(id: string): Promise<NeighbourhoodDto | undefined> {
    return this.database.queryFirst(`${SELECT_NEIGHBOURHOODS} WHERE neighbourhoods.id = $1`, [id]);
  }

  findByRider(userId: string): Promise<NeighbourhoodDto | undefined> {
    return this.database.queryFirst(
      `${SELECT_NEIGHBOURHOODS}
       WHERE neighbourhoods.id = (SELECT neighbourhood_id FROM users WHERE id = $1)`,
      [userId],
    );
  }
}
