import { Injectable } from '@nestjs/common';

import type { TimeRange } from '../../../core/trips/counted-distance.ts';
import { createPage, type Page, type PageRow } from '../common/page.ts';
import { Database } from '../database/database.ts';
import type { DayTotalDto } from './dto/day-total.dto.ts';
import type { TripDto, TripOverviewDto } from './dto/trip.dto.ts';

const PAGE_SIZE = 20;

const TRIP_TABLES = 'trips JOIN trip_geometries ON trip_id = trips.id';
const OVERVIEW_COLUMNS = `id, user_id AS "userId", mode, route_id AS "routeId",
  started_at AS "startedAt", ended_at AS "endedAt", time_zone AS "timeZone",
  local_date AS "localDate", distance_m AS "distanceM", counted_distance_m AS "countedDistanceM",
  duration_s AS "durationS", climb_m AS "climbM", safety_score AS "safetyScore", outline,
  EXISTS (SELECT FROM posts WHERE posts.trip_id = trips.id) AS shared`;
const TRIP_COLUMNS = `${OVERVIEW_COLUMNS}, track, stretches, elevation`;

export interface NewTrip extends Omit<TripDto, 'countedDistanceM' | 'climbM' | 'shared'> {
  regionId?: string;
  streetKeys: string[];
}

interface OverlappingTrip extends TimeRange {
  id: string;
  isEarlierUpload: boolean;
}

@Injectable()
export class TripsRepository {
  constructor(private readonly database: Database) {}

  async insertTrip(trip: NewTrip): Promise<void> {
    const { track, outline, stretches, elevation, streetKeys } = trip;
    await this.database.query(
      `INSERT INTO trips (id, user_id, region_id, mode, route_id, started_at, ended_at, time_zone,
         local_date, distance_m, duration_s, climb_m, safety_score)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)`,
      [
        trip.id,
        trip.userId,
        trip.regionId,
        trip.mode,
        trip.routeId,
        trip.startedAt,
        trip.endedAt,
        trip.timeZone,
        trip.localDate,
        trip.distanceM,
        trip.durationS,
        elevation?.climbM,
        trip.safetyScore,
      ],
    );
    // pg would send a JavaScript array as a PostgreSQL array.
    const jsonArrays = [track, outline, stretches].map((array) => JSON.stringify(array));
    await this.database.query(
      `INSERT INTO trip_geometries (trip_id, track, outline, stretches, elevation, street_keys)
       VALUES ($1, $2, $3, $4, $5, $6)`,
      [trip.id, ...jsonArrays, elevation, streetKeys],
    );
  }

  findTrip(userId: string, id: string): Promise<TripDto | undefined> {
    return this.database.queryFirst(
      `SELECT ${TRIP_COLUMNS} FROM ${TRIP_TABLES} WHERE user_id = $1 AND id = $2`,
      [userId, id],
    );
  }

  listOverviews(userId: string, cursor?: string): Promise<Page<TripOverviewDto>> {
    return this.readPage<TripOverviewDto>(OVERVIEW_COLUMNS, userId, cursor);
  }

  listTrips(userId: string, cursor?: string): Promise<Page<TripDto>> {
    return this.readPage<TripDto>(TRIP_COLUMNS, userId, cursor);
  }

  /** Returns the same rider's other trips that share time with the trip `id`. */
  listOverlappingTrips(id: string): Promise<OverlappingTrip[]> {
    return this.database.query(
      `SELECT other.id, other.upload_order < trip.upload_order AS "isEarlierUpload",
         (extract(epoch FROM other.started_at) * 1000)::float8 AS "startTime",
         (extract(epoch FROM other.ended_at) * 1000)::float8 AS "endTime"
       FROM trips trip JOIN trips other ON other.user_id = trip.user_id AND other.id <> trip.id
       WHERE trip.id = $1
         AND other.started_at < trip.ended_at AND trip.started_at < other.ended_at`,
      [id],
    );
  }

  listWeekTotals(userId: string, startDate: string): Promise<DayTotalDto[]> {
    return this.database.query(
      `SELECT $2::date + day_index AS date, count(id)::integer AS "rideCount",
         coalesce(sum(counted_distance_m), 0)::float8 AS "distanceM"
       FROM generate_series(0, 6) day_index
       LEFT JOIN trips
         ON user_id = $1 AND local_date = $2::date + day_index AND counted_distance_m > 0
       GROUP BY day_index ORDER BY day_index`,
      [userId, startDate],
    );
  }

  async updateCountedDistance(id: string, countedDistanceM: number): Promise<void> {
    await this.database.query('UPDATE trips SET counted_distance_m = $2 WHERE id = $1', [
      id,
      countedDistanceM,
    ]);
  }

  async clearStreetKeys(id: string): Promise<void> {
    await this.database.query("UPDATE trip_geometries SET street_keys = '{}' WHERE trip_id = $1", [
      id,
    ]);
  }

  async deleteTrip(id: string): Promise<void> {
    await this.database.query('DELETE FROM trips WHERE id = $1', [id]);
  }

  private async readPage<Item extends TripOverviewDto>(
    columns: string,
    userId: string,
    cursor?: string,
  ): Promise<Page<Item>> {
    const [startTime, id] = cursor?.split('_') ?? [];
    const rows = await this.database.query<PageRow<Item>>(
      `SELECT ${columns}, (extract(epoch FROM started_at) * 1000)::bigint || '_' || id AS cursor
       FROM ${TRIP_TABLES}
       WHERE user_id = $1 AND ($2::timestamptz IS NULL OR (started_at, id) < ($2, $3))
       ORDER BY started_at DESC, id DESC LIMIT $4`,
      [userId, cursor && new Date(Number(startTime)), id, PAGE_SIZE + 1],
    );
    return createPage(rows, PAGE_SIZE);
  }
}
