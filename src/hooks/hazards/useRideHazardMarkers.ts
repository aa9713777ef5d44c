import { useEffect, useState } from 'react';

import { measureDistanceM } from '../../../core/geo/distance.ts';
import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { createHazardMarker } from '../../components/hazards/hazard-markers.tsx';
import type { MapMarker } from '../../services/map/map-adapter.ts';
import { selectVisibleHazards } from '../../store/hazards/hazard-selectors.ts';
import { useAppSelector } from '../../store/hooks.ts';
import { useRuntime } from '../common/useRuntime.ts';

const VISIBLE_RADIUS_M = 1200;

/** The markers are chosen again after this distance, not after each fix. */
const UPDATE_DISTANCE_M = 300;

/** Returns the pins of the hazards around the rider. They open nothing during a ride. */
export function useRideHazardMarkers(): MapMarker[] {
  const { ride } = useRuntime();
  const hazards = useAppSelector(selectVisibleHazards);
  const [center, setCenter] = useState<LatLng | undefined>(() => ride.getLastFix());

  useEffect(
    () =>
      ride.subscribe(({ fix }) => {
        if (!center || measureDistanceM(center, fix) > UPDATE_DISTANCE_M) setCenter(fix);
      }),
    [ride, center],
  );

  return hazards
    .filter((hazard) => center && measureDistanceM(center, hazard) <= VISIBLE_RADIUS_M)
    .map(createHazardMarker);
}
