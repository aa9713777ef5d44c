import { ApiProperty } from '@nestjs/swagger';
import { Transform, Type } from 'class-transformer';
import {
  ArrayMaxSize,
  ArrayMinSize,
  IsArray,
  IsBoolean,
  IsIn,
  IsISO8601,
  IsNumber,
  IsObject,
  IsOptional,
  IsRFC3339,
  Max,
  Min,
  ValidateNested,
} from 'class-validator';

import {
  BIKE_TYPES,
  MAX_AVOIDED_POINT_COUNT,
  MAX_AVOIDED_STRETCH_COUNT,
  MAX_STOP_COUNT,
  ROUTE_MODES,
  type AvoidedStretch,
  type BikeType,
  type RouteMode,
  type RouteRequest,
} from '../../../../core/routing/route-request.ts';
import { LatLngDto } from '../../common/dto/lat-lng.dto.ts';

export class AvoidedStretchDto implements AvoidedStretch {
  /** A part of an earlier route's polyline. */
  @Type(() => LatLngDto)
  @ValidateNested()
  @IsObject({ each: true })
  @ArrayMinSize(2)
  @ArrayMaxSize(MAX_AVOIDED_POINT_COUNT)
  @IsArray()
  polyline!: LatLngDto[];
}

export class RouteRequestDto implements RouteRequest {
  @Type(() => LatLngDto)
  @ValidateNested()
  @IsObject()
  origin!: LatLngDto;

  @Type(() => LatLngDto)
  @ValidateNested()
  @IsObject()
  destination!: LatLngDto;

  @ApiProperty({ enum: ROUTE_MODES })
  @IsIn(ROUTE_MODES)
  mode!: RouteMode;

  @IsBoolean()
  avoidUnpaved!: boolean;

  /** RFC 3339, with its offset. Without it the route is planned for daylight. */
  @IsOptional()
  @IsISO8601({ strict: true })
  @IsRFC3339()
  departAt?: string;

  /** Visited in order between origin and destination. */
  @IsOptional()
  @Type(() => LatLngDto)
  @ValidateNested()
  @IsObject({ each: true })
  @ArrayMaxSize(MAX_STOP_COUNT)
  @IsArray()
  stops?: LatLngDto[];

  /** Defaults to `city`. */
  @ApiProperty({ enum: BIKE_TYPES, required: false })
  @IsOptional()
  @IsIn(BIKE_TYPES)
  bikeType?: BikeType;

  @IsOptional()
  @Type(() => AvoidedStretchDto)
  @ValidateNested()
  @IsObject({ each: true })
  @ArrayMaxSize(MAX_AVOIDED_STRETCH_COUNT)
  @IsArray()
  avoidedStretches?: AvoidedStretchDto[];

  /** Direction of travel at the origin, in degrees from north. */
  @IsOptional()
  @Transform(({ value }) => value ?? undefined)
  @Min(0)
  @Max(360)
  @IsNumber()
  heading?: number;

  /** RFC 3339. Set by a reroute, so that a ride that began on Cool finishes on Cool. */
  @IsOptional()
  @IsISO8601({ strict: true })
  @IsRFC3339()
  rideStartedAt?: string;
}
