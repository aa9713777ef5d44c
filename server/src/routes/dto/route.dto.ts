import { ApiProperty } from '@nestjs/swagger';

import {
  RISK_REASON_CODES,
  type RiskReason,
  type RiskReasonCode,
} from '../../../../core/graph/risk-reason.ts';
import { RISK_BANDS, type RiskBand } from '../../../../core/graph/risk.ts';
import { WAY_KINDS, type WayKind } from '../../../../core/graph/street-network.ts';
import { ROUTE_MODES, type RouteMode } from '../../../../core/routing/route-request.ts';
import {
  MANEUVERS,
  type ElevationSample,
  type HardStretch,
  type Maneuver,
  type Route,
  type RouteStep,
  type RouteStretch,
} from '../../../../core/routing/route.ts';
import { LatLngDto } from '../../common/dto/lat-lng.dto.ts';

export class ElevationSampleDto implements ElevationSample {
  distM!: number;
  elevM!: number;
}

export class RouteStepDto implements RouteStep {
  /** English text. */
  instruction!: string;

  @ApiProperty({ enum: MANEUVERS })
  maneuver!: Maneuver;

  /** Offset of the maneuver along the route. */
  startM!: number;

  /** Distance to the next maneuver. */
  distM!: number;

  /** Time to the next maneuver. */
  durationS!: number;

  @ApiProperty({ enum: WAY_KINDS })
  wayKind!: WayKind;

  streetName?: string;

  /** Set for `roundabout`. Counts rideable exits only. */
  exitNumber?: number;
}

export class RouteStretchDto implements RouteStretch {
  startM!: number;
  endM!: number;

  @ApiProperty({ enum: RISK_BANDS, type: Number })
  riskBand!: RiskBand;

  isPushed!: boolean;
}

export class RiskReasonDto implements RiskReason {
  @ApiProperty({ enum: RISK_REASON_CODES })
  code!: RiskReasonCode;

  /** km/h for `speed-limit`, a count for `lane-count` and `crash-site`. */
  value?: number;

  /** True when the map has no value and a default for the road class applies. */
  isAssumed!: boolean;
}

export class HardStretchDto implements HardStretch {
  @ApiProperty({ enum: ['stretch', 'crossing'] })
  kind!: HardStretch['kind'];

  startM!: number;
  endM!: number;

  @ApiProperty({ enum: RISK_BANDS, type: Number })
  riskBand!: RiskBand;

  /** For a crossing, the road that is crossed. */
  streetName?: string;

  reasons!: RiskReasonDto[];
}

export class RouteDto implements Route {
  id!: string;

  @ApiProperty({ enum: ROUTE_MODES })
  mode!: RouteMode;

  polyline!: LatLngDto[];
  distanceM!: number;
  durationS!: number;
  safetyScore!: number;

  /** Metres in each of the five risk bands. Sums to `distanceM`. */
  riskBandsM!: number[];

  busyRoadM!: number;
  climbM!: number;
  descentM!: number;
  maxGradientPct!: number;

  /** Empty when the region has no elevation data. */
  elevationProfile!: ElevationSampleDto[];

  steps!: RouteStepDto[];
  stretches!: RouteStretchDto[];
  hardStretches!: HardStretchDto[];

  /** True when `departAt` is after dusk, so that unlit ways counted as riskier. */
  isAfterDusk!: boolean;

  /** Absent when the region has no tree data. */
  shadePct?: number;
}
