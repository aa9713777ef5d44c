import { Controller, Get } from '@nestjs/common';

import { CurrentUser } from '../auth/auth.decorators.ts';
import type { SessionUser } from '../auth/session-user.ts';
import { ProgressDto } from './dto/progress.dto.ts';
import { ProgressService } from './progress.service.ts';

@Controller('v1/me/progress')
export class ProgressController {
  constructor(private readonly progress: ProgressService) {}

  /** Returns the rider's totals and badges, earned and locked. */
  @Get()
  getProgress(@CurrentUser() user: SessionUser): Promise<ProgressDto> {
    return this.progress.getProgress(user.id);
  }
}
