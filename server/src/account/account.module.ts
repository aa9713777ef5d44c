import { Module } from '@nestjs/common';

import { AuthModule } from '../auth/auth.module.ts';
import { HazardsModule } from '../hazards/hazards.module.ts';
import { HeatmapModule } from '../heatmap/heatmap.module.ts';
import { NeighbourhoodsModule } from '../neighbourhoods/neighbourhoods.module.ts';
import { TripsModule } from '../trips/trips.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { AccountExportRepository } from './account-export.repository.ts';
import { AccountExportService } from './account-export.service.ts';
import { AccountController } from './account.controller.ts';
import { AccountService } from './account.service.ts';

@Module({
  imports: [
    AuthModule,
    HazardsModule,
    HeatmapModule,
    NeighbourhoodsModule,
    TripsModule,
    UsersModule,
  ],
  controllers: [AccountController],
  providers: [AccountExportRepository, AccountExportService, AccountService],
})
export class AccountModule {}
