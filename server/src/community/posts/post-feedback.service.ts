import { Injectable } from '@nestjs/common';

import type { ReactionEmoji } from '../../../../core/trips/reactions.ts';
import { PostFeedbackRepository } from './post-feedback.repository.ts';
import { PostsService } from './posts.service.ts';

/** A rider has at most one like, one reaction and one flag on each post that they can see. */
@Injectable()
export class PostFeedbackService {
  constructor(
    private readonly repository: PostFeedbackRepository,
    private readonly posts: PostsService,
  ) {}

  async setLike(userId: string, postId: string, isLiked: boolean): Promise<void> {
    await this.posts.getPost(userId, postId);
    if (isLiked) await this.repository.insertLike(userId, postId);
    else await this.repository.deleteLike(userId, postId);
  }

  async setReaction(userId: string, postId: string, emoji: ReactionEmoji | null): Promise<void> {
    await this.posts.getPost(userId, postId);
    if (emoji) await this.repository.upsertReaction(userId, postId, emoji);
    else await this.repository.deleteReaction(userId, postId);
  }

  async flagPost(userId: string, postId: string): Promise<void> {
    await this.posts.getPost(userId, postId);
    await this.repository.insertFlag(userId, postId);
  }
}
