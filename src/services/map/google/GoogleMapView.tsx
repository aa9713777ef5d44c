import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';

import { MAP_PALETTES } from '../../../theme/map-palettes.ts';
import { useScheme } from '../../../theme/usePalette.ts';
import { logError } from '../../../utils/log-error.ts';
import type { MapAdapterProps } from '../map-adapter.ts';
import { useCameraMove } from '../useCameraMove.ts';
import { fromCoordinate, toGoogleCamera, toViewport } from './google-geometry.ts';
import { createGoogleStyle } from './google-style.ts';
import { GoogleLine } from './GoogleLine.tsx';
import { GoogleMarker } from './GoogleMarker.tsx';

const LOAD_TIMEOUT_MS = 6000;

interface Props extends MapAdapterProps {
  /** The map did not become ready, so it draws no line or marker. */
  onLoadTimeout: () => void;
}

export function GoogleMapView(props: Props): ReactElement {
  const { camera, lines, markers, isInteractive, onPress, onLongPress, onPan, onViewportChange } =
    props;
  const palette = MAP_PALETTES[useScheme()];
  const mapRef = useRef<MapView>(null);
  const [initialCamera] = useState(() => toGoogleCamera(camera));
  const [isReady, setIsReady] = useState(false);
  const reportTimeout = useEffectEvent(props.onLoadTimeout);

  useEffect(() => {
    if (isReady) return;
    const timer = setTimeout(() => reportTimeout(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isReady]);

  useCameraMove(camera, isReady, (move) => {
    // animateCamera replaces a duration of 0 with its default.
    if (move.durationMs === 0) mapRef.current?.setCamera(toGoogleCamera(move));
    else mapRef.current?.animateCamera(toGoogleCamera(move), { duration: move.durationMs });
  });

  function reportViewport(region: Region): void {
    mapRef.current
      ?.getCamera()
      .then((googleCamera) => onViewportChange?.(toViewport(region, googleCamera)), logError);
  }

  return (
    <MapView
      ref={mapRef}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      mapPadding={camera.padding}
      paddingAdjustmentBehavior="never"
      customMapStyle={createGoogleStyle(palette)}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={isInteractive}
      pitchEnabled={isInteractive}
      moveOnMarkerPress={false}
      poiClickEnabled={false}
      showsCompass={false}
      showsIndoors={false}
      toolbarEnabled={false}
      onMapReady={() => setIsReady(true)}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press')
          onPress?.(fromCoordinate(nativeEvent.coordinate));
      }}
      onLongPress={({ nativeEvent }) => onLongPress?.(fromCoordinate(nativeEvent.coordinate))}
      onRegionChangeStart={(_, { isGesture }) => isGesture && onPan?.()}
      onRegionChangeComplete={reportViewport}
    >
      {lines.map((line, index) => (
        <GoogleLine key={line.id} line={line} zIndex={index + 1} />
      ))}
      {markers.map((marker) => (
        <GoogleMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
