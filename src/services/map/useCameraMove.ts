import { useEffect, useEffectEvent } from 'react';

import type { CameraMove } from './map-adapter.ts';

/** Calls `startMove` once for each camera move, as soon as the map is ready. */
export function useCameraMove(
  camera: CameraMove,
  isMapReady: boolean,
  startMove: (camera: CameraMove) => void,
): void {
  const startLatestMove = useEffectEvent(() => startMove(camera));

  useEffect(() => {
    if (isMapReady) startLatestMove();
  }, [camera.id, isMapReady]);
}
