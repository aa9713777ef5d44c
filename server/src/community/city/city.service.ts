import { TZDate } from '@date-fns/tz';
import { HttpStatus, Injectable } from '@nestjs/common';
import { addDays, getISODay } from 'date-fns';
import { daysInWeek } from 'date-fns/constants';
import { range, sumBy } from 'es-toolkit';

import { ApiError } from '../../common/api-error.ts';
import { HazardsService } from '../../hazards/hazards.service.ts';
import { HeatmapRepository } from '../../heatmap/heatmap.repository.ts';
import { NeighbourhoodsRepository } from '../../neighbourhoods/neighbourhoods.repository.ts';
import { RegionsService } from '../../regions/regions.service.ts';
import type { DashboardDto } from '../dto/dashboard.dto.ts';
import type { LeaderboardDto } from '../dto/leaderboard.dto.ts';
import { CityRepository } from './city.repository.ts';
import { getPeriodRange, type Period } from './periods.ts';

@Injectable()
export class CityService {
  constructor(
    private readonly repository: CityRepository,
    private readonly hazards: HazardsService,
    private readonly heatmap: HeatmapRepository,
    private readonly neighbourhoods: NeighbourhoodsRepository,
    private readonly regions: RegionsService,
  ) {}

  async getLeaderboard(userId: string, period: Period): Promise<LeaderboardDto> {
    const neighbourhood = await this.neighbourhoods.findByRider(userId);
    if (!neighbourhood) return { neighbourhood: null, items: [] };

    const periodRange = getPeriodRange(period, Date.now(), neighbourhood.timeZone);
    const items = await this.repository.listLeaders(userId, neighbourhood.id, periodRange);
    return { neighbourhood, items };
  }

  async getDashboard(regionId: string): Promise<DashboardDto> {
    const region = this.regions.listRegions().find(({ id }) => id === regionId);
    if (!region) {
      throw new ApiError(HttpStatus.NOT_FOUND, 'REGION_NOT_FOUND', 'No region has this id');
    }

    const now = new TZDate(Date.now(), region.timeZone);
    const { start } = getPeriodRange('week', now.getTime(), region.timeZone);
    const dayStarts = range(daysInWeek).map((index) => addDays(start, index));
    const [days, heatmap, activeHazardCount] = await Promise.all([
      this.repository.listDayTotals(regionId, dayStarts),
      this.heatmap.listMostRiddenStreets(regionId),
      this.hazards.countActiveHazards(region.bbox),
    ]);
    const today = days[getISODay(now) - 1];
    return {
      today: today.date,
      rideCountToday: today.rideCount,
      distanceThisWeekM: sumBy(days, ({ distanceM }) => distanceM),
      activeHazardCount,
      days,
      heatmap,
    };
  }
}
