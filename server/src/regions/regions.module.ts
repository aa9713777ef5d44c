import { Module } from '@nestjs/common';

import { RegionsController } from './regions.controller.ts';
import { RegionsRepository } from './regions.repository.ts';
import { RegionsService } from './regions.service.ts';

@Module({
  controllers: [RegionsController],
  providers: [RegionsService, RegionsRepository],
  exports: [RegionsService],
})
export class RegionsModule {}
