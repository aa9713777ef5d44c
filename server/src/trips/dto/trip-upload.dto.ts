import { ApiProperty } from '@nestjs/swagger';
import { Exclude } from 'class-transformer';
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

  // `ParseTrackPipe` validates the points, which are too many for a class instance each.
  @ApiProperty({ type: [TrackPointDto] })
  @Exclude()
  track!: TrackPointDto[];
}
