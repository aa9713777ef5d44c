import { containsPoint, type BoundingBox } from '../../../core/geo/bounding-box.ts';
import type { LatLng } from '../../../core/geo/lat-lng.ts';
import type { Schemas } from '../api-client.ts';

/** The generated type of `bbox` is a plain array, because OpenAPI 3.0 has no tuples. */
export type Region = Omit<Schemas['RegionDto'], 'bbox'> & { bbox: BoundingBox };

export function findRegionAt(regions: readonly Region[], point: LatLng): Region | undefined {
  return regions.find(({ bbox }) => containsPoint(bbox, point));
}
