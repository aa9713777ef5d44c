import { Controller, Get } from '@nestjs/common';

import { Public } from '../auth/auth.decorators.ts';
import { RegionListDto } from './dto/region.dto.ts';
import { RegionsService } from './regions.service.ts';

@Public()
@Controller('v1/regions')
export class RegionsController {
  constructor(private readonly regions: RegionsService) {}

  @Get()
  listRegions(): RegionListDto {
    return { items: this.regions.listRegions() };
  }
}
