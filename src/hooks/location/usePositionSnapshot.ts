import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { measureDistanceM } from '../../../core/geo/distance.ts';
import { toLatLng, type LatLng } from '../../../core/geo/lat-lng.ts';
import { useRuntime } from '../common/useRuntime.ts';
import { useLocationPermission } from './useLocationPermission.ts';

const POSITION_KEY = ['location', 'position'];

/** A smaller change is GPS noise, which must not replan a route or move the camera. */
const MIN_MOVEMENT_M = 25;

interface PositionSnapshot {
  position?: LatLng;
  /** True without permission or after a failed fix. False while a fix is pending. */
  isUnavailable: boolean;
}

/** Returns where the rider was when the screen or the app last came to the front. */
export function usePositionSnapshot(): PositionSnapshot {
  const { location } = useRuntime().services;
  const { status, canLocate } = useLocationPermission();
  const { data, isError } = useQuery({
    queryKey: POSITION_KEY,
    queryFn: async ({ client }) => {
      const previous = client.getQueryData<LatLng>(POSITION_KEY);
      const current = toLatLng(await location.getCurrentPosition());
      return previous && measureDistanceM(previous, current) < MIN_MOVEMENT_M ? previous : current;
    },
    enabled: useIsFocused() && canLocate,
    staleTime: 0,
  });

  if (!canLocate) return { isUnavailable: status !== undefined };
  return { position: data, isUnavailable: isError && !data };
}
