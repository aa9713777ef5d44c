import type { MapStyleElement } from 'react-native-maps';

import type { MapPalette } from '../../../theme/map-palettes.ts';

/** Google ignores the whole style if one selector is unknown, so the selectors are typed. */
interface StyleRule extends MapStyleElement {
  featureType:
    | 'all'
    | 'administrative'
    | 'landscape.man_made'
    | 'poi'
    | 'poi.park'
    | 'road'
    | 'road.arterial'
    | 'road.highway'
    | 'transit.line'
    | 'water';
  elementType:
    | 'geometry'
    | 'geometry.stroke'
    | 'labels'
    | 'labels.icon'
    | 'labels.text.fill'
    | 'labels.text.stroke';
}

const HIDDEN = [{ visibility: 'off' }];

/** Gives the Google map the muted colours of our own tiles, and hides its icons. */
export function createGoogleStyle(palette: MapPalette): StyleRule[] {
  const createFill = (featureType: StyleRule['featureType'], color: string): StyleRule => ({
    featureType,
    elementType: 'geometry',
    stylers: [{ color }],
  });
  return [
    createFill('all', palette.land),
    { ...createFill('landscape.man_made', palette.railway), elementType: 'geometry.stroke' },
    createFill('poi.park', palette.park),
    createFill('water', palette.water),
    createFill('transit.line', palette.railway),
    createFill('road', palette.street),
    createFill('road.arterial', palette.majorStreet),
    createFill('road.highway', palette.majorStreet),
    { ...createFill('all', palette.label), elementType: 'labels.text.fill' },
    { ...createFill('all', palette.land), elementType: 'labels.text.stroke' },
    { featureType: 'all', elementType: 'labels.icon', stylers: HIDDEN },
    { featureType: 'poi', elementType: 'labels', stylers: HIDDEN },
    { featureType: 'administrative', elementType: 'geometry', stylers: HIDDEN },
  ];
}
