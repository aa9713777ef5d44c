import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarker } from '../map-adapter.ts';
import { toCoordinate } from './google-geometry.ts';

/** Long enough for the view to be laid out and drawn. */
const RASTERIZATION_PERIOD_MS = 750;
const CENTER = { x: 0.5, y: 0.5 };

/** Stops tracking its view once that is drawn, because tracking rasterises it on every frame. */
export function GoogleMarker({ marker }: { marker: MapMarker }): ReactElement {
  const { position, view, accessibilityLabel, zIndex, onPress } = marker;
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsTracking(false), RASTERIZATION_PERIOD_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toCoordinate(position)}
      anchor={CENTER}
      zIndex={zIndex}
      accessibilityLabel={accessibilityLabel}
      tracksViewChanges={isTracking}
      tappable={onPress !== undefined}
      stopPropagation
      onPress={() => onPress?.()}
    >
      {/* The bitmap is sized by the first native child, which must not be flattened away. */}
      <View collapsable={false}>{view}</View>
    </Marker>
  );
}
