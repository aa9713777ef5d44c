import { Module } from '@nestjs/common';

import { EntitlementsModule } from '../entitlements/entitlements.module.ts';
import { HazardsModule } from '../hazards/hazards.module.ts';
import { RegionsModule } from '../regions/regions.module.ts';
import { RoutesController } from './routes.controller.ts';
import { RoutesService } from './routes.service.ts';

@Module({
  imports: [EntitlementsModule, HazardsModule, RegionsModule],
  controllers: [RoutesController],
  providers: [RoutesService],
  exports: [RoutesService],
})
export class RoutesModule {}
