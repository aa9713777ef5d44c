import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useAppSelector } from '../../store/hooks.ts';
import { selectIsRiding } from '../../store/ride/ride-slice.ts';

/** Returns true from when a ride covers the calling screen until that screen is focused again. */
export function useIsCoveredByRide(): boolean {
  const isFocused = useIsFocused();
  const isRiding = useAppSelector(selectIsRiding);
  const [wasCovered, setWasCovered] = useState(false);
  const isCovered = !isFocused && (isRiding || wasCovered);
  if (isCovered !== wasCovered) setWasCovered(isCovered);
  return isCovered;
}
