import { DECIMETRES_PER_METRE } from '../../graph/points.ts';
import { getTurnAngle, reverseDirection, toSegment } from '../../graph/segments.ts';
import {
  ACCESS,
  SEGMENT_FLAGS,
  type SegmentColumns,
  type StreetGraph,
} from '../../graph/street-graph.ts';
import type { BikeType } from '../route-request.ts';

export interface BikeProfile {
  /** On a level, smooth street. */
  speedMps: number;
  secondsPerClimbedMetre: number;
}

const MPS_PER_KPH = 1 / 3.6;

export const BIKE_PROFILES: Record<BikeType, BikeProfile> = {
  city: { speedMps: 18 * MPS_PER_KPH, secondsPerClimbedMetre: 6 },
  ebike: { speedMps: 23 * MPS_PER_KPH, secondsPerClimbedMetre: 2 },
  cargo: { speedMps: 15 * MPS_PER_KPH, secondsPerClimbedMetre: 9 },
};

const WALKING_SPEED_MPS = 4.5 * MPS_PER_KPH;
const STEPS_SPEED_MPS = 1.5 * MPS_PER_KPH;
const SLOW_SURFACE_FLAGS = SEGMENT_FLAGS.rough | SEGMENT_FLAGS.unpaved;
const SLOW_SURFACE_SPEED_FACTOR = 0.7;
const SECONDS_SAVED_PER_DESCENDED_METRE = 2;
const MAX_SHARE_SAVED_BY_DESCENT = 0.35;
const SIGNAL_DELAY_S = 15;

const MIN_TURN_DEGREES = 45;
const MIN_U_TURN_DEGREES = 150;
const NEAR_SIDE_TURN_S = 3;
const FAR_SIDE_TURN_S = 6;
export const U_TURN_S = 10;

export function getClimbM(graph: SegmentColumns, directedSegment: number): number {
  return graph.directedClimbsDm[directedSegment] / DECIMETRES_PER_METRE;
}

export function getDurationS(
  graph: SegmentColumns,
  directedSegment: number,
  bike: BikeProfile,
): number {
  const segment = toSegment(directedSegment);
  const lengthM = graph.segmentLengthsM[segment];
  const signalsS = graph.directedSignalCounts[directedSegment] * SIGNAL_DELAY_S;
  switch (graph.directedAccess[directedSegment]) {
    case ACCESS.pushed:
      return lengthM / WALKING_SPEED_MPS + signalsS;
    case ACCESS.steps:
      return lengthM / STEPS_SPEED_MPS + signalsS;
    case ACCESS.ferry:
      return graph.segmentFerryDurationsS[segment];
  }

  const isSlowSurface = (graph.segmentFlags[segment] & SLOW_SURFACE_FLAGS) !== 0;
  const levelS = lengthM / (bike.speedMps * (isSlowSurface ? SLOW_SURFACE_SPEED_FACTOR : 1));
  const climbS = getClimbM(graph, directedSegment) * bike.secondsPerClimbedMetre;
  const savedS = Math.min(
    getClimbM(graph, reverseDirection(directedSegment)) * SECONDS_SAVED_PER_DESCENDED_METRE,
    levelS * MAX_SHARE_SAVED_BY_DESCENT,
  );
  return levelS + climbS - savedS + signalsS;
}

/** Returns the time to turn from the end of one directed segment into the next. */
export function getTurnDurationS(graph: StreetGraph, from: number, to: number): number {
  const angle = getTurnAngle(graph, from, to);
  if (angle > -MIN_TURN_DEGREES && angle < MIN_TURN_DEGREES) return 0;
  if (angle <= -MIN_U_TURN_DEGREES || angle >= MIN_U_TURN_DEGREES) return U_TURN_S;
  const side = angle > 0 ? 'right' : 'left';
  return side === graph.metadata.drivingSide ? NEAR_SIDE_TURN_S : FAR_SIDE_TURN_S;
}
