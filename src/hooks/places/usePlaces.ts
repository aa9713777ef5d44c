import { useAppSelector } from '../../store/hooks.ts';
import type { Places } from '../../store/places/places.ts';

/** Returns the rider's saved and recent places. */
export function usePlaces(): Places {
  return useAppSelector((state) => state.places);
}
