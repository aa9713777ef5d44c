import type { LatLng } from './lat-lng.ts';
import { getPointAtOffset, type MeasuredPolyline } from './polyline.ts';

/** Returns points about `spacingM` apart, both ends included, with their offsets along `line`. */
export function samplePolyline(line: MeasuredPolyline, spacingM: number): MeasuredPolyline {
  const intervalCount = Math.round(line.lengthM / spacingM) || 1;
  const offsetsM = Array.from(
    { length: intervalCount + 1 },
    (_, index) => (line.lengthM * index) / intervalCount,
  );
  const points: LatLng[] = offsetsM.map((offsetM) => getPointAtOffset(line, offsetM));
  return { points, offsetsM, lengthM: line.lengthM };
}
