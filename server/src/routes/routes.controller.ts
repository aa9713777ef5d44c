import { Body, Controller, HttpCode, HttpStatus, Post } from '@nestjs/common';

import { CurrentUser, Public } from '../auth/auth.decorators.ts';
import type { SessionUser } from '../auth/session-user.ts';
import { EntitlementsService } from '../entitlements/entitlements.service.ts';
import { RouteRequestDto } from './dto/route-request.dto.ts';
import { RouteDto } from './dto/route.dto.ts';
import { RoutesService } from './routes.service.ts';

@Public()
@Controller('v1/routes')
export class RoutesController {
  constructor(
    private readonly routes: RoutesService,
    private readonly entitlements: EntitlementsService,
  ) {}

  @Post()
  @HttpCode(HttpStatus.OK)
  async planRoute(
    @Body() request: RouteRequestDto,
    @CurrentUser() user?: SessionUser,
  ): Promise<RouteDto> {
    await this.entitlements.assertModeAccess(request, user);
    return this.routes.planRoute(request);
  }
}
