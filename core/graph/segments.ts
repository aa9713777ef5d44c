import type { RiskReason } from './risk-reason.ts';
import {
  ACCESS,
  BEARING_STEP_COUNT,
  SEGMENT_FLAGS,
  type SegmentColumns,
  type StreetGraph,
} from './street-graph.ts';
import { WAY_KINDS, type WayKind } from './street-network.ts';

export function createSegmentColumns(segmentCount: number): SegmentColumns {
  return {
    segmentIds: new Uint32Array(segmentCount),
    segmentLengthsM: new Float32Array(segmentCount),
    segmentFlags: new Uint8Array(segmentCount),
    segmentWayKinds: new Uint8Array(segmentCount),
    segmentNames: new Uint32Array(segmentCount),
    segmentTreeCovers: new Uint8Array(segmentCount),
    segmentFerryDurationsS: new Uint16Array(segmentCount),
    segmentComponents: new Uint16Array(segmentCount),
    directedStartNodes: new Uint32Array(2 * segmentCount),
    directedStartBearings: new Uint8Array(2 * segmentCount),
    directedAccess: new Uint8Array(2 * segmentCount),
    directedRisks: new Uint8Array(2 * segmentCount),
    directedReasonSets: new Uint32Array(2 * segmentCount),
    directedSignalCounts: new Uint8Array(2 * segmentCount),
    directedClimbsDm: new Uint16Array(2 * segmentCount),
  };
}

export function toDirectedSegment(segment: number, isForwardDirection: boolean): number {
  return 2 * segment + (isForwardDirection ? 0 : 1);
}

export function toSegment(directedSegment: number): number {
  return directedSegment >> 1;
}

export function isForward(directedSegment: number): boolean {
  return (directedSegment & 1) === 0;
}

export function reverseDirection(directedSegment: number): number {
  return directedSegment ^ 1;
}

export function listOpenDirections(graph: SegmentColumns, segment: number): number[] {
  return [toDirectedSegment(segment, true), toDirectedSegment(segment, false)].filter(
    (directedSegment) => graph.directedAccess[directedSegment] !== ACCESS.closed,
  );
}

export function isPushed(graph: SegmentColumns, directedSegment: number): boolean {
  const access = graph.directedAccess[directedSegment];
  return access === ACCESS.pushed || access === ACCESS.steps;
}

export function isRideable({ directedAccess }: SegmentColumns, segment: number): boolean {
  return (
    directedAccess[toDirectedSegment(segment, true)] === ACCESS.ridden ||
    directedAccess[toDirectedSegment(segment, false)] === ACCESS.ridden
  );
}

export function isUnpaved(graph: SegmentColumns, segment: number): boolean {
  return (graph.segmentFlags[segment] & SEGMENT_FLAGS.unpaved) !== 0;
}

export function isRoundabout(graph: SegmentColumns, segment: number): boolean {
  return (graph.segmentFlags[segment] & SEGMENT_FLAGS.roundabout) !== 0;
}

export function getWayKind(graph: SegmentColumns, segment: number): WayKind {
  return WAY_KINDS[graph.segmentWayKinds[segment]];
}

export function getStreetName(graph: StreetGraph, segment: number): string | undefined {
  return graph.metadata.names[graph.segmentNames[segment]] || undefined;
}

export function getStoredReasons(
  graph: StreetGraph,
  directedSegment: number,
): readonly RiskReason[] {
  return graph.metadata.reasonSets[graph.directedReasonSets[directedSegment]];
}

export function getEndNode(graph: SegmentColumns, directedSegment: number): number {
  return graph.directedStartNodes[reverseDirection(directedSegment)];
}

/** Returns the clockwise turn from one directed segment into the next, in [-180, 180) degrees. */
export function getTurnAngle(graph: SegmentColumns, from: number, to: number): number {
  const bearings = graph.directedStartBearings;
  const steps = (bearings[to] - bearings[reverseDirection(from)]) & (BEARING_STEP_COUNT - 1);
  return steps * (360 / BEARING_STEP_COUNT) - 180;
}

/** Returns the open directed segments that start at `node`. */
export function listExits(graph: StreetGraph, node: number): number[] {
  const exits: number[] = [];
  for (let edge = graph.edgeOffsets[node]; edge < graph.edgeOffsets[node + 1]; edge++) {
    exits.push(graph.edgeDirectedSegments[edge]);
  }
  return exits;
}
