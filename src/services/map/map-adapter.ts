import type { ComponentType, ReactElement } from 'react';

import type { BoundingBox } from '../../../core/geo/bounding-box.ts';
import type { LatLng } from '../../../core/geo/lat-lng.ts';

export const LINE_CASING_WIDTH = 2;

/** The parts of the map that overlays cover. The camera centres on the rest. */
export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface CameraMove {
  /** An adapter starts the move when `id` changes, and otherwise leaves the camera to the rider. */
  id: string;
  center: LatLng;
  /** In MapLibre's scale: the world is 512 × 2^zoom points wide. */
  zoom: number;
  heading: number;
  pitch: number;
  padding: MapPadding;
  durationMs: number;
  easing: 'ease' | 'linear';
}

export interface MapLine {
  id: string;
  points: readonly LatLng[];
  color: string;
  width: number;
  opacity?: number;
  casingColor?: string;
  isDashed?: boolean;
}

export interface MapMarker {
  /** Must change whenever `view` looks different, because the Google map rasterises it once. */
  id: string;
  position: LatLng;
  /** Centred on `position`. */
  view: ReactElement;
  accessibilityLabel: string;
  zIndex?: number;
  onPress?: () => void;
}

export interface MapViewport {
  bbox: BoundingBox;
  center: LatLng;
  zoom: number;
}

export interface MapEvents {
  onPress?: (position: LatLng) => void;
  onLongPress?: (position: LatLng) => void;
  /** The rider started to move the camera. */
  onPan?: () => void;
  /** The map loaded, or the camera came to rest. */
  onViewportChange?: (viewport: MapViewport) => void;
}

export interface MapAdapterProps extends MapEvents {
  camera: CameraMove;
  /** Later lines are drawn over earlier ones. Each has at least two points. */
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  isInteractive: boolean;
}

export type MapAdapter = ComponentType<MapAdapterProps>;
