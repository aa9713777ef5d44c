import { Module } from '@nestjs/common';

import { NeighbourhoodsModule } from '../neighbourhoods/neighbourhoods.module.ts';
import { UsersModule } from '../users/users.module.ts';
import { ProgressController } from './progress.controller.ts';
import { ProgressRepository } from './progress.repository.ts';
import { ProgressService } from './progress.service.ts';

@Module({
  imports: [NeighbourhoodsModule, UsersModule],
  controllers: [ProgressController],
  providers: [ProgressRepository, ProgressService],
  exports: [ProgressService],
})
export class ProgressModule {}
