import type { LatLng } from '../geo/lat-lng.ts';
import type { RiskReason } from './risk-reason.ts';

export const WAY_KINDS = ['street', 'cycleway', 'path', 'footway', 'steps', 'ferry'] as const;
export type WayKind = (typeof WAY_KINDS)[number];

/** `rough` is paved but slow, such as cobblestones. */
export type Surface = 'smooth' | 'rough' | 'unpaved';

export type Lighting = 'lit' | 'unlit' | 'unlit-park';

/** The attributes of one legal direction of a segment. */
export interface DirectedAttributes {
  isPushed: boolean;
  /** From 0 to 1. */
  risk: number;
  reasons: readonly RiskReason[];
  /** Traffic signals passed in this direction, including one at the segment's last point. */
  signalCount: number;
}

export interface NetworkSegment {
  fromNode: number;
  toNode: number;
  /** From `fromNode` to `toNode`, both included. */
  points: LatLng[];
  /** Smoothed elevation of each point. Absent when the region has no elevation data. */
  elevationsM?: number[];
  name?: string;
  wayKind: WayKind;
  surface: Surface;
  lighting: Lighting;
  isRoundabout: boolean;
  /** Shaded share of the length, from 0 to 1. */
  treeCover: number;
  /** Crossing time of a ferry segment. */
  ferryDurationS?: number;
  /** Absent when the direction is closed to bicycles. */
  forward?: DirectedAttributes;
  backward?: DirectedAttributes;
}

export interface DirectedSegment {
  segmentIndex: number;
  isForward: boolean;
}

/** The plain description of a region's streets, from which the routing graph is built. */
export interface StreetNetwork {
  /** `fromNode` and `toNode` of every segment are in [0, nodeCount). */
  nodeCount: number;
  segments: NetworkSegment[];
  /** Sequences of two (via a node) or more (via ways) segments that may not be ridden in a row. */
  forbiddenPaths: DirectedSegment[][];
  hasElevation: boolean;
  hasTreeCover: boolean;
  drivingSide: 'left' | 'right';
}
