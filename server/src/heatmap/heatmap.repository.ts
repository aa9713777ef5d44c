import { Injectable } from '@nestjs/common';

import type { MatchedStreet } from '../../../core/graph/match-track.ts';
import { Database } from '../database/database.ts';
import type { HeatmapStreetDto } from './dto/heatmap-street.dto.ts';

/** A street with fewer riders could reveal one person's route. */
const MIN_RIDER_COUNT = 5;
const MAX_STREET_COUNT = 400;

export interface RiddenStreet extends MatchedStreet {
  regionId: string;
}

/**
 * Keeps each street's count of rides and of different riders. Both writes lock streets in the
 * order of their keys, so concurrent transactions cannot deadlock.
 */
@Injectable()
export class HeatmapRepository {
  constructor(private readonly database: Database) {}

  listMostRiddenStreets(regionId: string): Promise<HeatmapStreetDto[]> {
    return this.database.query(
      `SELECT name, polyline, ride_count AS "rideCount" FROM heatmap_streets
       WHERE region_id = $1 AND rider_count >= $2 ORDER BY ride_count DESC, key LIMIT $3`,
      [regionId, MIN_RIDER_COUNT, MAX_STREET_COUNT],
    );
  }

  async addRide(userId: string, streets: readonly RiddenStreet[]): Promise<void> {
    await this.database.query(
      `WITH streets AS (
         SELECT * FROM json_to_recordset($2) AS (key text, "regionId" text, name text, polyline json)
       ), riders AS (
         INSERT INTO heatmap_riders (user_id, key, ride_count) SELECT $1, key, 1 FROM streets
         ON CONFLICT (user_id, key) DO UPDATE SET ride_count = heatmap_riders.ride_count + 1
         RETURNING key, (ride_count = 1)::integer AS added_rider_count
       )
       INSERT INTO heatmap_streets (key, region_id, name, polyline, ride_count, rider_count)
       SELECT key, "regionId", name, polyline, 1, added_rider_count
       FROM streets JOIN riders USING (key) ORDER BY key
       ON CONFLICT (key) DO UPDATE
       SET ride_count = heatmap_streets.ride_count + 1,
           rider_count = heatmap_streets.rider_count + excluded.rider_count`,
      [userId, JSON.stringify(streets)],
    );
  }

  /** Subtracts one trip, or every trip of the rider. Call it before the trips are deleted. */
  async removeRides(userId: string, tripId?: string): Promise<void> {
    const removals = await this.database.query<{ key: string; count: number }>(
      `SELECT key, count FROM heatmap_streets JOIN (
         SELECT key, count(*)::integer
         FROM trips JOIN trip_geometries ON trip_id = id, unnest(street_keys) AS key
         WHERE user_id = $1 AND ($2::uuid IS NULL OR id = $2) GROUP BY key
       ) removals USING (key)
       ORDER BY key FOR UPDATE OF heatmap_streets`,
      [userId, tripId],
    );
    await this.database.query(
      `WITH riders AS (
         UPDATE heatmap_riders SET ride_count = ride_count - removals.count
         FROM json_to_recordset($2) AS removals (key text, count integer)
         WHERE user_id = $1 AND heatmap_riders.key = removals.key
         RETURNING removals.*, (ride_count = 0)::integer AS removed_rider_count
       )
       UPDATE heatmap_streets
       SET ride_count = ride_count - riders.count, rider_count = rider_count - removed_rider_count
       FROM riders WHERE heatmap_streets.key = riders.key`,
      [userId, JSON.stringify(removals)],
    );
    await this.database.query(
      `WITH riders AS (
         DELETE FROM heatmap_riders WHERE user_id = $1 AND ride_count = 0 RETURNING key
       )
       DELETE FROM heatmap_streets WHERE key IN (SELECT key FROM riders) AND ride_count = 0`,
      [userId],
    );
  }
}
