import type { BoundingBox } from '../../../core/geo/bounding-box.ts';
import type { LatLng } from '../../../core/geo/lat-lng.ts';
import type { CameraMove, MapPadding } from '../../services/map/map-adapter.ts';

const WORLD_SIZE = 512;
const DEFAULT_DURATION_MS = 500;
const MAX_FIT_ZOOM = 16.5;
/** Leaves room for the markers at the edge of fitted bounds. */
const FIT_MARGIN = 30;
const MIN_FIT_SIZE = 60;

interface CameraOptions {
  durationMs?: number;
  easing?: CameraMove['easing'];
  /** Change it to return to an unchanged target after the rider has panned away. */
  revision?: number;
}

/** Where the map should look. The map moves whenever one of the values changes. */
export type MapCamera = CameraOptions &
  ({ center: LatLng; zoom: number; heading?: number; pitch?: number } | { bounds: BoundingBox });

export interface MapSize {
  width: number;
  height: number;
}

export function createCameraMove(
  camera: MapCamera,
  size: MapSize,
  padding: MapPadding,
): CameraMove {
  const { durationMs = DEFAULT_DURATION_MS, easing = 'ease', revision } = camera;
  const move = { durationMs, easing, padding };
  if ('bounds' in camera) {
    const id = JSON.stringify([camera.bounds, padding, size, revision]);
    return { ...move, ...fitBounds(camera.bounds, size, padding), id, heading: 0, pitch: 0 };
  }

  const { center, zoom, heading = 0, pitch = 0 } = camera;
  const id = JSON.stringify([center.lat, center.lng, zoom, heading, pitch, revision]);
  return { ...move, id, center, zoom, heading, pitch };
}

function fitBounds(
  [west, south, east, north]: BoundingBox,
  size: MapSize,
  padding: MapPadding,
): Pick<CameraMove, 'center' | 'zoom'> {
  const center = { lat: (south + north) / 2, lng: (west + east) / 2 };
  const width = size.width - padding.left - padding.right - 2 * FIT_MARGIN;
  const height = size.height - padding.top - padding.bottom - 2 * FIT_MARGIN;
  // Web Mercator stretches a degree of latitude by 1 / cos(latitude).
  const latitudeSpan = (north - south) / Math.cos((center.lat * Math.PI) / 180);
  const pointsPerDegree = Math.min(
    Math.max(width, MIN_FIT_SIZE) / (east - west),
    Math.max(height, MIN_FIT_SIZE) / latitudeSpan,
  );
  return { center, zoom: Math.min(Math.log2((pointsPerDegree * 360) / WORLD_SIZE), MAX_FIT_ZOOM) };
}
