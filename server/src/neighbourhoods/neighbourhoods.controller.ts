import { Controller, Get, Query } from '@nestjs/common';

import { Public } from '../auth/auth.decorators.ts';
import { NeighbourhoodListDto, NeighbourhoodQueryDto } from './dto/neighbourhood.dto.ts';
import { NeighbourhoodsService } from './neighbourhoods.service.ts';

@Public()
@Controller('v1/neighbourhoods')
export class NeighbourhoodsController {
  constructor(private readonly neighbourhoods: NeighbourhoodsService) {}

  @Get()
  async listNeighbourhoods(@Query() query: NeighbourhoodQueryDto): Promise<NeighbourhoodListDto> {
    return { items: await this.neighbourhoods.listNeighbourhoods(query) };
  }
}
