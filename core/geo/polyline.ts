import { measureDistanceM } from './distance.ts';
import { interpolatePoint, type LatLng } from './lat-lng.ts';

/** A polyline with the distance from its start to each of its points. */
export interface MeasuredPolyline {
  points: readonly LatLng[];
  offsetsM: readonly number[];
  lengthM: number;
}

export function measurePolyline(points: readonly LatLng[]): MeasuredPolyline {
  let lengthM = 0;
  const offsetsM = points.map((point, index) => {
    if (index > 0) lengthM += measureDistanceM(points[index - 1], point);
    return lengthM;
  });
  return { points, offsetsM, lengthM };
}

/** Returns the last index whose value is at most `target`, or 0. `sortedValues` is ascending. */
export function findFloorIndex(sortedValues: ArrayLike<number>, target: number): number {
  let low = 0;
  let high = sortedValues.length - 1;
  while (low < high) {
    const middle = (low + high + 1) >> 1;
    if (sortedValues[middle] <= target) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the point `offsetM` along the polyline, clamped to its ends. */
export function getPointAtOffset({ points, offsetsM }: MeasuredPolyline, offsetM: number): LatLng {
  const index = findFloorIndex(offsetsM, offsetM);
  if (offsetM <= offsetsM[index] || index === points.length - 1) return points[index];
  const fraction = (offsetM - offsetsM[index]) / (offsetsM[index + 1] - offsetsM[index]);
  return interpolatePoint(points[index], points[index + 1], fraction);
}

/** Returns the part of the polyline between two offsets, with interpolated ends. */
export function slicePolyline(polyline: MeasuredPolyline, startM: number, endM: number): LatLng[] {
  const { points, offsetsM } = polyline;
  const endIndex = findFloorIndex(offsetsM, endM);
  const innerPoints = points.slice(
    findFloorIndex(offsetsM, startM) + 1,
    Math.min(offsetsM[endIndex] === endM ? endIndex : endIndex + 1, points.length - 1),
  );
  return [getPointAtOffset(polyline, startM), ...innerPoints, getPointAtOffset(polyline, endM)];
}
