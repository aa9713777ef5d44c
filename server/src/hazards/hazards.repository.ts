import { Injectable } from '@nestjs/common';

import type { BoundingBox } from '../../../core/geo/bounding-box.ts';
import { HAZARD_LIFETIME_MS, type HazardStatus } from '../../../core/hazards/hazard.ts';
import { Database } from '../database/database.ts';
import type { HazardReportDto } from './dto/hazard-request.dto.ts';
import type { HazardDto } from './dto/hazard.dto.ts';
import type { FeedbackCounts } from './hazard-feedback.repository.ts';

const COLUMNS_WITHOUT_NOTE = `id, type, lat, lng, confirms, peer_confirms AS "peerConfirms",
  dismisses, flags, status, revision, created_at AS "createdAt",
  last_confirmed_at AS "lastConfirmedAt"`;

const HAZARD_COLUMNS = `${COLUMNS_WITHOUT_NOTE}, CASE WHEN status <> 'hidden' THEN note END AS note`;

// The scheduled expiry updates the status up to a minute late, so reads also test the time.
const IS_ACTIVE = `status = 'active'
  AND last_confirmed_at > now() - interval '${HAZARD_LIFETIME_MS} milliseconds'`;

@Injectable()
export class HazardsRepository {
  constructor(private readonly database: Database) {}

  listActive(bbox: BoundingBox, limit: number): Promise<HazardDto[]> {
    return this.database.query(
      `SELECT ${HAZARD_COLUMNS} FROM hazards
       WHERE ${IS_ACTIVE} AND point(lng, lat) <@ box(point($1, $2), point($3, $4))
       ORDER BY last_confirmed_at DESC LIMIT $5`,
      [...bbox, limit],
    );
  }

  listPeerConfirmed(): Promise<HazardDto[]> {
    return this.database.query(
      `SELECT ${HAZARD_COLUMNS} FROM hazards WHERE ${IS_ACTIVE} AND peer_confirms > 0`,
    );
  }

  listFlagged(minFlagCount: number, limit: number): Promise<HazardDto[]> {
    return this.database.query(
      `SELECT ${COLUMNS_WITHOUT_NOTE}, note FROM hazards
       WHERE status = 'hidden' OR (status = 'active' AND flags >= $1)
       ORDER BY status = 'hidden', flags DESC, created_at DESC LIMIT $2`,
      [minFlagCount, limit],
    );
  }

  async countActive(bbox: BoundingBox): Promise<number> {
    const [{ count }] = await this.database.query<{ count: number }>(
      `SELECT count(*)::integer FROM hazards
       WHERE ${IS_ACTIVE} AND point(lng, lat) <@ box(point($1, $2), point($3, $4))`,
      bbox,
    );
    return count;
  }

  /** Locks the accounts of a rider and of the hazard's reporter, in the order of their ids. */
  async lockRiderAndReporter(id: string, userId: string): Promise<void> {
    await this.database.query(
      `SELECT FROM users WHERE id IN ($2, (SELECT reporter_id FROM hazards WHERE id = $1))
       ORDER BY id FOR NO KEY UPDATE`,
      [id, userId],
    );
  }

  findOwnReport(id: string, reporterId: string): Promise<HazardDto | undefined> {
    return this.database.queryFirst(
      `SELECT ${HAZARD_COLUMNS} FROM hazards WHERE id = $1 AND reporter_id = $2`,
      [id, reporterId],
    );
  }

  async countReportsInLastHour(reporterId: string): Promise<number> {
    const rows = await this.database.query(
      `SELECT FROM hazards WHERE reporter_id = $1 AND received_at > now() - interval '1 hour'`,
      [reporterId],
    );
    return rows.length;
  }

  async insertHazard(id: string, reporterId: string, report: HazardReportDto): Promise<HazardDto> {
    const [hazard] = await this.database.query<HazardDto>(
      `INSERT INTO hazards (id, reporter_id, type, lat, lng, note, created_at, last_confirmed_at)
       VALUES ($1, $2, $3, $4, $5, nullif($6, ''), $7, $7) RETURNING ${HAZARD_COLUMNS}`,
      [id, reporterId, report.type, report.lat, report.lng, report.note, report.createdAt],
    );
    return hazard;
  }

  lockHazard(id: string): Promise<HazardDto | undefined> {
    return this.database.queryFirst(
      `SELECT ${HAZARD_COLUMNS} FROM hazards WHERE id = $1 FOR UPDATE`,
      [id],
    );
  }

  /** Locks the hazards that the rider reported, voted on or flagged. */
  lockHazardsOfRider(userId: string): Promise<HazardDto[]> {
    return this.database.query(
      `SELECT ${HAZARD_COLUMNS} FROM hazards WHERE id IN (
         SELECT id FROM hazards WHERE reporter_id = $1
         UNION SELECT hazard_id FROM hazard_votes WHERE user_id = $1
         UNION SELECT hazard_id FROM hazard_flags WHERE user_id = $1
       ) ORDER BY id FOR UPDATE`,
      [userId],
    );
  }

  async updateHazard(id: string, status: HazardStatus, counts: FeedbackCounts): Promise<HazardDto> {
    const { confirms, peerConfirms, dismisses, flags, lastConfirmedAt } = counts;
    const [hazard] = await this.database.query<HazardDto>(
      `UPDATE hazards SET status = $2, confirms = $3, peer_confirms = $4, dismisses = $5,
         flags = $6, last_confirmed_at = $7, revision = revision + 1
       WHERE id = $1 RETURNING ${HAZARD_COLUMNS}`,
      [id, status, confirms, peerConfirms, dismisses, flags, lastConfirmedAt],
    );
    return hazard;
  }

  /** Returns the reporter's id if the hazard has one and its XP was unpaid until this call. */
  async markXpPaid(id: string): Promise<string | undefined> {
    const row = await this.database.queryFirst<{ reporterId: string }>(
      `UPDATE hazards SET is_xp_paid = true
       WHERE id = $1 AND NOT is_xp_paid AND reporter_id IS NOT NULL
       RETURNING reporter_id AS "reporterId"`,
      [id],
    );
    return row?.reporterId;
  }

  async anonymiseReports(reporterId: string): Promise<void> {
    await this.database.query(
      'UPDATE hazards SET reporter_id = NULL, note = NULL WHERE reporter_id = $1',
      [reporterId],
    );
  }

  /** Skips locked rows, so that several instances can run it at once. */
  expireUnconfirmedSince(cutoff: Date): Promise<HazardDto[]> {
    return this.database.query(
      `UPDATE hazards SET status = 'expired', revision = revision + 1 WHERE id IN (
         SELECT id FROM hazards WHERE status = 'active' AND last_confirmed_at <= $1
         FOR UPDATE SKIP LOCKED
       ) RETURNING ${HAZARD_COLUMNS}`,
      [cutoff],
    );
  }
}
