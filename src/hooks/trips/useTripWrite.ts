import { TRIP_WRITE } from '../../api/trips/trip-write.ts';
import type { QueuedWrite } from '../../api/write-queue/queued-write.ts';
import { useQueuedWrites } from '../sync/useQueuedWrites.ts';

/** Returns the queued upload of a trip, or undefined once the trip has synced. */
export function useTripWrite(tripId: string): QueuedWrite | undefined {
  return useQueuedWrites(TRIP_WRITE).find(({ payload }) => payload.id === tripId);
}
