import { useEffect, useState } from 'react';

import { useActiveRide } from './useActiveRide.ts';

const FIX_TIMEOUT_MS = 8_000;

/** Returns true when accurate fixes have stopped arriving. */
export function useIsSignalWeak(): boolean {
  const fixTime = useActiveRide((ride) => ride.fixTime);
  const [expiredFixTime, setExpiredFixTime] = useState<number>();

  useEffect(() => {
    const timer = setTimeout(() => setExpiredFixTime(fixTime), FIX_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [fixTime]);

  return fixTime !== undefined && fixTime === expiredFixTime;
}
