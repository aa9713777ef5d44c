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

  const createStreetNames = (minzoom: number, classes: string[]): SymbolLayerSpecification => ({
    ...label,
    id: `${source}-${classes[0]}-street-name`,
    'source-layer': 'street',
    minzoom,
    filter: matchClass(...classes),
    layout: {
      ...label.layout,
      'symbol-placement': 'line',
      'symbol-spacing': 300,
      'text-max-angle': 30,
      'text-pitch-alignment': 'viewport',
      'text-size': ['interpolate', ['linear'], ['zoom'], 14, 11, 17, 14],
    },
  });

  // Where labels collide, the later layer wins.
  return [
    createStreetNames(14, ['minor', 'service', 'path']),
    createStreetNames(13, ['major']),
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
