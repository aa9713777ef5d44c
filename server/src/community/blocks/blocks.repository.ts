import { Injectable } from '@nestjs/common';

import { Database } from '../../database/database.ts';
import type { BlockedRiderDto } from '../dto/blocked-rider.dto.ts';

const MAX_LISTED_COUNT = 1000;

@Injectable()
export class BlocksRepository {
  constructor(private readonly database: Database) {}

  listBlockedRiders(blockerId: string): Promise<BlockedRiderDto[]> {
    return this.database.query(
      `SELECT id, display_name AS "displayName" FROM blocks JOIN users ON id = blocked_id
       WHERE blocker_id = $1 ORDER BY display_name, id LIMIT $2`,
      [blockerId, MAX_LISTED_COUNT],
    );
  }

  async insertBlock(blockerId: string, blockedId: string): Promise<void> {
    await this.database.query(
      'INSERT INTO blocks (blocker_id, blocked_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [blockerId, blockedId],
    );
  }

  async deleteBlock(blockerId: string, blockedId: string): Promise<void> {
    await this.database.query('DELETE FROM blocks WHERE blocker_id = $1 AND blocked_id = $2', [
      blockerId,
      blockedId,
    ]);
  }
}
