import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.ts';
import type { CountedRide } from './badges.ts';

interface Streak {
  days: number;
  lastRideDate?: string;
  expiresAt?: Date;
}

@Injectable()
export class ProgressRepository {
  constructor(private readonly database: Database) {}

  listCountedRides(userId: string): Promise<CountedRide[]> {
    return this.database.query(
      `SELECT id, ended_at AS "endedAt", local_date AS "localDate", time_zone AS "timeZone",
         counted_distance_m AS "countedDistanceM",
         climb_m::real * counted_distance_m / distance_m AS "climbM",
         safety_score AS "safetyScore"
       FROM trips WHERE user_id = $1 AND counted_distance_m > 0 ORDER BY local_date, started_at`,
      [userId],
    );
  }

  async listHazardReportTimes(userId: string): Promise<Date[]> {
    const rows = await this.database.query<{ createdAt: Date }>(
      `SELECT created_at AS "createdAt" FROM hazards
       WHERE reporter_id = $1 AND status <> 'hidden' ORDER BY created_at`,
      [userId],
    );
    return rows.map(({ createdAt }) => createdAt);
  }

  async updateStreak(userId: string, { days, lastRideDate, expiresAt }: Streak): Promise<void> {
    await this.database.query(
      'UPDATE users SET streak_days = $2, last_ride_date = $3, streak_expires_at = $4 WHERE id = $1',
      [userId, days, lastRideDate, expiresAt],
    );
  }
}
