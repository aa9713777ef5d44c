import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.ts';

const ACTIVITY_QUERIES = {
  posts: `SELECT id, trip_id AS "tripId", caption, created_at AS "createdAt"
    FROM posts WHERE author_id = $1`,
  comments: `SELECT id, post_id AS "postId", text, created_at AS "createdAt"
    FROM comments WHERE author_id = $1`,
  likes: 'SELECT post_id AS "postId" FROM post_likes WHERE user_id = $1',
  reactions: 'SELECT post_id AS "postId", emoji FROM post_reactions WHERE user_id = $1',
  blocks: 'SELECT blocked_id AS "userId" FROM blocks WHERE blocker_id = $1',
  hazards: `SELECT id, type, lat, lng, note, status, created_at AS "createdAt"
    FROM hazards WHERE reporter_id = $1`,
  hazardVotes: `SELECT hazard_id AS "hazardId", vote, voted_at AS "at"
    FROM hazard_votes WHERE user_id = $1`,
  flags: `SELECT 'hazard' AS kind, hazard_id AS id FROM hazard_flags WHERE user_id = $1
    UNION ALL SELECT 'post', post_id FROM post_flags WHERE user_id = $1
    UNION ALL SELECT 'comment', comment_id FROM comment_flags WHERE user_id = $1`,
};

@Injectable()
export class AccountExportRepository {
  constructor(private readonly database: Database) {}

  async readActivity(userId: string): Promise<Record<string, object[]>> {
    const activity: Record<string, object[]> = {};
    for (const [kind, sql] of Object.entries(ACTIVITY_QUERIES)) {
      activity[kind] = await this.database.query(sql, [userId]);
    }
    return activity;
  }
}
