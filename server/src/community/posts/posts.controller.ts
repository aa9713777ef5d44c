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
import { PageQueryDto } from '../dto/page-query.dto.ts';
import { NewPostDto, PostDto, PostListDto } from '../dto/post.dto.ts';
import { PostsService } from './posts.service.ts';

@Controller('v1/posts')
export class PostsController {
  constructor(private readonly posts: PostsService) {}

  /** Returns a page of the feed, newest first. */
  @Get()
  listPosts(
    @CurrentUser() user: SessionUser,
    @Query() { cursor }: PageQueryDto,
  ): Promise<PostListDto> {
    return this.posts.listPosts(user.id, cursor);
  }

  @Get(':id')
  getPost(
    @CurrentUser() user: SessionUser,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<PostDto> {
    return this.posts.getPost(user.id, id);
  }

  /** Shares one of the rider's trips. A trip has at most one post. */
  @Put(':id')
  createPost(
    @CurrentUser() user: SessionUser,
    @Param('id', ParseUUIDPipe) id: string,
    @Body() post: NewPostDto,
  ): Promise<PostDto> {
    return this.posts.createPost(user.id, id, post);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  deletePost(
    @CurrentUser() user: SessionUser,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<void> {
    return this.posts.deletePost(user.id, id);
  }
}
