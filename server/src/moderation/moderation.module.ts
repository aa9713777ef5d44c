import { Module } from '@nestjs/common';

import { HazardsModule } from '../hazards/hazards.module.ts';
import { RoutesModule } from '../routes/routes.module.ts';
import { ModerationController } from './moderation.controller.ts';
import { ModerationRepository } from './moderation.repository.ts';
import { ModerationService } from './moderation.service.ts';

@Module({
  imports: [HazardsModule, RoutesModule],
  controllers: [ModerationController],
  providers: [ModerationRepository, ModerationService],
})
export class ModerationModule {}
