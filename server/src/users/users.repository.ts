import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.ts';
import type { UserDto, UserPlan, UserRole } from './dto/user.dto.ts';

const USER_COLUMNS = `id, email, display_name AS "displayName",
  neighbourhood_id AS "neighbourhoodId", role, plan, xp, streak_days AS "streakDays",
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
