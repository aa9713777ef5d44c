import { useState } from 'react';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { useAppSelector } from '../../store/hooks.ts';
import { listOfflineAreas, type OfflineArea } from '../../store/packs/offline-areas.ts';
import type { Pack } from '../../store/packs/pack.ts';
import { useCurrentPosition } from '../location/useCurrentPosition.ts';

/** `position` is the first fix, so that the list never reorders under the rider's finger. */
export function useOfflineAreas(serverPacks: Pack[] = []): {
  areas: OfflineArea[];
  position?: LatLng;
} {
  const storedPacks = useAppSelector((state) => state.packs);
  const currentPosition = useCurrentPosition();
  const [position, setPosition] = useState(currentPosition);
  if (currentPosition && !position) setPosition(currentPosition);

  return { areas: listOfflineAreas(serverPacks, storedPacks, position), position };
}
