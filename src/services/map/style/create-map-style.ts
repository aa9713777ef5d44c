import type {
  StyleSpecification,
  VectorSourceSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import { zip } from 'es-toolkit';

import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../../../../core/tiles/tile-coordinates.ts';
import type { Pack } from '../../../store/packs/pack.ts';
import { MAP_PALETTES } from '../../../theme/map-palettes.ts';
import type { ColorScheme } from '../../../theme/palettes.ts';
import type { FileStorage } from '../../files/file-storage.ts';
import { getGlyphUrlTemplate, getPackPath } from '../../packs/pack-files.ts';
import { createBaseLayers } from './base-layers.ts';
import { createLabelLayers } from './label-layers.ts';

interface MapResources {
  sources: Record<string, VectorSourceSpecification>;
  glyphs: string;
}

export function getServerResources(apiBaseUrl: string): MapResources {
  const tiles = [`${apiBaseUrl}/v1/tiles/{z}/{x}/{y}`];
  return {
    sources: { server: { type: 'vector', tiles, minzoom: MIN_TILE_ZOOM, maxzoom: MAX_TILE_ZOOM } },
    glyphs: `${apiBaseUrl}/v1/glyphs/{fontstack}/{range}`,
  };
}

export function getPackResources(files: FileStorage, packs: readonly Pack[]): MapResources {
  const sources = packs.map((pack): [string, VectorSourceSpecification] => [
    pack.id,
    { type: 'vector', url: `pmtiles://${files.getUri(getPackPath(pack))}` },
  ]);
  return { sources: Object.fromEntries(sources), glyphs: getGlyphUrlTemplate(files) };
}

/** Returns the MapLibre style that draws our vector tiles. */
export function createMapStyle(scheme: ColorScheme, resources: MapResources): StyleSpecification {
  const palette = MAP_PALETTES[scheme];
  const layersBySource = Object.keys(resources.sources).map((source) => [
    ...createBaseLayers(source, palette),
    ...createLabelLayers(source, palette),
  ]);
  return {
    version: 8,
    ...resources,
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
      // Interleaved, so that where packs overlap no park covers the streets of another pack.
      ...zip(...layersBySource).flat(),
    ],
  };
}
