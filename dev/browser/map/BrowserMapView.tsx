import 'maplibre-gl/dist/maplibre-gl.css';

import { Map as MapLibreMap, type GeoJSONSource, type StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';

import { useRuntime } from '../../../src/hooks/common/useRuntime.ts';
import type { CameraMove, MapAdapterProps } from '../../../src/services/map/map-adapter.ts';
import {
  createLineFeatures,
  LINE_LAYERS,
  LINE_SOURCE_ID,
} from '../../../src/services/map/style/line-layers.ts';
import { useCameraMove } from '../../../src/services/map/useCameraMove.ts';
import { useMapStyle } from '../../../src/services/map/useMapStyle.ts';
import { BrowserMarker } from './BrowserMarker.tsx';
import { forwardMapEvents } from './forward-map-events.ts';
import { registerFileProtocols } from './register-file-protocols.ts';

export function BrowserMapView(props: MapAdapterProps): ReactElement {
  const { camera, lines, markers, isInteractive } = props;
  const { files } = useRuntime().services;
  const style = useMapStyle();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap>();
  const getProps = useEffectEvent(() => props);

  useEffect(() => registerFileProtocols(files), [files]);

  useEffect(() => {
    const container = containerRef.current;
    if (!container) return;
    const newMap = new MapLibreMap({
      container,
      interactive: isInteractive,
      attributionControl: false,
      fadeDuration: 0,
    });
    forwardMapEvents(newMap, () => getProps());
    newMap.on('style.load', () => drawLines(newMap, getProps().lines));
    moveCamera(newMap, { ...getProps().camera, durationMs: 0 });
    setMap(newMap);
    return () => newMap.remove();
  }, [isInteractive]);

  useEffect(() => {
    const lineSource = { type: 'geojson', data: createLineFeatures(getProps().lines) };
    map?.setStyle({
      ...style,
      sources: { ...style.sources, [LINE_SOURCE_ID]: lineSource },
      layers: [...style.layers, ...LINE_LAYERS],
    } as StyleSpecification);
  }, [map, style]);

  useEffect(() => map && drawLines(map, lines), [map, lines]);

  useCameraMove(camera, map !== undefined, (move) => map && moveCamera(map, move));

  return (
    <div ref={containerRef} data-testid="map" style={{ position: 'absolute', inset: 0, zIndex: 0 }}>
      {map && markers.map((marker) => <BrowserMarker key={marker.id} map={map} marker={marker} />)}
    </div>
  );
}

function drawLines(map: MapLibreMap, lines: MapAdapterProps['lines']): void {
  map.getSource<GeoJSONSource>(LINE_SOURCE_ID)?.setData(createLineFeatures(lines));
}

function moveCamera(map: MapLibreMap, move: CameraMove): void {
  const { center, zoom, pitch, padding } = move;
  map.easeTo({
    center,
    zoom,
    pitch,
    padding,
    bearing: move.heading,
    duration: move.durationMs,
    ...(move.easing === 'linear' && { easing: (progress: number) => progress }),
  });
}
