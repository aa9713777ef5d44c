import { useAppSelector } from '../../store/hooks.ts';
import type { ActiveRide } from '../../store/ride/ride-slice.ts';

/** Selects from the active ride, so that a fix re-renders only the components that show it. */
export function useActiveRide<T>(select: (ride: ActiveRide) => T): T | undefined {
  return useAppSelector(({ ride }) => ride.active && select(ride.active));
}
