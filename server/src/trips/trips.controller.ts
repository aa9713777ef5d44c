import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  HttpStatus,
  Param,
  ParseUUIDPipe,
  Put,
  Query,
} from '@nestjs/common';
import { ApiBody } from '@nestjs/swagger';

import { CurrentUser } from '../auth/auth.decorators.ts';
import type { SessionUser } from '../auth/session-user.ts';
import { DayTotalListDto } from './dto/day-total.dto.ts';
import { SharedRideDto } from './dto/shared-ride.dto.ts';
import { TripPageQueryDto, WeekQueryDto } from './dto/trip-query.dto.ts';
import { TripUploadDto } from './dto/trip-upload.dto.ts';
import { TripDto, TripListDto } from './dto/trip.dto.ts';
import { TripUploadPipe } from './trip-upload.pipe.ts';
import { TripsService } from './trips.service.ts';

@Controller('v1/trips')
export class TripsController {
  constructor(private readonly trips: TripsService) {}

  /** Lists the rider's trips, newest first. */
  @Get()
  listTrips(
    @CurrentUser() user: SessionUser,
    @Query() { cursor }: TripPageQueryDto,
  ): Promise<TripListDto> {
    return this.trips.listTrips(user.id, cursor);
  }

  /** Totals the rider's trips for each day of a week. */
  @Get('totals')
  async listWeekTotals(
    @CurrentUser() user: SessionUser,
    @Query() { startDate }: WeekQueryDto,
  ): Promise<DayTotalListDto> {
    return { items: await this.trips.listWeekTotals(user.id, startDate) };
  }

  @Get(':id')
  getTrip(
    @CurrentUser() user: SessionUser,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<TripDto> {
    return this.trips.getTrip(user.id, id);
  }

  /** Previews exactly what a post of this trip shows to other riders. */
  @Get(':id/shared-ride')
  getSharedRide(
    @CurrentUser() user: SessionUser,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<SharedRideDto> {
    return this.trips.getSharedRide(user.id, id);
  }

  /** Stores a recorded ride. The server derives every figure from the track. */
  @Put(':id')
  @ApiBody({ type: TripUploadDto })
  saveTrip(
    @CurrentUser() user: SessionUser,
    @Param('id', ParseUUIDPipe) id: string,
    // A type that is not a class makes the global validation pipe skip the body.
    @Body(TripUploadPipe) upload: Readonly<TripUploadDto>,
  ): Promise<TripDto> {
    return this.trips.saveTrip(user.id, id, upload);
  }

  @Delete(':id')
  @HttpCode(HttpStatus.NO_CONTENT)
  deleteTrip(
    @CurrentUser() user: SessionUser,
    @Param('id', ParseUUIDPipe) id: string,
  ): Promise<void> {
    return this.trips.deleteTrip(user.id, id);
  }
}
