import { Injectable } from '@nestjs/common';

import { createPage, type Page, type PageRow } from '../../common/page.ts';
import { Database } from '../../database/database.ts';
import type { PostDto } from '../dto/post.dto.ts';
import { IS_COMMENT_VISIBLE, IS_POST_VISIBLE } from '../visibility-sql.ts';

const PAGE_SIZE = 20;

const POST_TABLES = 'posts JOIN users ON users.id = posts.author_id';
const POST_COLUMNS = `posts.id, trip_id AS "tripId", author_id AS "authorId",
  display_name AS "authorName", caption, ride,
  date_trunc('hour', posts.created_at, 'UTC') AS "createdAt",
  (SELECT count(*)::integer FROM post_likes WHERE post_id = posts.id) AS "likeCount",
  EXISTS (SELECT FROM post_likes WHERE post_id = posts.id AND user_id = $1) AS "isLiked",
  (SELECT coalesce(json_object_agg(emoji, count), '{}')
   FROM (SELECT emoji, count(*) FROM post_reactions WHERE post_id = posts.id GROUP BY emoji) counts
  ) AS reactions,
  (SELECT emoji FROM post_reactions WHERE post_id = posts.id AND user_id = $1) AS "ownReaction",
  (SELECT count(*)::integer FROM comments WHERE post_id = posts.id AND ${IS_COMMENT_VISIBLE}
  ) AS "commentCount"`;

type NewPost = Pick<PostDto, 'id' | 'authorId' | 'tripId' | 'caption' | 'ride'>;

@Injectable()
export class PostsRepository {
  constructor(private readonly database: Database) {}

  /** Does nothing if the id or the trip already has a post. */
  async insertPost({ id, authorId, tripId, caption, ride }: NewPost): Promise<void> {
    await this.database.query(
      `INSERT INTO posts (id, author_id, trip_id, caption, ride) VALUES ($1, $2, $3, $4, $5)
       ON CONFLICT DO NOTHING`,
      [id, authorId, tripId, caption, ride],
    );
  }

  findVisiblePost(viewerId: string, id: string): Promise<PostDto | undefined> {
    return this.database.queryFirst(
      `SELECT ${POST_COLUMNS} FROM ${POST_TABLES} WHERE posts.id = $2 AND ${IS_POST_VISIBLE}`,
      [viewerId, id],
    );
  }

  async listVisiblePosts(viewerId: string, cursor?: string): Promise<Page<PostDto>> {
    const rows = await this.database.query<PageRow<PostDto>>(
      `SELECT ${POST_COLUMNS}, creation_order AS cursor FROM ${POST_TABLES}
       WHERE ($2::bigint IS NULL OR creation_order < $2) AND ${IS_POST_VISIBLE}
       ORDER BY creation_order DESC LIMIT $3`,
      [viewerId, cursor, PAGE_SIZE + 1],
    );
    return createPage(rows, PAGE_SIZE);
  }

  /** Returns false if the author has no such post. */
  async deletePost(authorId: string, id: string): Promise<boolean> {
    const rows = await this.database.query(
      'DELETE FROM posts WHERE author_id = $1 AND id = $2 RETURNING id',
      [authorId, id],
    );
    return rows.length > 0;
  }
}
