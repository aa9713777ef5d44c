import type { Map as MapLibreMap, MapMouseEvent, MapTouchEvent } from 'maplibre-gl';

import { toLatLng } from '../../../core/geo/lat-lng.ts';
import type { MapEvents } from '../../../src/services/map/map-adapter.ts';

const LONG_PRESS_DURATION_MS = 500;

/** Translates maplibre-gl's events, and mirrors the map's state in attributes for browser tests. */
export function forwardMapEvents(map: MapLibreMap, getHandlers: () => MapEvents): void {
  const { dataset } = map.getContainer();
  let longPressTimer: number | undefined;
  let wasLongPress = false;

  const cancelLongPress = (): void => window.clearTimeout(longPressTimer);

  function startLongPress({ lngLat }: MapMouseEvent | MapTouchEvent): void {
    cancelLongPress();
    wasLongPress = false;
    longPressTimer = window.setTimeout(() => {
      wasLongPress = true;
      getHandlers().onLongPress?.(toLatLng(lngLat));
    }, LONG_PRESS_DURATION_MS);
  }

  map.on('mousedown', startLongPress);
  map.on('touchstart', startLongPress);
  for (const type of ['mouseup', 'touchend', 'remove']) map.on(type, cancelLongPress);

  map.on('click', ({ lngLat, originalEvent }) => {
    const isOnMarker = originalEvent.target !== map.getCanvas();
    if (!wasLongPress && !isOnMarker) getHandlers().onPress?.(toLatLng(lngLat));
  });

  map.on('movestart', ({ originalEvent }) => {
    if (!originalEvent) return;
    cancelLongPress();
    getHandlers().onPan?.();
  });

  map.on('moveend', () => {
    const bounds = map.getBounds();
    const center = toLatLng(map.getCenter());
    const zoom = map.getZoom();
    dataset.camera = JSON.stringify({
      center,
      zoom,
      heading: map.getBearing(),
      pitch: map.getPitch(),
    });
    getHandlers().onViewportChange?.({
      bbox: [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()],
      center,
      zoom,
    });
  });

  map.on('render', () => (dataset.idle = 'false'));
  map.on('idle', () => {
    dataset.idle = 'true';
    dataset.streetNames = listDrawnStreetNames(map).join();
  });

  // A request without a response has status 0, which is expected while the server is unreachable.
  map.on('error', ({ error }) => {
    if (!('status' in error && error.status === 0)) console.error(error);
  });
}

function listDrawnStreetNames(map: MapLibreMap): string[] {
  const layers = map.getLayersOrder().filter((id) => id.endsWith('street-name'));
  return map.queryRenderedFeatures({ layers }).map(({ properties }) => properties.name);
}
