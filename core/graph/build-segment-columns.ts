import { ValueTable } from '../binary/value-table.ts';
import { measureBearing } from '../geo/distance.ts';
import { getPointAtOffset, measurePolyline, type MeasuredPolyline } from '../geo/polyline.ts';
import { getSegmentPoints } from './points.ts';
import type { RiskReason } from './risk-reason.ts';
import { PUSHED_RISK } from './risk.ts';
import { createSegmentColumns, toDirectedSegment } from './segments.ts';
import {
  ACCESS,
  BEARING_STEP_COUNT,
  FRACTION_SCALE,
  SEGMENT_FLAGS,
  type GraphMetadata,
  type PointColumns,
  type SegmentColumns,
} from './street-graph.ts';
import { WAY_KINDS, type DirectedAttributes, type NetworkSegment } from './street-network.ts';

/** A bearing is taken over this distance, so that a kink at a junction does not distort it. */
const BEARING_DISTANCE_M = 12;
const RISK_TOLERANCE = 1e-9;
const MAX_UINT8 = 0xff;
const MAX_UINT16 = 0xffff;

interface SegmentTables extends Pick<GraphMetadata, 'names' | 'reasonSets'> {
  columns: SegmentColumns;
  nodeCount: number;
}

/** Renumbers the nodes in the order of `segments`, so that they share its locality. */
export function buildSegmentColumns(
  segments: readonly NetworkSegment[],
  points: PointColumns,
): SegmentTables {
  const columns = createSegmentColumns(segments.length);
  const nodes = new ValueTable<number>();
  const names = new ValueTable<string>();
  const reasonSets = new ValueTable<readonly RiskReason[]>();

  segments.forEach((segment, index) => {
    columns.segmentIds[index] = index;
    columns.segmentFlags[index] = encodeFlags(segment);
    columns.segmentWayKinds[index] = WAY_KINDS.indexOf(segment.wayKind);
    columns.segmentNames[index] = names.getIndex(segment.name ?? '');
    columns.segmentTreeCovers[index] = Math.round(segment.treeCover * FRACTION_SCALE);
    columns.segmentFerryDurationsS[index] = Math.min(segment.ferryDurationS ?? 0, MAX_UINT16);
    writeGeometry(columns, points, index);

    for (const isForward of [true, false]) {
      const directed = toDirectedSegment(index, isForward);
      const startNode = isForward ? segment.fromNode : segment.toNode;
      columns.directedStartNodes[directed] = nodes.getIndex(startNode);

      const attributes = isForward ? segment.forward : segment.backward;
      if (!attributes) continue;
      const { reasons, signalCount } = attributes;
      columns.directedAccess[directed] = encodeAccess(segment, attributes);
      columns.directedRisks[directed] = encodeRisk(attributes);
      columns.directedReasonSets[directed] = reasonSets.getIndex(reasons, JSON.stringify(reasons));
      columns.directedSignalCounts[directed] = Math.min(signalCount, MAX_UINT8);
    }
  });
  return {
    columns,
    nodeCount: nodes.values.length,
    names: names.values,
    reasonSets: reasonSets.values,
  };
}

function writeGeometry(columns: SegmentColumns, points: PointColumns, segment: number): void {
  const forward = toDirectedSegment(segment, true);
  const backward = toDirectedSegment(segment, false);
  const polyline = measurePolyline(getSegmentPoints(points, segment));
  const { lengthM } = polyline;
  const { segmentLengthsM, directedStartBearings, directedClimbsDm } = columns;
  segmentLengthsM[segment] = lengthM;
  directedStartBearings[forward] = encodeBearing(polyline, 0, BEARING_DISTANCE_M);
  directedStartBearings[backward] = encodeBearing(polyline, lengthM, lengthM - BEARING_DISTANCE_M);

  const { pointOffsets, pointElevations } = points;
  for (let point = pointOffsets[segment] + 1; point < pointOffsets[segment + 1]; point++) {
    const riseDm = pointElevations[point] - pointElevations[point - 1];
    directedClimbsDm[riseDm > 0 ? forward : backward] += Math.abs(riseDm);
  }
}

function encodeBearing(polyline: MeasuredPolyline, fromM: number, toM: number): number {
  const degrees = measureBearing(
    getPointAtOffset(polyline, fromM),
    getPointAtOffset(polyline, toM),
  );
  return Math.round((degrees / 360) * BEARING_STEP_COUNT) % BEARING_STEP_COUNT;
}

function encodeFlags({ surface, lighting, isRoundabout }: NetworkSegment): number {
  return (
    (surface === 'smooth' ? 0 : SEGMENT_FLAGS[surface]) |
    (lighting === 'lit' ? 0 : SEGMENT_FLAGS.unlit) |
    (lighting === 'unlit-park' ? SEGMENT_FLAGS.park : 0) |
    (isRoundabout ? SEGMENT_FLAGS.roundabout : 0)
  );
}

function encodeAccess({ wayKind }: NetworkSegment, { isPushed }: DirectedAttributes): number {
  if (wayKind === 'ferry' || wayKind === 'steps') return ACCESS[wayKind];
  return isPushed ? ACCESS.pushed : ACCESS.ridden;
}

/** Rounds down, which keeps the risk in its band. */
function encodeRisk({ isPushed, risk }: DirectedAttributes): number {
  return Math.floor(((isPushed ? PUSHED_RISK : risk) + RISK_TOLERANCE) * FRACTION_SCALE);
}
