import { Injectable } from '@nestjs/common';

import { Database } from '../database/database.ts';
import type { FlaggedItemDto } from './dto/flagged-item.dto.ts';

const CONTENT_TABLES = {
  post: { table: 'posts', flagTable: 'post_flags', flagKey: 'post_id' },
  comment: { table: 'comments', flagTable: 'comment_flags', flagKey: 'comment_id' },
};
type ContentKind = keyof typeof CONTENT_TABLES;

@Injectable()
export class ModerationRepository {
  constructor(private readonly database: Database) {}

  listFlaggedPosts(minFlagCount: number, limit: number): Promise<FlaggedItemDto[]> {
    return this.database.query(
      `SELECT 'post' AS kind, posts.id, count(user_id)::integer AS flags, is_hidden AS "isHidden",
         date_trunc('hour', posts.created_at, 'UTC') AS "createdAt", caption AS text,
         display_name AS "authorName"
       FROM posts JOIN users ON users.id = author_id LEFT JOIN post_flags ON post_id = posts.id
       WHERE is_hidden OR user_id IS NOT NULL
       GROUP BY posts.id, users.id HAVING is_hidden OR count(user_id) >= $1
       ORDER BY is_hidden, flags DESC, creation_order DESC LIMIT $2`,
      [minFlagCount, limit],
    );
  }

  listFlaggedComments(minFlagCount: number, limit: number): Promise<FlaggedItemDto[]> {
    return this.database.query(
      `SELECT 'comment' AS kind, comments.id, count(user_id)::integer AS flags,
         comments.is_hidden AS "isHidden", comments.created_at AS "createdAt", text,
         authors.display_name AS "authorName", post_authors.display_name AS "postAuthorName",
         caption AS "postCaption"
       FROM comments
       JOIN users authors ON authors.id = comments.author_id
       JOIN posts ON posts.id = post_id
       JOIN users post_authors ON post_authors.id = posts.author_id
       LEFT JOIN comment_flags ON comment_id = comments.id
       WHERE comments.is_hidden OR user_id IS NOT NULL
       GROUP BY comments.id, authors.id, posts.id, post_authors.id
       HAVING comments.is_hidden OR count(user_id) >= $1
       ORDER BY comments.is_hidden, flags DESC, comments.creation_order DESC LIMIT $2`,
      [minFlagCount, limit],
    );
  }

  /** Showing an item also clears its flags. Returns false if the item does not exist. */
  async updateHidden(kind: ContentKind, id: string, isHidden: boolean): Promise<boolean> {
    const { table, flagTable, flagKey } = CONTENT_TABLES[kind];
    const rows = await this.database.query(
      `WITH cleared_flags AS (DELETE FROM ${flagTable} WHERE ${flagKey} = $1 AND NOT $2)
       UPDATE ${table} SET is_hidden = $2 WHERE id = $1 RETURNING id`,
      [id, isHidden],
    );
    return rows.length > 0;
  }
}
