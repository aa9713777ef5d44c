import {
  Camera,
  GeoJSONSource,
  Layer,
  Map as MapLibreMap,
  Marker,
  type CameraRef,
  type LayerProps,
  type LngLat,
  type MapProps,
} from '@maplibre/maplibre-react-native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toPosition, type LatLng } from '../../../core/geo/lat-lng.ts';
import type { CameraMove, MapAdapterProps, MapMarker } from './map-adapter.ts';
import { createLineFeatures, LINE_LAYERS, LINE_SOURCE_ID } from './style/line-layers.ts';
import { useCameraMove } from './useCameraMove.ts';
import { useMapStyle } from './useMapStyle.ts';

/** Draws our own vector tiles with MapLibre Native. */
export function VectorMapView(props: MapAdapterProps): ReactElement {
  const { camera, lines, markers, isInteractive, onPress, onLongPress, onPan, onViewportChange } =
    props;
  const style = useMapStyle();
  const cameraRef = useRef<CameraRef>(null);
  const [initialViewState] = useState(() => toViewState(camera));
  const [isReady, setIsReady] = useState(false);

  useCameraMove(camera, isReady, (move) =>
    cameraRef.current?.easeTo({
      ...toViewState(move),
      duration: move.durationMs,
      easing: move.easing,
    }),
  );

  return (
    <MapLibreMap
      style={StyleSheet.absoluteFill}
      mapStyle={style as MapProps['mapStyle']}
      // A surface view would ignore rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      dragPan={isInteractive}
      touchZoom={isInteractive}
      doubleTapZoom={isInteractive}
      doubleTapHoldZoom={isInteractive}
      touchRotate={isInteractive}
      touchPitch={isInteractive}
      onDidFinishLoadingStyle={() => setIsReady(true)}
      onPress={({ nativeEvent }) => onPress?.(toPoint(nativeEvent.lngLat))}
      onLongPress={({ nativeEvent }) => onLongPress?.(toPoint(nativeEvent.lngLat))}
      onRegionWillChange={({ nativeEvent }) => nativeEvent.userInteraction && onPan?.()}
      onRegionDidChange={({ nativeEvent: { bounds, center, zoom } }) =>
        onViewportChange?.({ bbox: bounds, center: toPoint(center), zoom })
      }
    >
      <Camera ref={cameraRef} initialViewState={initialViewState} />
      <GeoJSONSource id={LINE_SOURCE_ID} data={createLineFeatures(lines)}>
        {LINE_LAYERS.map((layer) => (
          <Layer key={layer.id} {...(layer as LayerProps)} />
        ))}
      </GeoJSONSource>
      {markers.map((marker) => (
        <VectorMarker key={marker.id} marker={marker} />
      ))}
    </MapLibreMap>
  );
}

function VectorMarker({ marker }: { marker: MapMarker }): ReactElement {
  const { id, position, view, accessibilityLabel, zIndex, onPress } = marker;
  return (
    <Marker
      id={id}
      lngLat={toPosition(position)}
      style={{ zIndex }}
      onPress={(event) => {
        // The event would otherwise bubble to the map's own press handler.
        event.stopPropagation();
        onPress?.();
      }}
    >
      <View
        accessible
        role={onPress ? 'button' : 'img'}
        aria-label={accessibilityLabel}
        accessibilityActions={onPress && [{ name: 'activate' }]}
        onAccessibilityAction={() => onPress?.()}
      >
        {view}
      </View>
    </Marker>
  );
}

function toViewState(move: CameraMove): Parameters<CameraRef['jumpTo']>[0] {
  const { center, zoom, heading, pitch, padding } = move;
  return { center: toPosition(center), zoom, bearing: heading, pitch, padding };
}

function toPoint([lng, lat]: LngLat): LatLng {
  return { lat, lng };
}
