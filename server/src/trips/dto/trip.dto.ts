import { ApiProperty, PickType } from '@nestjs/swagger';

import { ROUTE_MODES, type RouteMode } from '../../../../core/routing/route-request.ts';
import type { TrackPoint } from '../../../../core/track/track-point.ts';
import { LatLngDto } from '../../common/dto/lat-lng.dto.ts';
import { RouteDto, RouteStretchDto } from '../../routes/dto/route.dto.ts';

export class TrackPointDto implements TrackPoint {
  lat!: number;
  lng!: number;

  /** Epoch milliseconds. */
  t!: number;

  /** Ignored in an upload: climb comes from the terrain. */
  elev?: number;
}

export class TripStretchDto extends PickType(RouteStretchDto, ['startM', 'endM', 'riskBand']) {}

export class TripElevationDto extends PickType(RouteDto, [
  'climbM',
  'descentM',
  'maxGradientPct',
  'elevationProfile',
]) {}

/** A trip without its track. Sent only to its rider. */
export class TripOverviewDto {
  id!: string;
  userId!: string;

  /** Null for a ride without a planned route. */
  @ApiProperty({ enum: ROUTE_MODES, nullable: true })
  mode!: RouteMode | null;

  routeId!: string | null;
  startedAt!: Date;
  endedAt!: Date;

  /** IANA name of the zone in which the trip was recorded. */
  timeZone!: string;

  /** The date in `timeZone` at the start, as YYYY-MM-DD. */
  localDate!: string;

  distanceM!: number;

  /** The part that earns XP: not at motor speed, and not covered by an earlier upload. */
  countedDistanceM!: number;

  durationS!: number;

  /** Null without terrain data. */
  climbM!: number | null;

  /** Null for a ride outside the imported regions. */
  safetyScore!: number | null;

  shared!: boolean;

  /** Lines for a thumbnail. */
  outline!: LatLngDto[][];
}

export class TripDto extends TripOverviewDto {
  track!: TrackPointDto[];

  /** Runs of one risk band, with gaps where the track matched no street. */
  stretches!: TripStretchDto[];

  elevation!: TripElevationDto | null;
}

export class TripListDto {
  items!: TripOverviewDto[];
  nextCursor?: string;
}
