import { useEffect } from 'react';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { useRuntime } from '../../hooks/common/useRuntime.ts';
import { useCurrentPosition } from '../../hooks/location/useCurrentPosition.ts';
import { useLocationPermission } from '../../hooks/location/useLocationPermission.ts';
import { logError } from '../../utils/log-error.ts';

interface Props {
  /** Used for a rider who does not share a location. */
  fallbackPosition: LatLng | undefined;
}

/** Tells the daily notification where the rider is. A component, so that a fix renders nothing. */
export function ReminderPositionTracker({ fallbackPosition }: Props): null {
  const { weatherReminder } = useRuntime();
  const { status, canLocate } = useLocationPermission();
  const fix = useCurrentPosition();
  const position = canLocate || status === undefined ? fix : fallbackPosition;

  useEffect(() => {
    if (position) weatherReminder.setPosition(position).catch(logError);
  }, [weatherReminder, position]);

  return null;
}
