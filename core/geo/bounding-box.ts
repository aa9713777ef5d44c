import { getRuler } from './distance.ts';
import type { LatLng } from './lat-lng.ts';

export type BoundingBox = [west: number, south: number, east: number, north: number];

export function computeBoundingBox(points: Iterable<LatLng>): BoundingBox {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { lat, lng } of points) {
    west = Math.min(west, lng);
    south = Math.min(south, lat);
    east = Math.max(east, lng);
    north = Math.max(north, lat);
  }
  return [west, south, east, north];
}

export function containsPoint([west, south, east, north]: BoundingBox, point: LatLng): boolean {
  return point.lng >= west && point.lng <= east && point.lat >= south && point.lat <= north;
}

export function getCenter([west, south, east, north]: BoundingBox): LatLng {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

export function expandBoundingBox(bbox: BoundingBox, marginM: number): BoundingBox {
  return getRuler(getCenter(bbox).lat).bufferBBox(bbox, marginM);
}

export function intersectsBoundingBox(
  [west, south, east, north]: BoundingBox,
  other: BoundingBox,
): boolean {
  return east >= other[0] && north >= other[1] && west <= other[2] && south <= other[3];
}
