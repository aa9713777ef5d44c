import { gzipSync } from 'node:zlib';

import { geoJSONToTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt, type Feature } from '@maplibre/vt-pbf';
import { groupBy, mapValues, pickBy } from 'es-toolkit';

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
import type { TileFeature } from './tile-feature.ts';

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
const MIN_STREET_NAME_ZOOM = 12;

/** Returns the non-empty vector tiles that intersect `bbox`, for every zoom level. */
export function buildTiles(extract: OsmExtract, bbox: BoundingBox): LabelledTile[] {
  const features = collectFeatures(extract, bbox);
  const tiles: LabelledTile[] = [];
  for (let z = MIN_TILE_ZOOM; z <= MAX_TILE_ZOOM; z++) {
    const visibleFeatures = features.filter((feature) => isVisible(feature, z));
    for (const tile of assignToTiles(visibleFeatures, bbox, z)) {
      const bytes = encodeTile(tile.features, tile.coordinates);
      if (bytes.length === 0) continue;
      const labelText = tile.features.map(({ classification }) => classification.name).join('');
      tiles.push({ ...tile.coordinates, data: gzipSync(bytes), labelText });
    }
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

function encodeTile(features: TileFeature[], coordinates: TileCoordinates): Uint8Array {
  const layers = mapValues(
    groupBy(features, ({ classification }) => classification.layer),
    (layerFeatures) => ({ features: mergeFeatures(clipFeatures(layerFeatures, coordinates)) }),
  );
  const filledLayers = pickBy(layers, (layer) => layer.features.length > 0);
  return fromGeojsonVt(filledLayers, { version: 2, extent: EXTENT });
}

function clipFeatures(features: TileFeature[], { z, x, y }: TileCoordinates): Feature[] {
  const geoJsonFeatures = features.map(({ classification, getGeometry }) => {
    const { layer, minZoom, name, ...properties } = classification;
    const hasName = name && (layer === 'place' || z >= MIN_STREET_NAME_ZOOM);
    return {
      type: 'Feature' as const,
      geometry: getGeometry(),
      properties: hasName ? { ...properties, name } : properties,
    };
  });
  return geoJSONToTile({ type: 'FeatureCollection', features: geoJsonFeatures }, z, x, y, {
    clip: true,
    extent: EXTENT,
    buffer: BUFFER,
    // The library does not simplify at its own `maxZoom`.
    maxZoom: MAX_TILE_ZOOM + 1,
    tolerance: z === MAX_TILE_ZOOM ? DETAIL_TOLERANCE : OVERVIEW_TOLERANCE,
  }).features;
}

/** Merges features with equal properties, which makes the tile smaller and quicker to parse. */
function mergeFeatures(features: Feature[]): Feature[] {
  const groups = groupBy(features, ({ tags }) => `${tags?.class}/${tags?.name}`);
  return Object.values(groups).map(
    (group) => ({ ...group[0], geometry: group.map(({ geometry }) => geometry).flat() }) as Feature,
  );
}
