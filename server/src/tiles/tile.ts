import type { TileCoordinates } from '../../../core/tiles/tile-coordinates.ts';

export interface Tile extends TileCoordinates {
  /** A gzipped Mapbox Vector Tile. */
  data: Buffer;
}
