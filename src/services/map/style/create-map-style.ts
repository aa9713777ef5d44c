import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import { MAP_PALETTES } from '../../../theme/map-palettes.ts';
import type { ColorScheme } from '../../../theme/palettes.ts';
import { createBaseLayers } from './base-layers.ts';
import { createLabelLayers } from './label-layers.ts';

/** Returns the MapLibre style that draws our vector tiles. */
export function createMapStyle(scheme: ColorScheme, tileUrl: string): StyleSpecification {
  const palette = MAP_PALETTES[scheme];
  return {
    version: 8,
    sources: { tiles: { type: 'vector', tiles: [tileUrl], minzoom: 8, maxzoom: 14 } },
    layers: [
      { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
      ...createBaseLayers('tiles', palette),
      ...createLabelLayers('tiles', palette),
    ],
  };
}
