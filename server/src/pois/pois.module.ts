import { Module } from '@nestjs/common';

import { RegionsModule } from '../regions/regions.module.ts';
import { PoisController } from './pois.controller.ts';
import { PoisRepository } from './pois.repository.ts';
import { PoisService } from './pois.service.ts';

@Module({
  imports: [RegionsModule],
  controllers: [PoisController],
  providers: [PoisRepository, PoisService],
})
export class PoisModule {}
