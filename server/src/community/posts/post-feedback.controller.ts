import {
  Body,
  Controller,
  Delete,
  HttpCode,
  HttpStatus,
  Param,
  ParseUUIDPipe,
  Put,
} from '@nestjs/common';

import { CurrentUser } from '../../auth/auth.decorators.ts';
import type { SessionUser } from '../../auth/session-user.ts';
import { ReactionDto } from '../dto/post.dto.ts';
import { PostFeedbackService } from './post-feedback.service.ts';

@Controller('v1/posts/:id')
export class PostFeedbackController {
  constructor(private readonly feedback: PostFeedbackService) {}

  @Put('like')
  @HttpCode(HttpStatus.NO_CONTENT)
  addLike(@CurrentUser() user: SessionUser, @Param('id', ParseUUIDPipe) id: string): Promise<void> {
    return this.feedback.setLike(user.id, id, true);
  }

  @Delete('like')
  @HttpCode(HttpStatus.NO_CONTENT)
  removeLike(
    @CurrentUser() user: SessionUser,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<void> {
    return this.feedback.setLike(user.id, id, false);
  }

  /** Replaces the rider's earlier reaction to the post. */
  @Put('reaction')
  @HttpCode(HttpStatus.NO_CONTENT)
  setReaction(
    @CurrentUser() user: SessionUser,
    @Param('id', ParseUUIDPipe) id: string,
    @Body() { emoji }: ReactionDto,
  ): Promise<void> {
    return this.feedback.setReaction(user.id, id, emoji);
  }

  @Delete('reaction')
  @HttpCode(HttpStatus.NO_CONTENT)
  removeReaction(
    @CurrentUser() user: SessionUser,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<void> {
    return this.feedback.setReaction(user.id, id, null);
  }

  @Put('flag')
  @HttpCode(HttpStatus.NO_CONTENT)
  flagPost(
    @CurrentUser() user: SessionUser,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<void> {
    return this.feedback.flagPost(user.id, id);
  }
}
