import { Module } from '@nestjs/common';

import { RegionsModule } from '../regions/regions.module.ts';
import { EntitlementsController } from './entitlements.controller.ts';
import { EntitlementsRepository } from './entitlements.repository.ts';
import { EntitlementsService } from './entitlements.service.ts';

@Module({
  imports: [RegionsModule],
  controllers: [EntitlementsController],
  providers: [EntitlementsRepository, EntitlementsService],
  exports: [EntitlementsService],
})
export class EntitlementsModule {}
