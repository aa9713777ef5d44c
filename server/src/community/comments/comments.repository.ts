import { Injectable } from '@nestjs/common';

import { createPage, type Page, type PageRow } from '../../common/page.ts';
import { Database } from '../../database/database.ts';
import type { CommentDto, NewCommentDto } from '../dto/comment.dto.ts';
import { IS_COMMENT_VISIBLE } from '../visibility-sql.ts';

const PAGE_SIZE = 30;

const COMMENT_TABLES = 'comments JOIN users ON users.id = comments.author_id';
const COMMENT_COLUMNS = `comments.id, post_id AS "postId", author_id AS "authorId",
  display_name AS "authorName", text, comments.created_at AS "createdAt"`;

@Injectable()
export class CommentsRepository {
  constructor(private readonly database: Database) {}

  /** Does nothing if the id already has a comment. */
  async insertComment(
    authorId: string,
    id: string,
    { postId, text }: NewCommentDto,
  ): Promise<void> {
    await this.database.query(
      `INSERT INTO comments (author_id, id, post_id, text) VALUES ($1, $2, $3, $4)
       ON CONFLICT DO NOTHING`,
      [authorId, id, postId, text],
    );
  }

  findVisibleComment(viewerId: string, id: string): Promise<CommentDto | undefined> {
    return this.database.queryFirst(
      `SELECT ${COMMENT_COLUMNS} FROM ${COMMENT_TABLES}
       WHERE comments.id = $2 AND ${IS_COMMENT_VISIBLE}`,
      [viewerId, id],
    );
  }

  async listVisibleComments(
    viewerId: string,
    postId: string,
    cursor?: string,
  ): Promise<Page<CommentDto>> {
    const rows = await this.database.query<PageRow<CommentDto>>(
      `SELECT ${COMMENT_COLUMNS}, creation_order AS cursor FROM ${COMMENT_TABLES}
       WHERE post_id = $2 AND ($3::bigint IS NULL OR creation_order < $3) AND ${IS_COMMENT_VISIBLE}
       ORDER BY creation_order DESC LIMIT $4`,
      [viewerId, postId, cursor, PAGE_SIZE + 1],
    );
    return createPage(rows, PAGE_SIZE);
  }

  /** Returns false if the author has no such comment. */
  async deleteComment(authorId: string, id: string): Promise<boolean> {
    const rows = await this.database.query(
      'DELETE FROM comments WHERE author_id = $1 AND id = $2 RETURNING id',
      [authorId, id],
    );
    return rows.length > 0;
  }

  async insertFlag(userId: string, commentId: string): Promise<void> {
    await this.database.query(
      'INSERT INTO comment_flags (user_id, comment_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
      [userId, commentId],
    );
  }
}
