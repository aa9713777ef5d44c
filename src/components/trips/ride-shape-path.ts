import { computeBoundingBox, getCenter } from '../../../core/geo/bounding-box.ts';
import { getRuler } from '../../../core/geo/distance.ts';
import type { LatLng } from '../../../core/geo/lat-lng.ts';

/** Returns SVG path data for `outline`, north up, centred on the origin and fitted to the size. */
export function createRideShapePath(
  outline: readonly LatLng[][],
  width: number,
  height: number,
): string {
  const bbox = computeBoundingBox(outline.flat());
  const [west, south, east, north] = bbox;
  const center = getCenter(bbox);
  const { kx, ky } = getRuler(center.lat);
  const pointsPerMeter = Math.min(width / ((east - west) * kx), height / ((north - south) * ky), 1);

  const formatPoint = ({ lat, lng }: LatLng): string =>
    [(lng - center.lng) * kx, (center.lat - lat) * ky]
      .map((offsetM) => (offsetM * pointsPerMeter).toFixed(1))
      .join();
  return outline.map((line) => `M${line.map(formatPoint).join('L')}`).join('');
}
