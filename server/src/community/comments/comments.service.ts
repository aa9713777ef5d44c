import { ConflictException, HttpStatus, Injectable } from '@nestjs/common';

import { ApiError } from '../../common/api-error.ts';
import type { CommentDto, CommentListDto, NewCommentDto } from '../dto/comment.dto.ts';
import { PostsService } from '../posts/posts.service.ts';
import { CommentsRepository } from './comments.repository.ts';

@Injectable()
export class CommentsService {
  constructor(
    private readonly repository: CommentsRepository,
    private readonly posts: PostsService,
  ) {}

  /** A repeated request returns the stored comment and changes nothing. */
  async createComment(authorId: string, id: string, fields: NewCommentDto): Promise<CommentDto> {
    await this.posts.getPost(authorId, fields.postId);
    await this.repository.insertComment(authorId, id, fields);
    const comment = await this.repository.findVisibleComment(authorId, id);
    if (comment?.authorId !== authorId)
      throw new ConflictException('id belongs to another comment');
    return comment;
  }

  async listComments(viewerId: string, postId: string, cursor?: string): Promise<CommentListDto> {
    await this.posts.getPost(viewerId, postId);
    return this.repository.listVisibleComments(viewerId, postId, cursor);
  }

  async deleteComment(authorId: string, id: string): Promise<void> {
    if (!(await this.repository.deleteComment(authorId, id))) throw createNotFoundError(id);
  }

  async flagComment(userId: string, id: string): Promise<void> {
    if (!(await this.repository.findVisibleComment(userId, id))) throw createNotFoundError(id);
    await this.repository.insertFlag(userId, id);
  }
}

function createNotFoundError(id: string): ApiError {
  return new ApiError(HttpStatus.NOT_FOUND, 'COMMENT_NOT_FOUND', `No comment has id ${id}`);
}
