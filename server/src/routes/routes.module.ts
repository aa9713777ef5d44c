import { Module } from '@nestjs/common';

import { HazardsModule } from '../hazards/hazards.module.ts';
import { RegionsModule } from '../regions/regions.module.ts';
import { RoutesController } from './routes.controller.ts';
import { RoutesService } from './routes.service.ts';

@Module({
  imports: [HazardsModule, RegionsModule],
  controllers: [RoutesController],
  providers: [RoutesService],
  exports: [RoutesService],
})
export class RoutesModule {}
