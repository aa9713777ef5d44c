import {
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  ParseUUIDPipe,
  Put,
} from '@nestjs/common';

import { CurrentUser } from '../../auth/auth.decorators.ts';
import type { SessionUser } from '../../auth/session-user.ts';
import { BlockedRiderListDto } from '../dto/blocked-rider.dto.ts';
import { BlocksService } from './blocks.service.ts';

@Controller('v1/blocks')
export class BlocksController {
  constructor(private readonly blocks: BlocksService) {}

  @Get()
  async listBlockedRiders(@CurrentUser() user: SessionUser): Promise<BlockedRiderListDto> {
    return { items: await this.blocks.listBlockedRiders(user.id) };
  }

  /** Hides the two riders' posts, comments and leaderboard rows from each other. */
  @Put(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  blockRider(
    @CurrentUser() user: SessionUser,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<void> {
    return this.blocks.blockRider(user.id, id);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  unblockRider(
    @CurrentUser() user: SessionUser,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<void> {
    return this.blocks.unblockRider(user.id, id);
  }
}
