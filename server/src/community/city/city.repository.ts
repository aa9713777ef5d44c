import { Injectable } from '@nestjs/common';
import { addDays, formatISO } from 'date-fns';

import { Database } from '../../database/database.ts';
import type { DayTotalDto } from '../../trips/dto/day-total.dto.ts';
import { DISTANCE_STEP_M } from '../../trips/privacy/create-shared-ride.ts';
import type { LeaderboardEntryDto } from '../dto/leaderboard.dto.ts';
import { HIDDEN_USER_IDS } from '../visibility-sql.ts';
import type { PeriodRange } from './periods.ts';

const LEADER_COUNT = 50;

// Rounded like a shared ride, because the growth of an exact total is the length of one ride.
const TOTAL_DISTANCE_M = `${DISTANCE_STEP_M}
  * round(coalesce(sum(counted_distance_m), 0)::numeric / ${DISTANCE_STEP_M})::float8`;

@Injectable()
export class CityRepository {
  constructor(private readonly database: Database) {}

  listLeaders(
    viewerId: string,
    neighbourhoodId: string,
    { start, end }: PeriodRange,
  ): Promise<LeaderboardEntryDto[]> {
    return this.database.query(
      `WITH ranking AS (
         SELECT id, display_name, distance_m, rank() OVER (ORDER BY distance_m DESC),
           row_number() OVER (ORDER BY distance_m DESC, id)
         FROM users, LATERAL (
           SELECT ${TOTAL_DISTANCE_M} AS distance_m FROM trips
           WHERE user_id = users.id AND started_at >= $3 AND started_at < $4
         ) totals
         WHERE neighbourhood_id = $2
       )
       SELECT id AS "userId", display_name AS "displayName", distance_m AS "distanceM",
         CASE WHEN distance_m > 0 THEN rank::integer END AS rank
       FROM ranking
       WHERE id = $1 OR (row_number <= $5 AND distance_m > 0 AND id NOT IN (${HIDDEN_USER_IDS}))
       ORDER BY row_number`,
      [viewerId, neighbourhoodId, start.toISOString(), end.toISOString(), LEADER_COUNT],
    );
  }

  /** `dayStarts` holds local midnights, each with its time zone. */
  listDayTotals(regionId: string, dayStarts: Date[]): Promise<DayTotalDto[]> {
    return this.database.query(
      `SELECT date, "rideCount", "distanceM"
       FROM unnest($2::date[], $3::timestamptz[], $4::timestamptz[]) AS days (date, starts, ends),
       LATERAL (
         SELECT coalesce(sum(ride_count), 0)::integer AS "rideCount",
           ${TOTAL_DISTANCE_M} AS "distanceM"
         FROM region_totals
         WHERE region_id = $1 AND quarter_hour >= starts AND quarter_hour < ends
       ) totals
       ORDER BY date`,
      [
        regionId,
        dayStarts.map((dayStart) => formatISO(dayStart, { representation: 'date' })),
        dayStarts.map((dayStart) => dayStart.toISOString()),
        dayStarts.map((dayStart) => addDays(dayStart, 1).toISOString()),
      ],
    );
  }
}
