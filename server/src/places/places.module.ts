import { Module } from '@nestjs/common';

import { RegionsModule } from '../regions/regions.module.ts';
import { PlacesController } from './places.controller.ts';
import { PlacesService } from './places.service.ts';

@Module({ imports: [RegionsModule], controllers: [PlacesController], providers: [PlacesService] })
export class PlacesModule {}
