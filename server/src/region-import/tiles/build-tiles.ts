import { gzipSync } from 'node:zlib';

import { geoJSONToTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { groupBy, mapValues, pickBy, rangeRight } from 'es-toolkit';
import type { FeatureCollection, Geometry } from 'geojson';

import type { BoundingBox } from '../../../../core/geo/bounding-box.ts';
import {
  formatTileKey,
  listTileCoordinates,
  MAX_TILE_ZOOM,
  MIN_TILE_ZOOM,
  type TileCoordinates,
} from '../../../../core/tiles/tile-coordinates.ts';
import type { Tile } from '../../tiles/tile.ts';
import type { OsmExtract } from '../osm/osm-extract.ts';
import { collectFeatures } from './collect-features.ts';
import type { SimpleGeometry, TileFeature } from './tile-feature.ts';

export interface LabelledTile extends Tile {
  /** The names in the tile, which determine the glyphs that drawing it needs. */
  labelText: string;
}

/** One unit is one pixel at zoom 18. The other lengths here are in these units too. */
const EXTENT = 8192;
const BUFFER = 128;
const MIN_AREA_SIZE = 48;
const OVERVIEW_TOLERANCE = 8;
const DETAIL_TOLERANCE = 1;
const MIN_STREET_NAME_ZOOM = 13;

/** Returns the non-empty vector tiles that intersect `bbox`, for every zoom level. */
export function buildTiles(extract: OsmExtract, bbox: BoundingBox): LabelledTile[] {
  const features = collectFeatures(extract, bbox);
  // Small tiles first: after a large one, V8 allocates all later geometry in its old generation.
  const tilesByZoom = rangeRight(MIN_TILE_ZOOM, MAX_TILE_ZOOM + 1).map((z) =>
    buildZoomLevel(features, bbox, z),
  );
  return tilesByZoom.reverse().flat();
}

function buildZoomLevel(features: TileFeature[], bbox: BoundingBox, z: number): LabelledTile[] {
  const tiles: LabelledTile[] = [];
  const visibleFeatures = features.filter((feature) => isVisible(feature, z));
  for (const tile of assignToTiles(visibleFeatures, bbox, z)) {
    const bytes = encodeTile(tile.features, tile.coordinates);
    if (bytes.length === 0) continue;
    const labelText = tile.features.map(({ classification }) => classification.name).join('');
    tiles.push({ ...tile.coordinates, data: gzipSync(bytes), labelText });
  }
  return tiles;
}

function convertToDegrees(tileUnits: number, z: number): number {
  return (tileUnits / EXTENT) * (360 / 2 ** z);
}

function isVisible({ classification: { layer, minZoom }, bbox }: TileFeature, z: number): boolean {
  if (z < minZoom) return false;
  if (z === MAX_TILE_ZOOM || (layer !== 'park' && layer !== 'water')) return true;
  const [west, south, east, north] = bbox;
  return Math.sqrt((east - west) * (north - south)) >= convertToDegrees(MIN_AREA_SIZE, z);
}

function assignToTiles(
  features: TileFeature[],
  bbox: BoundingBox,
  z: number,
): Iterable<{ coordinates: TileCoordinates; features: TileFeature[] }> {
  const tiles = new Map(
    listTileCoordinates(bbox, z).map((coordinates) => [
      formatTileKey(coordinates),
      { coordinates, features: [] as TileFeature[] },
    ]),
  );
  const margin = convertToDegrees(BUFFER, z);
  for (const feature of features) {
    const [west, south, east, north] = feature.bbox;
    const bufferedBbox: BoundingBox = [
      west - margin,
      south - margin,
      east + margin,
      north + margin,
    ];
    for (const coordinates of listTileCoordinates(bufferedBbox, z)) {
      tiles.get(formatTileKey(coordinates))?.features.push(feature);
    }
  }
  return tiles.values();
}

function encodeTile(features: TileFeature[], { z, x, y }: TileCoordinates): Uint8Array {
  const options = {
    clip: true,
    extent: EXTENT,
    buffer: BUFFER,
    // The library does not simplify at its own `maxZoom`.
    maxZoom: MAX_TILE_ZOOM + 1,
    tolerance: z === MAX_TILE_ZOOM ? DETAIL_TOLERANCE : OVERVIEW_TOLERANCE,
  };
  const layers = mapValues(
    groupBy(features, ({ classification }) => classification.layer),
    (layerFeatures) => geoJSONToTile(mergeFeatures(layerFeatures, z), z, x, y, options),
  );
  const filledLayers = pickBy(layers, (layer) => layer.features.length > 0);
  return fromGeojsonVt(filledLayers, { version: 2, extent: EXTENT });
}

/** Merges features with equal properties, which makes a tile smaller and quicker to parse. */
function mergeFeatures(features: TileFeature[], z: number): FeatureCollection {
  const getName = ({ classification: { layer, name } }: TileFeature): string | undefined =>
    layer === 'place' || z >= MIN_STREET_NAME_ZOOM ? name : undefined;
  const groups = groupBy(
    features,
    (each) => (each.classification.class ?? '') + (getName(each) ?? ''),
  );
  return {
    type: 'FeatureCollection',
    features: Object.values(groups).map((group) => ({
      type: 'Feature',
      properties: pickBy(
        { class: group[0].classification.class, name: getName(group[0]) },
        Boolean,
      ),
      geometry: mergeGeometries(group.map(({ getGeometry }) => getGeometry())),
    })),
  };
}

function mergeGeometries(geometries: SimpleGeometry[]): Geometry {
  const coordinates = geometries.map((geometry) => geometry.coordinates);
  return { type: `Multi${geometries[0].type}`, coordinates } as Geometry;
}
