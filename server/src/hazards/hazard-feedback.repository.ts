import { Injectable } from '@nestjs/common';

import type { HazardVote } from '../../../core/hazards/hazard.ts';
import { Database } from '../database/database.ts';
import type { HazardDto } from './dto/hazard.dto.ts';

export type FeedbackCounts = Pick<
  HazardDto,
  'confirms' | 'peerConfirms' | 'dismisses' | 'flags' | 'lastConfirmedAt'
>;

/** Riders' votes and flags. Callers hold the lock on the hazard's row. */
@Injectable()
export class HazardFeedbackRepository {
  constructor(private readonly database: Database) {}

  /** Keeps the rider's latest vote by `votedAt`, whatever the order of arrival. */
  async upsertVote(id: string, userId: string, vote: HazardVote, votedAt: Date): Promise<void> {
    await this.database.query(
      `INSERT INTO hazard_votes (hazard_id, user_id, vote, voted_at) VALUES ($1, $2, $3, $4)
       ON CONFLICT (hazard_id, user_id) DO UPDATE SET vote = $3, voted_at = $4
       WHERE hazard_votes.voted_at <= $4`,
      [id, userId, vote, votedAt],
    );
  }

  async insertFlag(id: string, userId: string): Promise<void> {
    await this.database.query(
      'INSERT INTO hazard_flags (hazard_id, user_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [id, userId],
    );
  }

  async deleteFlags(id: string): Promise<void> {
    await this.database.query('DELETE FROM hazard_flags WHERE hazard_id = $1', [id]);
  }

  async deleteRiderFeedback(userId: string): Promise<void> {
    await this.database.query('DELETE FROM hazard_votes WHERE user_id = $1', [userId]);
    await this.database.query('DELETE FROM hazard_flags WHERE user_id = $1', [userId]);
  }

  async countFeedback(id: string): Promise<FeedbackCounts> {
    const [counts] = await this.database.query<FeedbackCounts>(
      `SELECT count(*) FILTER (WHERE vote = 'confirm')::integer AS confirms,
         count(*) FILTER (WHERE vote = 'confirm' AND user_id IS DISTINCT FROM reporter_id)::integer
           AS "peerConfirms",
         count(*) FILTER (WHERE vote = 'dismiss')::integer AS dismisses,
         (SELECT count(*)::integer FROM hazard_flags WHERE hazard_id = $1) AS flags,
         greatest(last_confirmed_at, max(voted_at) FILTER (WHERE vote = 'confirm'))
           AS "lastConfirmedAt"
       FROM hazards LEFT JOIN hazard_votes ON hazard_id = id
       WHERE id = $1 GROUP BY id`,
      [id],
    );
    return counts;
  }
}
