import { Controller, Get, Query } from '@nestjs/common';

import { Public } from '../auth/auth.decorators.ts';
import { PoiQueryDto } from './dto/poi-query.dto.ts';
import { PoiListDto } from './dto/poi.dto.ts';
import { PoisService } from './pois.service.ts';

@Public()
@Controller('v1/pois')
export class PoisController {
  constructor(private readonly pois: PoisService) {}

  @Get()
  listPois(@Query() { bbox, categories }: PoiQueryDto): Promise<PoiListDto> {
    return this.pois.listPois(bbox, categories);
  }
}
