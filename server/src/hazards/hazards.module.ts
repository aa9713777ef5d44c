import { Module } from '@nestjs/common';

import { UsersModule } from '../users/users.module.ts';
import { HazardExpiryJob } from './hazard-expiry.job.ts';
import { HazardFeedbackRepository } from './hazard-feedback.repository.ts';
import { HazardStreamService } from './hazard-stream.service.ts';
import { HazardsController } from './hazards.controller.ts';
import { HazardsRepository } from './hazards.repository.ts';
import { HazardsService } from './hazards.service.ts';
import { RoutingHazardsService } from './routing-hazards.service.ts';

@Module({
  imports: [UsersModule],
  controllers: [HazardsController],
  providers: [
    HazardExpiryJob,
    HazardFeedbackRepository,
    HazardsRepository,
    HazardsService,
    HazardStreamService,
    RoutingHazardsService,
  ],
  exports: [HazardsService, RoutingHazardsService],
})
export class HazardsModule {}
