import { Injectable } from '@nestjs/common';
import { sumBy } from 'es-toolkit';

import type { Poi } from '../../../core/poi/poi.ts';
import { Database } from '../database/database.ts';
import type { RegionDto } from './dto/region.dto.ts';
import type { Neighbourhood } from './neighbourhood.ts';

export const REGIONS_CHANNEL = 'regions_changed';

const ARTIFACT_CHUNK_BYTES = 4 * 1024 * 1024;

@Injectable()
export class RegionsRepository {
  constructor(private readonly database: Database) {}

  listRegions(): Promise<RegionDto[]> {
    return this.database.query(
      `SELECT id, import_id AS "importId", name, bbox, center, country_code AS "countryCode",
         driving_side AS "drivingSide", time_zone AS "timeZone", data_date AS "dataDate",
         has_elevation AS "hasElevation", has_tree_cover AS "hasTreeCover",
         has_crash_data AS "hasCrashData", imported_at AS "importedAt"
       FROM regions ORDER BY name`,
    );
  }

  /** Returns bytes that own their buffer, so typed arrays can view them without a copy. */
  async readArtifact(regionId: string, kind: string): Promise<Uint8Array> {
    const chunks = await this.database.query<{ data: Buffer }>(
      'SELECT data FROM region_artifacts WHERE region_id = $1 AND kind = $2 ORDER BY chunk_index',
      [regionId, kind],
    );
    const bytes = new Uint8Array(sumBy(chunks, ({ data }) => data.length));
    chunks.forEach(({ data }, index) => bytes.set(data, index * ARTIFACT_CHUNK_BYTES));
    return bytes;
  }

  /** Deletes the region's previous import and notifies every server. Call it in a transaction. */
  async replaceRegion(region: RegionDto): Promise<void> {
    // Concurrent imports of one region commit one after the other.
    await this.database.lockKey(`region:${region.id}`);
    await this.database.query('DELETE FROM regions WHERE id = $1', [region.id]);
    await this.database.query(
      `INSERT INTO regions (id, import_id, name, bbox, center, country_code, driving_side,
         time_zone, data_date, has_elevation, has_tree_cover, has_crash_data, imported_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)`,
      [
        region.id,
        region.importId,
        region.name,
        region.bbox,
        region.center,
        region.countryCode,
        region.drivingSide,
        region.timeZone,
        region.dataDate,
        region.hasElevation,
        region.hasTreeCover,
        region.hasCrashData,
        region.importedAt,
      ],
    );
    await this.database.sendNotification(REGIONS_CHANNEL, region.id);
  }

  async insertArtifact(regionId: string, kind: string, bytes: Uint8Array): Promise<void> {
    for (let index = 0; index * ARTIFACT_CHUNK_BYTES < bytes.length; index++) {
      const offset = index * ARTIFACT_CHUNK_BYTES;
      await this.database.query(
        'INSERT INTO region_artifacts (region_id, kind, chunk_index, data) VALUES ($1, $2, $3, $4)',
        [regionId, kind, index, bytes.subarray(offset, offset + ARTIFACT_CHUNK_BYTES)],
      );
    }
  }

  async insertPois(regionId: string, pois: Poi[]): Promise<void> {
    await this.database.query(
      `INSERT INTO pois (region_id, id, category, lat, lng, name, extra)
       SELECT $1, id, category, lat, lng, name, extra
       FROM jsonb_populate_recordset(NULL::pois, $2)`,
      [regionId, JSON.stringify(pois)],
    );
  }

  async insertNeighbourhoods(regionId: string, neighbourhoods: Neighbourhood[]): Promise<void> {
    await this.database.query(
      `INSERT INTO neighbourhoods (region_id, id, name, lat, lng)
       SELECT $1, id, name, lat, lng FROM jsonb_populate_recordset(NULL::neighbourhoods, $2)`,
      [regionId, JSON.stringify(neighbourhoods)],
    );
  }
}
