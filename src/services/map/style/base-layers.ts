import type {
  ExpressionSpecification,
  FillLayerSpecification,
  LayerSpecification,
  LineLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import type { MapPalette } from '../../../theme/map-palettes.ts';

/** Line widths at zoom 10, 14 and 18. */
type Widths = [number, number, number];

const STREET_CLASSES: { name: string; minzoom: number; widths: Widths }[] = [
  { name: 'path', minzoom: 14, widths: [0, 0.8, 4] },
  { name: 'service', minzoom: 14, widths: [0, 1.2, 12] },
  { name: 'minor', minzoom: 11, widths: [0.3, 3.5, 28] },
  { name: 'major', minzoom: 0, widths: [1.2, 6, 40] },
  { name: 'motorway', minzoom: 0, widths: [1.6, 6, 40] },
];

export function matchClass(...names: string[]): ExpressionSpecification {
  return ['match', ['get', 'class'], names, true, false];
}

/** Returns the layers for areas and streets of one tile source, bottom first. */
export function createBaseLayers(source: string, palette: MapPalette): LayerSpecification[] {
  const createFill = (name: 'park' | 'water' | 'building'): FillLayerSpecification => ({
    id: `${source}-${name}`,
    type: 'fill',
    source,
    'source-layer': name,
    paint: { 'fill-color': palette[name] },
  });

  const createLine = (name: string, color: string, widths: Widths): LineLayerSpecification => ({
    id: `${source}-${name}`,
    type: 'line',
    source,
    'source-layer': name,
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: { 'line-color': color, 'line-width': interpolateWidths(widths) },
  });

  const createStreet = (name: string, color: string, widths: Widths): LineLayerSpecification => ({
    ...createLine(name, color, widths),
    'source-layer': 'street',
    filter: matchClass(name),
  });

  return [
    createFill('park'),
    createFill('water'),
    createLine('waterway', palette.water, [0.5, 2, 10]),
    { ...createFill('building'), minzoom: 14 },
    createLine('railway', palette.railway, [0.5, 0.8, 2]),
    ...STREET_CLASSES.map(({ name, minzoom, widths }) => ({
      ...createStreet(name, minzoom === 0 ? palette.majorStreet : palette.street, widths),
      minzoom,
    })),
    { ...createStreet('cycleway', palette.cycleway, [0.3, 0.9, 3]), minzoom: 13 },
  ];
}

function interpolateWidths([far, middle, near]: Widths): ExpressionSpecification {
  return ['interpolate', ['exponential', 1.6], ['zoom'], 10, far, 14, middle, 18, near];
}
