import { measurePolyline } from '../../../../core/geo/polyline.ts';
import type { DraftSegment } from '../network/draft-segment.ts';
import { createMappedReason, raiseRisk } from './way-risk.ts';

const MIN_STEEP_GRADIENT = 0.06;
/** A shorter segment must lose as much height as one of this length. */
const MIN_GRADIENT_LENGTH_M = 30;
const STEEP_DESCENT_INCREASE = 0.15;

export function addDescentRisk(segments: DraftSegment[]): void {
  for (const { elevationsM, points, forward, backward } of segments) {
    if (!elevationsM) continue;
    const riseM = elevationsM[elevationsM.length - 1] - elevationsM[0];
    const lengthM = Math.max(measurePolyline(points).lengthM, MIN_GRADIENT_LENGTH_M);
    const downhill = riseM < 0 ? forward : backward;
    if (downhill && !downhill.isPushed && Math.abs(riseM) / lengthM >= MIN_STEEP_GRADIENT) {
      raiseRisk(downhill, STEEP_DESCENT_INCREASE, createMappedReason('steep-descent'));
    }
  }
}
