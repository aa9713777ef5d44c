import { Module } from '@nestjs/common';

import { GlyphsController } from './glyphs.controller.ts';
import { TilesController } from './tiles.controller.ts';
import { TilesRepository } from './tiles.repository.ts';
import { TilesService } from './tiles.service.ts';

@Module({
  controllers: [GlyphsController, TilesController],
  providers: [TilesRepository, TilesService],
})
export class TilesModule {}
