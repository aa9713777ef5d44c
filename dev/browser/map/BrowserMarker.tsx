import { Marker, type Map as MapLibreMap } from 'maplibre-gl';
import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';

import type { MapMarker } from '../../../src/services/map/map-adapter.ts';

interface Props {
  map: MapLibreMap;
  marker: MapMarker;
}

export function BrowserMarker({ map, marker }: Props): ReactElement {
  const { position, zIndex = 0, view, accessibilityLabel, onPress } = marker;
  const [instance] = useState(() =>
    new Marker({ element: document.createElement('div') }).setLngLat(position),
  );

  useEffect(() => {
    const element = instance.addTo(map).getElement();
    // The content carries the role and the name, and takes the clicks.
    element.removeAttribute('role');
    element.removeAttribute('aria-label');
    element.style.setProperty('pointer-events', 'none');
    return () => void instance.remove();
  }, [instance, map]);

  useEffect(() => {
    instance.setLngLat([position.lng, position.lat]);
    instance.getElement().style.setProperty('z-index', String(zIndex));
  }, [instance, position.lat, position.lng, zIndex]);

  return createPortal(
    <div
      role={onPress ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      onClick={() => onPress?.()}
      style={{ display: 'flex', cursor: 'pointer', pointerEvents: onPress ? 'auto' : 'none' }}
    >
      {view}
    </div>,
    instance.getElement(),
  );
}
