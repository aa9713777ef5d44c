import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.ts';
import type { UserChangesDto } from './dto/user-changes.dto.ts';
import type { UserDto, UserPlan, UserRole } from './dto/user.dto.ts';

const USER_COLUMNS = `id, email, display_name AS "displayName",
  neighbourhood_id AS "neighbourhoodId", role, plan, xp,
  CASE WHEN streak_expires_at > now() THEN streak_days ELSE 0 END AS "streakDays",
  last_ride_date AS "lastRideDate", created_at AS "createdAt"`;

@Injectable()
export class UsersRepository {
  constructor(private readonly database: Database) {}

  async insertUser(email: string, displayName: string): Promise<UserDto> {
    const [user] = await this.database.query<UserDto>(
      `INSERT INTO users (email, display_name) VALUES ($1, $2) RETURNING ${USER_COLUMNS}`,
      [email, displayName],
    );
    return user;
  }

  findById(id: string): Promise<UserDto | undefined> {
    return this.database.queryFirst(`SELECT ${USER_COLUMNS} FROM users WHERE id = $1`, [id]);
  }

  findByEmail(email: string): Promise<UserDto | undefined> {
    return this.database.queryFirst(`SELECT ${USER_COLUMNS} FROM users WHERE email = $1`, [email]);
  }

  /** Serialises the transactions that change one rider's trips or delete the account. */
  async lockUser(id: string): Promise<void> {
    await this.database.query('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [id]);
  }

  async findZoneSecret(id: string): Promise<string | undefined> {
    const row = await this.database.queryFirst<{ secret: string }>(
      'SELECT zone_secret AS secret FROM users WHERE id = $1',
      [id],
    );
    return row?.secret;
  }

  async updateUser(id: string, { displayName, neighbourhoodId }: UserChangesDto): Promise<void> {
    await this.database.query(
      `UPDATE users
       SET display_name = coalesce($2, display_name),
           neighbourhood_id = CASE WHEN $3 THEN $4 ELSE neighbourhood_id END
       WHERE id = $1`,
      [id, displayName, neighbourhoodId !== undefined, neighbourhoodId],
    );
  }

  async deleteUser(id: string): Promise<void> {
    await this.database.query('DELETE FROM users WHERE id = $1', [id]);
  }

  async updateRole(id: string, role: UserRole): Promise<void> {
    await this.database.query('UPDATE users SET role = $2 WHERE id = $1', [id, role]);
  }

  async updatePlan(id: string, plan: UserPlan): Promise<void> {
    await this.database.query('UPDATE users SET plan = $2 WHERE id = $1', [id, plan]);
  }

  async addXp(id: string, xp: number): Promise<void> {
    await this.database.query('UPDATE users SET xp = xp + $2 WHERE id = $1', [id, xp]);
  }
}
