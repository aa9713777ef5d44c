import { Controller, Get, HttpCode, HttpStatus, Param, Post } from '@nestjs/common';

import { RequireRole } from '../auth/auth.decorators.ts';
import { FlaggedItemKeyDto, FlaggedItemListDto } from './dto/flagged-item.dto.ts';
import { ModerationService } from './moderation.service.ts';

@RequireRole('moderator')
@Controller('v1/moderation')
export class ModerationController {
  constructor(private readonly moderation: ModerationService) {}

  /** Lists the hazards, posts and comments that three or more riders flagged. */
  @Get()
  async listFlaggedItems(): Promise<FlaggedItemListDto> {
    return { items: await this.moderation.listFlaggedItems() };
  }

  @Post(':kind/:id/hide')
  @HttpCode(HttpStatus.NO_CONTENT)
  hideItem(@Param() key: FlaggedItemKeyDto): Promise<void> {
    return this.moderation.setHidden(key, true);
  }

  /** Shows the item again and clears its flags. */
  @Post(':kind/:id/restore')
  @HttpCode(HttpStatus.NO_CONTENT)
  restoreItem(@Param() key: FlaggedItemKeyDto): Promise<void> {
    return this.moderation.setHidden(key, false);
  }
}
