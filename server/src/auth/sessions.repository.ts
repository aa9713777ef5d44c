import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.ts';
import type { SessionUser } from './session-user.ts';

@Injectable()
export class SessionsRepository {
  constructor(private readonly database: Database) {}

  async insertSession(tokenHash: Buffer, userId: string, expiresAt: Date): Promise<void> {
    await this.database.query(
      'INSERT INTO sessions (token_hash, user_id, expires_at) VALUES ($1, $2, $3)',
      [tokenHash, userId, expiresAt],
    );
  }

  findUser(tokenHash: Buffer): Promise<SessionUser | undefined> {
    return this.database.queryFirst(
      `SELECT users.id, users.role, users.plan
       FROM sessions JOIN users ON users.id = sessions.user_id
       WHERE token_hash = $1 AND expires_at > now()`,
      [tokenHash],
    );
  }

  async deleteSession(tokenHash: Buffer): Promise<void> {
    await this.database.query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
  }

  async deleteExpiredSessions(currentTime: Date): Promise<void> {
    await this.database.query('DELETE FROM sessions WHERE expires_at <= $1', [currentTime]);
  }
}
