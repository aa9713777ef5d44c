import { getPosition } from 'suncalc';

import type { LatLng } from '../../geo/lat-lng.ts';
import type { RiskReason } from '../../graph/risk-reason.ts';
import { getStoredReasons, toSegment } from '../../graph/segments.ts';
import {
  ACCESS,
  FRACTION_SCALE,
  SEGMENT_FLAGS,
  type SegmentColumns,
  type StreetGraph,
} from '../../graph/street-graph.ts';
import type { BikeProfile } from './travel-time.ts';

const CIVIL_DUSK_ALTITUDE_DEGREES = -6;
const UNLIT_INCREASE = Math.round(0.15 * FRACTION_SCALE);
const UNLIT_PARK_INCREASE = Math.round(0.4 * FRACTION_SCALE);

/** What a request changes about the time and the risk of a segment. */
export interface RideConditions {
  bike: BikeProfile;
  isAfterDusk: boolean;
  /** Added risk per segment, in the units of `directedRisks`. `undefined` without hazards. */
  hazardRisks: Uint8Array | undefined;
}

/** Returns true from civil dusk until civil dawn. */
export function isDarkAt(time: Date, { lat, lng }: LatLng): boolean {
  return getPosition(time, lat, lng).altitude < CIVIL_DUSK_ALTITUDE_DEGREES;
}

export function getRisk(
  graph: SegmentColumns,
  directedSegment: number,
  { isAfterDusk, hazardRisks }: RideConditions,
): number {
  let risk = graph.directedRisks[directedSegment];
  if ((isAfterDusk || hazardRisks) && graph.directedAccess[directedSegment] === ACCESS.ridden) {
    const segment = toSegment(directedSegment);
    if (isAfterDusk) risk += getDarknessIncrease(graph, segment);
    if (hazardRisks) risk += hazardRisks[segment];
    risk = Math.min(risk, FRACTION_SCALE);
  }
  return risk / FRACTION_SCALE;
}

export function listRiskReasons(
  graph: StreetGraph,
  directedSegment: number,
  { isAfterDusk, hazardRisks }: RideConditions,
): RiskReason[] {
  const segment = toSegment(directedSegment);
  const reasons = [...getStoredReasons(graph, directedSegment)];
  if (isAfterDusk && getDarknessIncrease(graph, segment) > 0) {
    reasons.push({ code: 'unlit', isAssumed: false });
  }
  if (hazardRisks?.[segment]) reasons.push({ code: 'reported-hazard', isAssumed: false });
  return reasons;
}

function getDarknessIncrease(graph: SegmentColumns, segment: number): number {
  const flags = graph.segmentFlags[segment];
  if (!(flags & SEGMENT_FLAGS.unlit)) return 0;
  return flags & SEGMENT_FLAGS.park ? UNLIT_PARK_INCREASE : UNLIT_INCREASE;
}
