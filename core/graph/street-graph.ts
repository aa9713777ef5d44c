import type { BoundingBox } from '../geo/bounding-box.ts';
import type { RouteMode } from '../routing/route-request.ts';
import type { RiskReason } from './risk-reason.ts';
import type { StreetNetwork } from './street-network.ts';

/** Risk and tree cover are stored as whole multiples of 1 / `FRACTION_SCALE`. */
export const FRACTION_SCALE = 200;

/** Bearings are stored as whole multiples of 360° / `BEARING_STEP_COUNT`. */
export const BEARING_STEP_COUNT = 256;

export const SEGMENT_FLAGS = { rough: 1, unpaved: 2, unlit: 4, park: 8, roundabout: 16 } as const;

export const ACCESS = { closed: 0, ridden: 1, pushed: 2, steps: 3, ferry: 4 } as const;

/**
 * A `segment…` array has one value per segment. A `directed…` array has one per directed segment,
 * whose index is 2 × segment forward and 2 × segment + 1 backward.
 */
export interface SegmentColumns {
  /** The segment's index in the whole region's graph. Ascending. */
  segmentIds: Uint32Array;
  segmentLengthsM: Float32Array;
  /** Bits of `SEGMENT_FLAGS`. */
  segmentFlags: Uint8Array;
  /** Index into `WAY_KINDS`. */
  segmentWayKinds: Uint8Array;
  /** Index into `metadata.names`. */
  segmentNames: Uint32Array;
  segmentTreeCovers: Uint8Array;
  segmentFerryDurationsS: Uint16Array;
  /** Strongly connected component. The longest is 0. */
  segmentComponents: Uint16Array;
  directedStartNodes: Uint32Array;
  directedStartBearings: Uint8Array;
  /** A value of `ACCESS`. */
  directedAccess: Uint8Array;
  /** Risk in daylight and without hazards. */
  directedRisks: Uint8Array;
  /** Index into `metadata.reasonSets`. */
  directedReasonSets: Uint32Array;
  directedSignalCounts: Uint8Array;
  directedClimbsDm: Uint16Array;
}

export interface PointColumns {
  /** The points of segment `s` are those from `pointOffsets[s]` up to `pointOffsets[s + 1]`. */
  pointOffsets: Uint32Array;
  /** Longitude and latitude of each point, in millionths of a degree. */
  pointCoordinates: Int32Array;
  pointElevations: Uint16Array;
}

/** The moves that are legal from each node. See `buildEdges` for turn restrictions. */
export interface EdgeColumns {
  /** The edges that leave node `n` are those from `edgeOffsets[n]` up to `edgeOffsets[n + 1]`. */
  edgeOffsets: Uint32Array;
  edgeTargets: Uint32Array;
  edgeDirectedSegments: Uint32Array;
}

/** For each mode, a row per node with the node's lowest cost to and from each landmark. */
export type LandmarkColumns = Record<`${RouteMode}Landmarks`, Uint16Array>;

export interface NodeColumns extends LandmarkColumns {
  /** The node's index in the whole region's graph. Ascending. */
  nodeIds: Uint32Array;
}

export interface GraphMetadata extends Pick<
  StreetNetwork,
  'hasElevation' | 'hasTreeCover' | 'drivingSide'
> {
  /** Equal for the slices of one graph, which can be joined. */
  buildId: string;
  bbox: BoundingBox;
  regionNodeCount: number;
  regionSegmentCount: number;
  /** The cost that one unit of a landmark table stands for. */
  landmarkUnits: Record<RouteMode, number>;
  /** An unnamed segment has the empty string. */
  names: string[];
  reasonSets: (readonly RiskReason[])[];
}

/** A region's streets, or a slice of them, in the form that routing reads. */
export interface StreetGraph extends SegmentColumns, PointColumns, EdgeColumns, NodeColumns {
  metadata: GraphMetadata;
  /** A serialised R-tree over blocks of consecutive segments. */
  spatialIndex: Uint8Array;
}
