import { i18n } from '../../i18n/i18n.ts';
import { getTripTitle } from '../../utils/describe-trip.ts';
import type { WriteKind } from '../write-queue/queued-write.ts';
import type { TripBasics } from './trip.ts';

/** The track is too large for the queue, so `TripLibrary` keeps it in a file. */
export const TRIP_WRITE: WriteKind<TripBasics> = { name: 'trip:v1', describe: getTripTitle };

export const TRIP_DELETION_WRITE: WriteKind<{ id: string }> = {
  name: 'trip-deletion:v1',
  describe: () => i18n.t('trips.queuedDeletion'),
};
