import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  ParseUUIDPipe,
  Put,
  Query,
} from '@nestjs/common';

import { CurrentUser } from '../../auth/auth.decorators.ts';
import type { SessionUser } from '../../auth/session-user.ts';
import { CommentDto, CommentListDto, NewCommentDto } from '../dto/comment.dto.ts';
import { PageQueryDto } from '../dto/page-query.dto.ts';
import { CommentsService } from './comments.service.ts';

@Controller('v1')
export class CommentsController {
  constructor(private readonly comments: CommentsService) {}

  /** Returns a page of a post's comments, newest first. */
  @Get('posts/:id/comments')
  listComments(
    @CurrentUser() user: SessionUser,
    @Param('id', ParseUUIDPipe) postId: string,
    @Query() { cursor }: PageQueryDto,
  ): Promise<CommentListDto> {
    return this.comments.listComments(user.id, postId, cursor);
  }

  @Put('comments/:id')
  createComment(
    @CurrentUser() user: SessionUser,
    @Param('id', ParseUUIDPipe) id: string,
    @Body() comment: NewCommentDto,
  ): Promise<CommentDto> {
    return this.comments.createComment(user.id, id, comment);
  }

  @Delete('comments/:id')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteComment(
    @CurrentUser() user: SessionUser,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<void> {
    return this.comments.deleteComment(user.id, id);
  }

  @Put('comments/:id/flag')
  @HttpCode(HttpStatus.NO_CONTENT)
  flagComment(
    @CurrentUser() user: SessionUser,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<void> {
    return this.comments.flagComment(user.id, id);
  }
}
