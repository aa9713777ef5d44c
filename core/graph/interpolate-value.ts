import { findFloorIndex } from '../geo/polyline.ts';

/** Interpolates linearly between `values`, which are given at ascending `offsetsM`. */
export function interpolateValue(
  offsetsM: readonly number[],
  values: readonly number[],
  offsetM: number,
): number {
  const index = findFloorIndex(offsetsM, offsetM);
  if (offsetM <= offsetsM[index] || index === values.length - 1) return values[index];
  const fraction = (offsetM - offsetsM[index]) / (offsetsM[index + 1] - offsetsM[index]);
  return values[index] + (values[index + 1] - values[index]) * fraction;
}
