import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import { measurePolyline, type MeasuredPolyline } from '../../../../core/geo/polyline.ts';
import { samplePolyline } from '../../../../core/geo/sample-polyline.ts';

const SPACING_M = 15;

/** Bounds the work for a track of any length. The spacing grows above 300 km. */
const MAX_SAMPLE_COUNT = 20_000;

export function sampleTrack(track: readonly LatLng[]): MeasuredPolyline {
  const line = measurePolyline(track);
  return samplePolyline(line, Math.max(SPACING_M, line.lengthM / MAX_SAMPLE_COUNT));
}
