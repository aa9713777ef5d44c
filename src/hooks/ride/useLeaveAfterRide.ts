import { useEffect, useEffectEvent } from 'react';

import { useAppSelector } from '../../store/hooks.ts';
import { selectIsRiding } from '../../store/ride/ride-slice.ts';
import { useShowRideResult } from './useShowRideResult.ts';

/** Leaves the calling screen once the ride has ended, which it can also do by itself. */
export function useLeaveAfterRide(): void {
  const isRiding = useAppSelector(selectIsRiding);
  const savedTripId = useAppSelector((state) => state.ride.savedTripId);
  const showRideResult = useShowRideResult();
  const leaveScreen = useEffectEvent(() => showRideResult(savedTripId));

  useEffect(() => {
    if (!isRiding) leaveScreen();
  }, [isRiding]);
}
