import { Module } from '@nestjs/common';

import { NeighbourhoodsController } from './neighbourhoods.controller.ts';
import { NeighbourhoodsRepository } from './neighbourhoods.repository.ts';
import { NeighbourhoodsService } from './neighbourhoods.service.ts';

@Module({
  controllers: [NeighbourhoodsController],
  providers: [NeighbourhoodsRepository, NeighbourhoodsService],
  exports: [NeighbourhoodsRepository, NeighbourhoodsService],
})
export class NeighbourhoodsModule {}
