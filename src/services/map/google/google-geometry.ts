import type { Camera, LatLng as Coordinate, Region } from 'react-native-maps';

import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import type { CameraMove, MapViewport } from '../map-adapter.ts';

/** Google's world is 256 points wide at zoom 0, and MapLibre's 512. */
const ZOOM_OFFSET = 1;

export function toCoordinate({ lat, lng }: LatLng): Coordinate {
  return { latitude: lat, longitude: lng };
}

export function fromCoordinate({ latitude, longitude }: Coordinate): LatLng {
  return { lat: latitude, lng: longitude };
}

export function toGoogleCamera({ center, zoom, heading, pitch }: CameraMove): Camera {
  return { center: toCoordinate(center), zoom: zoom + ZOOM_OFFSET, heading, pitch };
}

export function toViewport(region: Region, { center, zoom = ZOOM_OFFSET }: Camera): MapViewport {
  const { latitude, longitude, latitudeDelta, longitudeDelta } = region;
  return {
    bbox: [
      longitude - longitudeDelta / 2,
      latitude - latitudeDelta / 2,
      longitude + longitudeDelta / 2,
      latitude + latitudeDelta / 2,
    ],
    center: fromCoordinate(center),
    zoom: zoom - ZOOM_OFFSET,
  };
}
