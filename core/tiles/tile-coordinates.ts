import type { BoundingBox } from '../geo/bounding-box.ts';

export const MIN_TILE_ZOOM = 7;
/** Renderers scale these tiles up for higher zoom levels. */
export const MAX_TILE_ZOOM = 14;

export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

/** Returns the Web Mercator tiles of zoom level `z` that intersect `bbox`. */
export function listTileCoordinates(bbox: BoundingBox, z: number): TileCoordinates[] {
  const [west, south, east, north] = bbox;
  const [lastX, firstY, lastY] = [getTileX(east, z), getTileY(north, z), getTileY(south, z)];
  const tiles: TileCoordinates[] = [];
  for (let x = getTileX(west, z); x <= lastX; x++) {
    for (let y = firstY; y <= lastY; y++) tiles.push({ z, x, y });
  }
  return tiles;
}

export function formatTileKey({ z, x, y }: TileCoordinates): string {
  return `${z}/${x}/${y}`;
}

function getTileX(lng: number, z: number): number {
  return Math.floor((lng / 360 + 0.5) * 2 ** z);
}

function getTileY(lat: number, z: number): number {
  return Math.floor((0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI)) * 2 ** z);
}
