import { Injectable } from '@nestjs/common';
import { sumBy } from 'es-toolkit';

import { NeighbourhoodsRepository } from '../neighbourhoods/neighbourhoods.repository.ts';
import { UsersService } from '../users/users.service.ts';
import { computeBadges } from './badges.ts';
import type { ProgressDto } from './dto/progress.dto.ts';
import { ProgressRepository } from './progress.repository.ts';
import { computeStreakExpiry, listStreakLengths } from './streaks.ts';

@Injectable()
export class ProgressService {
  constructor(
    private readonly repository: ProgressRepository,
    private readonly neighbourhoods: NeighbourhoodsRepository,
    private readonly users: UsersService,
  ) {}

  async getProgress(userId: string): Promise<ProgressDto> {
    const [{ xp, streakDays }, neighbourhood, rides, reportTimes] = await Promise.all([
      this.users.getUser(userId),
      this.neighbourhoods.findByRider(userId),
      this.repository.listCountedRides(userId),
      this.repository.listHazardReportTimes(userId),
    ]);
    return {
      xp,
      streakDays,
      rideCount: rides.length,
      distanceM: sumBy(rides, ({ countedDistanceM }) => countedDistanceM),
      neighbourhoodName: neighbourhood?.name ?? null,
      badges: computeBadges(rides, reportTimes),
    };
  }

  /** Recomputes the streak from all of the rider's trips, so their upload order is irrelevant. */
  async updateStreak(userId: string): Promise<void> {
    const rides = await this.repository.listCountedRides(userId);
    const lastRide = rides.at(-1);
    await this.repository.updateStreak(userId, {
      days: listStreakLengths(rides).at(-1) ?? 0,
      lastRideDate: lastRide?.localDate,
      expiresAt: lastRide && computeStreakExpiry(lastRide),
    });
  }
}
