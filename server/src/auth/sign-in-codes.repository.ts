import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.ts';

interface UsableCode {
  id: string;
  codeHash: Buffer;
  failureCount: number;
}

interface RequestCounts {
  addressCount: number;
  ipCount: number;
}

@Injectable()
export class SignInCodesRepository {
  constructor(private readonly database: Database) {}

  async countRequests(email: string, ipHash: Buffer, since: Date): Promise<RequestCounts> {
    const [counts] = await this.database.query<RequestCounts>(
      `SELECT count(*) FILTER (WHERE email = $1)::integer AS "addressCount",
         count(*) FILTER (WHERE ip_hash = $2)::integer AS "ipCount"
       FROM sign_in_codes WHERE (email = $1 OR ip_hash = $2) AND created_at > $3`,
      [email, ipHash, since],
    );
    return counts;
  }

  /** Returns the id of a row that counts towards the limits but holds no code yet. */
  async insertRequest(email: string, ipHash: Buffer, createdAt: Date): Promise<string> {
    const [{ id }] = await this.database.query<{ id: string }>(
      'INSERT INTO sign_in_codes (email, ip_hash, created_at) VALUES ($1, $2, $3) RETURNING id',
      [email, ipHash, createdAt],
    );
    return id;
  }

  async deleteRequest(id: string): Promise<void> {
    await this.database.query('DELETE FROM sign_in_codes WHERE id = $1', [id]);
  }

  /** Stores the code of one request, and revokes the address's earlier code. */
  async activateCode(id: string, email: string, codeHash: Buffer): Promise<void> {
    await this.database.query(
      `UPDATE sign_in_codes SET code_hash = CASE WHEN id = $1 THEN $3::bytea END WHERE email = $2`,
      [id, email, codeHash],
    );
  }

  lockCode(email: string, createdAfter: Date): Promise<UsableCode | undefined> {
    return this.database.queryFirst(
      `SELECT id, code_hash AS "codeHash", failure_count AS "failureCount" FROM sign_in_codes
       WHERE email = $1 AND code_hash IS NOT NULL AND created_at > $2 FOR UPDATE`,
      [email, createdAfter],
    );
  }

  async countFailure(id: string): Promise<void> {
    await this.database.query(
      'UPDATE sign_in_codes SET failure_count = failure_count + 1 WHERE id = $1',
      [id],
    );
  }

  async revokeCode(id: string): Promise<void> {
    await this.database.query('UPDATE sign_in_codes SET code_hash = NULL WHERE id = $1', [id]);
  }

  async deleteCodesOfUser(userId: string): Promise<void> {
    await this.database.query(
      'DELETE FROM sign_in_codes WHERE email = (SELECT email FROM users WHERE id = $1)',
      [userId],
    );
  }

  async deleteCodesBefore(cutoff: Date): Promise<void> {
    await this.database.query('DELETE FROM sign_in_codes WHERE created_at <= $1', [cutoff]);
  }
}
