import { hash } from 'node:crypto';

import { Injectable } from '@nestjs/common';

import { PACK_FORMAT_VERSION } from '../../../core/packs/pack-format.ts';
import { Database } from '../database/database.ts';
import type { PackDto, PackVersionDto } from './dto/pack.dto.ts';

export interface NewPack extends Pick<PackDto, 'id' | 'name' | 'districts' | 'bbox'> {
  bytes: Uint8Array;
}

const CHUNK_BYTES = 512 * 1024;
const MAX_PACK_COUNT = 1000;

@Injectable()
export class PacksRepository {
  constructor(private readonly database: Database) {}

  listPacks(): Promise<PackDto[]> {
    return this.database.query(
      `SELECT packs.id, packs.name, regions.name AS "regionName", import_id AS "importId",
         districts, packs.bbox, size_bytes AS "sizeBytes", md5, format_version AS "formatVersion",
         data_date AS "dataDate", imported_at AS "updatedAt"
       FROM packs JOIN regions ON regions.id = region_id
       ORDER BY regions.name, packs.name LIMIT $1`,
      [MAX_PACK_COUNT],
    );
  }

  async findSizeBytes({ id, md5 }: PackVersionDto): Promise<number | undefined> {
    const pack = await this.database.queryFirst<Pick<PackDto, 'sizeBytes'>>(
      'SELECT size_bytes AS "sizeBytes" FROM packs WHERE id = $1 AND md5 = $2',
      [id, md5],
    );
    return pack?.sizeBytes;
  }

  /** Yields the bytes from `start` to `end`, both included. Throws if an import replaces the pack. */
  async *readBytes(
    { id, md5 }: PackVersionDto,
    start: number,
    end: number,
  ): AsyncGenerator<Buffer> {
    for (let index = Math.floor(start / CHUNK_BYTES); index * CHUNK_BYTES <= end; index++) {
      const chunk = await this.database.queryFirst<{ data: Buffer }>(
        `SELECT data FROM pack_chunks JOIN packs ON id = pack_id
         WHERE id = $1 AND md5 = $2 AND chunk_index = $3`,
        [id, md5, index],
      );
      if (!chunk) throw new Error(`Version ${md5} of pack ${id} was replaced during a download`);
      const offset = index * CHUNK_BYTES;
      yield chunk.data.subarray(Math.max(start - offset, 0), end + 1 - offset);
    }
  }

  async insertPack(regionId: string, { id, name, districts, bbox, bytes }: NewPack): Promise<void> {
    await this.database.query(
      `INSERT INTO packs (id, region_id, name, districts, bbox, format_version, size_bytes, md5)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)`,
      [id, regionId, name, districts, bbox, PACK_FORMAT_VERSION, bytes.length, hash('md5', bytes)],
    );
    for (let index = 0; index * CHUNK_BYTES < bytes.length; index++) {
      await this.database.query(
        'INSERT INTO pack_chunks (pack_id, chunk_index, data) VALUES ($1, $2, $3)',
        [id, index, bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES)],
      );
    }
  }
}
