import { groupBy } from 'es-toolkit';

import {
  computeBoundingBox,
  containsPoint,
  expandBoundingBox,
  intersectsBoundingBox,
  type BoundingBox,
} from '../geo/bounding-box.ts';
import type { LatLng } from '../geo/lat-lng.ts';

/** How far a route may be expected to leave the rectangle around its waypoints. */
const DETOUR_MARGIN_M = 1000;

interface PackExtent {
  importId: string;
  bbox: BoundingBox;
}

/** Returns the packs to join for a route, or none if no packs of one import cover `waypoints`. */
export function selectPacksForRoute<Pack extends PackExtent>(
  packs: readonly Pack[],
  waypoints: readonly LatLng[],
): Pack[] {
  const routeBbox = expandBoundingBox(computeBoundingBox(waypoints), DETOUR_MARGIN_M);
  const nearbyPacks = packs.filter(({ bbox }) => intersectsBoundingBox(bbox, routeBbox));
  const coversWaypoints = (group: Pack[]): boolean =>
    waypoints.every((point) => group.some(({ bbox }) => containsPoint(bbox, point)));
  return (
    Object.values(groupBy(nearbyPacks, ({ importId }) => importId)).find(coversWaypoints) ?? []
  );
}
