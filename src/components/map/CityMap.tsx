import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useRuntime } from '../../hooks/common/useRuntime.ts';
import { useIsCoveredByRide } from '../../hooks/ride/useIsCoveredByRide.ts';
import type { MapEvents, MapLine, MapMarker, MapPadding } from '../../services/map/map-adapter.ts';
import { MAP_PALETTES } from '../../theme/map-palettes.ts';
import { useScheme } from '../../theme/usePalette.ts';
import { createCameraMove, type MapCamera, type MapSize } from './map-camera.ts';
import { MapCredit } from './MapCredit.tsx';

const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

interface Props extends MapEvents {
  camera: MapCamera;
  /** The parts of the map that overlays cover. The data credit sits just above `bottom`. */
  padding?: Partial<MapPadding>;
  lines?: readonly MapLine[];
  markers?: readonly MapMarker[];
  isInteractive?: boolean;
}

/** A map that fills its parent, drawn by the adapter that the entry point handed in. */
export function CityMap({
  camera,
  padding,
  lines,
  markers,
  isInteractive = true,
  ...events
}: Props): ReactElement {
  const { MapView } = useRuntime().services;
  const backgroundColor = MAP_PALETTES[useScheme()].land;
  const isMotionReduced = useReducedMotion();
  // A covered native map keeps its memory, for which the system could kill the ride.
  const isCoveredByRide = useIsCoveredByRide();
  const { width, height } = useWindowDimensions();
  const [size, setSize] = useState<MapSize>({ width, height });
  const fullPadding = { ...NO_PADDING, ...padding };
  const target = isMotionReduced ? { ...camera, durationMs: 0 } : camera;

  return (
    <View
      style={[styles.container, { backgroundColor }]}
      onLayout={({ nativeEvent: { layout } }) => {
        // A covered screen can report an empty layout, which must not move the camera.
        if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
      }}
    >
      {!isCoveredByRide && (
        <MapView
          camera={createCameraMove(target, size, fullPadding)}
          lines={lines?.filter((line) => line.points.length > 1) ?? []}
          markers={markers ?? []}
          isInteractive={isInteractive}
          {...events}
        />
      )}
      <MapCredit bottom={fullPadding.bottom} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden' },
});
