import { Module } from '@nestjs/common';

import { TilesController } from './tiles.controller.ts';
import { TilesRepository } from './tiles.repository.ts';
import { TilesService } from './tiles.service.ts';

@Module({ controllers: [TilesController], providers: [TilesRepository, TilesService] })
export class TilesModule {}
