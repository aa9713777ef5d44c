import { Module } from '@nestjs/common';

import { HeatmapRepository } from './heatmap.repository.ts';

@Module({ providers: [HeatmapRepository], exports: [HeatmapRepository] })
export class HeatmapModule {}
