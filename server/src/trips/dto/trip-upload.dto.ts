import { ApiProperty } from '@nestjs/swagger';
import { IsIn, IsOptional, IsString, IsTimeZone, MaxLength } from 'class-validator';

import { ROUTE_MODES, type RouteMode } from '../../../../core/routing/route-request.ts';
import { TrackPointDto } from './trip.dto.ts';

export class TripUploadDto {
  /** Absent for a ride without a planned route. */
  @ApiProperty({ enum: ROUTE_MODES })
  @IsOptional()
  @IsIn(ROUTE_MODES)
  mode?: RouteMode;

  @IsOptional()
  @MaxLength(100)
  @IsString()
  routeId?: string;

  /** IANA name of the rider's time zone. */
  @IsTimeZone()
  @IsString()
  timeZone!: string;

  // `TripUploadPipe` validates the points.
  @ApiProperty({ type: [TrackPointDto] })
  track!: TrackPointDto[];
}
