import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.ts';

@Injectable()
export class EntitlementsRepository {
  constructor(private readonly database: Database) {}

  async hasPlusEndedAfter(userId: string, time: Date): Promise<boolean> {
    const row = await this.database.queryFirst(
      'SELECT 1 FROM users WHERE id = $1 AND plus_ended_at > $2',
      [userId, time],
    );
    return row !== undefined;
  }
}
