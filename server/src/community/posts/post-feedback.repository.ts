import { Injectable } from '@nestjs/common';

import type { ReactionEmoji } from '../../../../core/trips/reactions.ts';
import { Database } from '../../database/database.ts';

@Injectable()
export class PostFeedbackRepository {
  constructor(private readonly database: Database) {}

  async insertLike(userId: string, postId: string): Promise<void> {
    await this.database.query(
      'INSERT INTO post_likes (user_id, post_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [userId, postId],
    );
  }

  async deleteLike(userId: string, postId: string): Promise<void> {
    await this.database.query('DELETE FROM post_likes WHERE user_id = $1 AND post_id = $2', [
      userId,
      postId,
    ]);
  }

  async upsertReaction(userId: string, postId: string, emoji: ReactionEmoji): Promise<void> {
    await this.database.query(
      `INSERT INTO post_reactions (user_id, post_id, emoji) VALUES ($1, $2, $3)
       ON CONFLICT (post_id, user_id) DO UPDATE SET emoji = excluded.emoji`,
      [userId, postId, emoji],
    );
  }

  async deleteReaction(userId: string, postId: string): Promise<void> {
    await this.database.query('DELETE FROM post_reactions WHERE user_id = $1 AND post_id = $2', [
      userId,
      postId,
    ]);
  }

  async insertFlag(userId: string, postId: string): Promise<void> {
    await this.database.query(
      'INSERT INTO post_flags (user_id, post_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [userId, postId],
    );
  }
}
