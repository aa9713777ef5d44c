import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { LocationPermission } from '../../services/location/location-service.ts';
import { useRuntime } from '../common/useRuntime.ts';

export const LOCATION_PERMISSION_KEY = ['location', 'permission'];

interface LocationPermissionState {
  /** Undefined until the system has answered. */
  status?: LocationPermission;
  /** True if a position is available, even an approximate one. */
  canLocate: boolean;
  request: () => Promise<LocationPermission>;
}

export function useLocationPermission(): LocationPermissionState {
  const { location } = useRuntime().services;
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: LOCATION_PERMISSION_KEY,
    queryFn: () => location.getPermission(),
    // Reads it again whenever the rider returns from the system settings.
    staleTime: 0,
  });

  async function request(): Promise<LocationPermission> {
    const newStatus = await location.requestPermission();
    queryClient.setQueryData(LOCATION_PERMISSION_KEY, newStatus);
    return newStatus;
  }

  return { status, canLocate: status === 'granted' || status === 'approximate', request };
}
