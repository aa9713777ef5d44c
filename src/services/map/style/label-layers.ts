import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { LABEL_FONT } from '../../../../core/tiles/label-font.ts';
import type { MapPalette } from '../../../theme/map-palettes.ts';
import { matchClass } from './base-layers.ts';

/** Returns the layers for street and place names of one tile source. */
export function createLabelLayers(source: string, palette: MapPalette): SymbolLayerSpecification[] {
  const label = {
    type: 'symbol',
    source,
    layout: { 'text-field': ['get', 'name'], 'text-font': [LABEL_FONT] },
    paint: { 'text-color': palette.label, 'text-halo-color': palette.land, 'text-halo-width': 1.4 },
  } satisfies Partial<SymbolLayerSpecification>;

  return [
    {
      ...label,
      id: `${source}-street-name`,
      'source-layer': 'street',
      minzoom: 14,
      filter: matchClass('major', 'minor', 'service', 'path'),
      layout: {
        ...label.layout,
        'symbol-placement': 'line',
        'symbol-spacing': 360,
        'text-pitch-alignment': 'viewport',
        'text-size': ['interpolate', ['linear'], ['zoom'], 14, 11, 17, 14],
      },
    },
    {
      ...label,
      id: `${source}-place-name`,
      'source-layer': 'place',
      maxzoom: 14.5,
      layout: {
        ...label.layout,
        'text-size': ['match', ['get', 'class'], 'city', 15, 'district', 12, 10],
        'symbol-sort-key': ['match', ['get', 'class'], 'city', 0, 'district', 1, 2],
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.08,
        'text-padding': 20,
      },
    },
  ];
}
