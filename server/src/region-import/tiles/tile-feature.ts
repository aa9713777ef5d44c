import type { LineString, Point, Polygon, Position } from 'geojson';

import type { BoundingBox } from '../../../../core/geo/bounding-box.ts';
import { computeNodeBounds, type NodeCoordinates } from '../osm/osm-extract.ts';

export type SimpleGeometry = Point | LineString | Polygon;

type TileLayer = 'water' | 'waterway' | 'park' | 'building' | 'railway' | 'street' | 'place';

export interface FeatureClassification {
  layer: TileLayer;
  minZoom: number;
  class?: string;
  name?: string;
}

export interface TileFeature {
  classification: FeatureClassification;
  bbox: BoundingBox;
  /** Built on demand, because a city's geometry as GeoJSON takes hundreds of megabytes. */
  getGeometry: () => SimpleGeometry;
}

export function createLineFeature(
  classification: FeatureClassification,
  coordinates: NodeCoordinates,
  nodeIndexes: number[],
): TileFeature {
  return {
    classification,
    bbox: computeNodeBounds(coordinates, nodeIndexes),
    getGeometry: () => ({
      type: 'LineString',
      coordinates: getTemporaryPositions(coordinates, nodeIndexes),
    }),
  };
}

/** `rings` is the outer ring followed by its holes. */
export function createPolygonFeature(
  classification: FeatureClassification,
  coordinates: NodeCoordinates,
  rings: number[][],
): TileFeature {
  return {
    classification,
    bbox: computeNodeBounds(coordinates, rings[0]),
    getGeometry: () => ({
      type: 'Polygon',
      coordinates: rings.map((ring) => getTemporaryPositions(coordinates, ring)),
    }),
  };
}

/**
 * Separate from `getPositions`, whose results are long-lived. V8 therefore allocates them in its
 * old generation, where the discarded geometry of a city's tiles would take 600 MB.
 */
function getTemporaryPositions({ lats, lngs }: NodeCoordinates, nodeIndexes: number[]): Position[] {
  return nodeIndexes.map((index) => [lngs[index], lats[index]]);
}
