import { Controller, Get, Param, Query } from '@nestjs/common';

import { CurrentUser, Public } from '../../auth/auth.decorators.ts';
import type { SessionUser } from '../../auth/session-user.ts';
import { DashboardDto } from '../dto/dashboard.dto.ts';
import { LeaderboardDto, LeaderboardQueryDto } from '../dto/leaderboard.dto.ts';
import { CityService } from './city.service.ts';

@Controller('v1')
export class CityController {
  constructor(private readonly city: CityService) {}

  /** Ranks the riders of the requesting rider's neighbourhood by distance. */
  @Get('leaderboard')
  getLeaderboard(
    @CurrentUser() user: SessionUser,
    @Query() { period = 'week' }: LeaderboardQueryDto,
  ): Promise<LeaderboardDto> {
    return this.city.getLeaderboard(user.id, period);
  }

  @Public()
  @Get('regions/:id/dashboard')
  getDashboard(@Param('id') regionId: string): Promise<DashboardDto> {
    return this.city.getDashboard(regionId);
  }
}
