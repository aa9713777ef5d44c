import { Module } from '@nestjs/common';

import { HeatmapModule } from '../heatmap/heatmap.module.ts';
import { ProgressModule } from '../progress/progress.module.ts';
import { RegionsModule } from '../regions/regions.module.ts';
import { RoutesModule } from '../routes/routes.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { TripBuilderService } from './trip-builder.service.ts';
import { TripsController } from './trips.controller.ts';
import { TripsRepository } from './trips.repository.ts';
import { TripsService } from './trips.service.ts';

@Module({
  imports: [HeatmapModule, ProgressModule, RegionsModule, RoutesModule, UsersModule],
  controllers: [TripsController],
  providers: [TripBuilderService, TripsRepository, TripsService],
  exports: [TripsRepository, TripsService],
})
export class TripsModule {}
