import { HttpStatus, Injectable } from '@nestjs/common';

import { measureCountedDistanceM } from '../../../core/trips/counted-distance.ts';
import { computeTripXp } from '../../../core/trips/xp.ts';
import { ApiError } from '../common/api-error.ts';
import { Database } from '../database/database.ts';
import { HeatmapRepository } from '../heatmap/heatmap.repository.ts';
import { ProgressService } from '../progress/progress.service.ts';
import { UsersRepository } from '../users/users.repository.ts';
import { UsersService } from '../users/users.service.ts';
import type { DayTotalDto } from './dto/day-total.dto.ts';
import type { SharedRideDto } from './dto/shared-ride.dto.ts';
import type { TripUploadDto } from './dto/trip-upload.dto.ts';
import type { TripDto, TripListDto } from './dto/trip.dto.ts';
import { createSharedRide } from './privacy/create-shared-ride.ts';
import { TripBuilderService } from './trip-builder.service.ts';
import { TripsRepository } from './trips.repository.ts';

@Injectable()
export class TripsService {
  constructor(
    private readonly database: Database,
    private readonly repository: TripsRepository,
    private readonly builder: TripBuilderService,
    private readonly heatmap: HeatmapRepository,
    private readonly progress: ProgressService,
    private readonly users: UsersService,
    private readonly usersRepository: UsersRepository,
  ) {}

  /** A repeated upload returns the stored trip and changes nothing. */
  async saveTrip(userId: string, id: string, upload: TripUploadDto): Promise<TripDto> {
    const { trip, heatmapStreets } = await this.builder.buildTrip(userId, id, upload);
    return this.database.runTransaction(async () => {
      await this.usersRepository.lockUser(userId);
      const storedTrip = await this.repository.findTrip(userId, id);
      if (storedTrip) return storedTrip;

      await this.repository.insertTrip(trip);
      const countedTrip = await this.recountTrip(userId, id);
      await this.progress.updateStreak(userId);
      // A second recording of one ride, or a drive, adds no ride to the streets.
      const isMostlyCounted = countedTrip.countedDistanceM >= countedTrip.distanceM / 2;
      if (isMostlyCounted) await this.heatmap.addRide(userId, heatmapStreets);
      else await this.repository.clearStreetKeys(id);
      return countedTrip;
    });
  }

  async getTrip(userId: string, id: string): Promise<TripDto> {
    const trip = await this.repository.findTrip(userId, id);
    if (!trip) throw new ApiError(HttpStatus.NOT_FOUND, 'TRIP_NOT_FOUND', `No trip has id ${id}`);
    return trip;
  }

  async getSharedRide(userId: string, id: string): Promise<SharedRideDto> {
    return createSharedRide(await this.getTrip(userId, id), await this.users.getZoneSecret(userId));
  }

  listTrips(userId: string, cursor?: string): Promise<TripListDto> {
    return this.repository.listOverviews(userId, cursor);
  }

  listWeekTotals(userId: string, startDate: string): Promise<DayTotalDto[]> {
    return this.repository.listWeekTotals(userId, startDate);
  }

  /** Also takes back the trip's XP, streak day, heatmap rides and post. */
  deleteTrip(userId: string, id: string): Promise<void> {
    return this.database.runTransaction(async () => {
      await this.usersRepository.lockUser(userId);
      const { countedDistanceM } = await this.getTrip(userId, id);
      const overlappingTrips = await this.repository.listOverlappingTrips(id);

      await this.heatmap.removeRides(userId, id);
      await this.repository.deleteTrip(id);
      await this.usersRepository.addXp(userId, -computeTripXp(countedDistanceM));
      for (const trip of overlappingTrips) await this.recountTrip(userId, trip.id);
      await this.progress.updateStreak(userId);
    });
  }

  /** Updates the trip's counted distance, and the rider's XP by the difference. */
  private async recountTrip(userId: string, id: string): Promise<TripDto> {
    const trip = await this.getTrip(userId, id);
    const overlappingTrips = await this.repository.listOverlappingTrips(id);
    const earlierUploads = overlappingTrips.filter(({ isEarlierUpload }) => isEarlierUpload);
    const countedDistanceM = measureCountedDistanceM(trip.track, earlierUploads);

    await this.repository.updateCountedDistance(id, countedDistanceM);
    const addedXp = computeTripXp(countedDistanceM) - computeTripXp(trip.countedDistanceM);
    await this.usersRepository.addXp(userId, addedXp);
    return { ...trip, countedDistanceM };
  }
}
