import type { LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { FeatureCollection } from 'geojson';

import { toPosition } from '../../../../core/geo/lat-lng.ts';
import { LINE_CASING_WIDTH, type MapLine } from '../map-adapter.ts';

export const LINE_SOURCE_ID = 'lines';

const lineLayer = {
  type: 'line',
  source: LINE_SOURCE_ID,
  layout: { 'line-cap': 'round', 'line-join': 'round', 'line-sort-key': ['get', 'index'] },
  paint: {
    'line-color': ['get', 'color'],
    'line-width': ['get', 'width'],
    'line-opacity': ['get', 'opacity'],
  },
} satisfies Omit<LineLayerSpecification, 'id'>;

/** The layers that draw the features of `createLineFeatures`, bottom first. */
export const LINE_LAYERS: LineLayerSpecification[] = [
  {
    ...lineLayer,
    id: 'line-casing',
    filter: ['has', 'casingColor'],
    paint: {
      ...lineLayer.paint,
      'line-color': ['get', 'casingColor'],
      'line-width': ['+', ['get', 'width'], 2 * LINE_CASING_WIDTH],
    },
  },
  { ...lineLayer, id: 'line-solid', filter: ['==', ['get', 'isDashed'], false] },
  {
    ...lineLayer,
    id: 'line-dashed',
    filter: ['==', ['get', 'isDashed'], true],
    paint: { ...lineLayer.paint, 'line-dasharray': [0.1, 1.6] },
  },
];

export function createLineFeatures(lines: readonly MapLine[]): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: lines.map(
      ({ points, casingColor, opacity = 1, isDashed = false, ...line }, index) => ({
        type: 'Feature',
        properties: { ...line, index, opacity, isDashed, ...(casingColor && { casingColor }) },
        geometry: { type: 'LineString', coordinates: points.map(toPosition) },
      }),
    ),
  };
}
