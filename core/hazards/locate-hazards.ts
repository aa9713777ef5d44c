import { computeBoundingBox, containsPoint, expandBoundingBox } from '../geo/bounding-box.ts';
import { getRuler, measureDistanceM } from '../geo/distance.ts';
import { toPosition, type LatLng } from '../geo/lat-lng.ts';
import { measurePolyline, slicePolyline, type MeasuredPolyline } from '../geo/polyline.ts';

const MAX_SIDEWAYS_M = 20;
const SEARCH_BEHIND_M = 50;
const SEARCH_AHEAD_M = 250;
const DUPLICATE_RADIUS_M = 20;

export interface LocatedHazard<Hazard> {
  hazard: Hazard;
  /** Along the line, from the rider. Negative once passed. */
  distanceM: number;
}

/** Returns the hazards beside the stretch of `line` around the rider, in riding order. */
export function locateHazardsOnLine<Hazard extends LatLng>(
  hazards: readonly Hazard[],
  line: MeasuredPolyline,
  progressM: number,
): LocatedHazard<Hazard>[] {
  const startM = Math.max(progressM - SEARCH_BEHIND_M, 0);
  const points = slicePolyline(line, startM, progressM + SEARCH_AHEAD_M);
  const { offsetsM } = measurePolyline(points);
  const positions = points.map(toPosition);
  const bbox = expandBoundingBox(computeBoundingBox(points), MAX_SIDEWAYS_M);

  return hazards
    .filter((hazard) => containsPoint(bbox, hazard))
    .flatMap((hazard) => {
      const ruler = getRuler(hazard.lat);
      const { point, index } = ruler.pointOnLine(positions, toPosition(hazard));
      if (ruler.distance(point, toPosition(hazard)) > MAX_SIDEWAYS_M) return [];
      const offsetM = startM + offsetsM[index] + ruler.distance(positions[index], point);
      return [{ hazard, distanceM: offsetM - progressM }];
    })
    .sort((first, second) => first.distanceM - second.distanceM);
}

/** Returns the nearest hazard that has the report's type and lies within 20 m of it. */
export function findDuplicateHazard<Hazard extends LatLng & { type: string }>(
  hazards: readonly Hazard[],
  report: LatLng & { type: string },
): Hazard | undefined {
  const getDistanceM = (hazard: Hazard): number => measureDistanceM(hazard, report);
  return hazards
    .filter((hazard) => hazard.type === report.type && getDistanceM(hazard) <= DUPLICATE_RADIUS_M)
    .sort((first, second) => getDistanceM(first) - getDistanceM(second))
    .at(0);
}
