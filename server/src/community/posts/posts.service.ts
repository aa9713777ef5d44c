import { HttpStatus, Injectable } from '@nestjs/common';

import { ApiError } from '../../common/api-error.ts';
import { TripsService } from '../../trips/trips.service.ts';
import type { NewPostDto, PostDto, PostListDto } from '../dto/post.dto.ts';
import { PostsRepository } from './posts.repository.ts';

@Injectable()
export class PostsService {
  constructor(
    private readonly repository: PostsRepository,
    private readonly trips: TripsService,
  ) {}

  /** A repeated request returns the stored post and changes nothing. */
  async createPost(
    authorId: string,
    id: string,
    { tripId, caption }: NewPostDto,
  ): Promise<PostDto> {
    const ride = await this.trips.getSharedRide(authorId, tripId);
    await this.repository.insertPost({ id, authorId, tripId, caption: caption ?? '', ride });
    const post = await this.repository.findVisiblePost(authorId, id);
    if (post?.tripId !== tripId.toLowerCase()) {
      const message = 'tripId already has a post, or id belongs to another post';
      throw new ApiError(HttpStatus.CONFLICT, 'ALREADY_SHARED', message);
    }
    return post;
  }

  /** A hidden post, and one across a block, is reported as missing. */
  async getPost(viewerId: string, id: string): Promise<PostDto> {
    const post = await this.repository.findVisiblePost(viewerId, id);
    if (!post) throw createNotFoundError(id);
    return post;
  }

  listPosts(viewerId: string, cursor?: string): Promise<PostListDto> {
    return this.repository.listVisiblePosts(viewerId, cursor);
  }

  async deletePost(authorId: string, id: string): Promise<void> {
    if (!(await this.repository.deletePost(authorId, id))) throw createNotFoundError(id);
  }
}

function createNotFoundError(id: string): ApiError {
  return new ApiError(HttpStatus.NOT_FOUND, 'POST_NOT_FOUND', `No post has id ${id}`);
}
