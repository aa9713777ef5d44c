import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';

import { Public } from '../auth/auth.decorators.ts';
import { RouteRequestDto } from './dto/route-request.dto.ts';
import { RouteDto } from './dto/route.dto.ts';
import { RoutesService } from './routes.service.ts';

@Public()
@Controller('v1/routes')
export class RoutesController {
  constructor(private readonly routes: RoutesService) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  planRoute(@Body() request: RouteRequestDto): RouteDto {
    return this.routes.planRoute(request);
  }
}
