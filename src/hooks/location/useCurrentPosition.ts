import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import type { LocationFix } from '../../../core/track/location-fix.ts';
import { useRuntime } from '../common/useRuntime.ts';
import { useLocationPermission } from './useLocationPermission.ts';

/** Returns the latest fix. It updates only while the calling screen is focused. */
export function useCurrentPosition(): LocationFix | undefined {
  const { location } = useRuntime().services;
  const { canLocate } = useLocationPermission();
  const isFocused = useIsFocused();
  const [fix, setFix] = useState<LocationFix>();

  useEffect(() => {
    if (canLocate && isFocused) return location.watchPosition(setFix);
  }, [location, canLocate, isFocused]);

  return canLocate ? fix : undefined;
}
