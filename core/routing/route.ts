import type { LatLng } from '../geo/lat-lng.ts';
import type { RiskReason } from '../graph/risk-reason.ts';
import type { RiskBand } from '../graph/risk.ts';
import type { WayKind } from '../graph/street-network.ts';
import type { RouteMode } from './route-request.ts';

export const MANEUVERS = [
  'depart',
  'continue',
  'slight-left',
  'left',
  'sharp-left',
  'slight-right',
  'right',
  'sharp-right',
  'keep-left',
  'keep-right',
  'u-turn',
  'roundabout',
  'stop',
  'arrive',
] as const;
export type Maneuver = (typeof MANEUVERS)[number];

/** A maneuver and the way that follows it. The first is `depart` and the last is `arrive`. */
export interface RouteStep {
  /** English text for API clients. The app words a step from the other fields. */
  instruction: string;
  maneuver: Maneuver;
  /** Offset of the maneuver along the route. */
  startM: number;
  /** Distance to the next maneuver. */
  distM: number;
  /** Time to the next maneuver. */
  durationS: number;
  wayKind: WayKind;
  streetName?: string;
  /** Set for `roundabout`. Counts rideable exits only. */
  exitNumber?: number;
}

/** A run of one risk band. A route's stretches cover it without gaps. */
export interface RouteStretch {
  startM: number;
  endM: number;
  riskBand: RiskBand;
  isPushed: boolean;
}

/** One of a route's few highest-risk stretches or crossings. */
export interface HardStretch {
  kind: 'stretch' | 'crossing';
  startM: number;
  endM: number;
  riskBand: RiskBand;
  streetName?: string;
  reasons: RiskReason[];
}

export interface ElevationSample {
  distM: number;
  elevM: number;
}

export interface Route {
  id: string;
  mode: RouteMode;
  polyline: LatLng[];
  distanceM: number;
  durationS: number;
  safetyScore: number;
  /** Metres in each risk band. Sums to `distanceM`. */
  riskBandsM: number[];
  busyRoadM: number;
  climbM: number;
  descentM: number;
  maxGradientPct: number;
  /** Empty when the region has no elevation data; climb, descent and gradient are then unknown. */
  elevationProfile: ElevationSample[];
  steps: RouteStep[];
  stretches: RouteStretch[];
  hardStretches: HardStretch[];
  /** True when `departAt` is after dusk, so that unlit ways counted as riskier. */
  isAfterDusk: boolean;
  /** Absent when the region has no tree data. */
  shadePct?: number;
}
