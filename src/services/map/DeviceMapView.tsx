import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { readBuildConfig } from '../../config/build-config.ts';
import { useAppSelector } from '../../store/hooks.ts';
import { selectIsDrawingPacks } from '../../store/packs/packs-slice.ts';
import { GoogleMapView } from './google/GoogleMapView.tsx';
import type { MapAdapterProps, MapViewport } from './map-adapter.ts';
import { VectorMapView } from './VectorMapView.tsx';

interface Pan {
  cameraId: string;
  viewport?: MapViewport;
}

/**
 * Shows the Google map until it is unusable, and then our own tiles. A mounted map never switches
 * back, so a flapping connection cannot flip it.
 */
export function DeviceMapView(props: MapAdapterProps): ReactElement {
  const { camera, onPan, onViewportChange } = props;
  const isDrawingPacks = useAppSelector(selectIsDrawingPacks);
  const [usesGoogle, setUsesGoogle] = useState(
    () => readBuildConfig().hasGoogleMapsKey[Platform.OS],
  );
  const [pan, setPan] = useState<Pan>();
  const currentPan = pan?.cameraId === camera.id ? pan : undefined;

  if (usesGoogle && isDrawingPacks) setUsesGoogle(false);

  if (!usesGoogle) {
    const { center, zoom } = currentPan?.viewport ?? camera;
    return <VectorMapView {...props} camera={{ ...camera, center, zoom }} />;
  }
  return (
    <GoogleMapView
      {...props}
      onPan={() => {
        if (!currentPan) setPan({ cameraId: camera.id });
        onPan?.();
      }}
      onViewportChange={(viewport) => {
        if (currentPan) setPan({ ...currentPan, viewport });
        onViewportChange?.(viewport);
      }}
      onLoadTimeout={() => setUsesGoogle(false)}
    />
  );
}
