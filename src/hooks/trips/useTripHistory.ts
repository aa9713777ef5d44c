import { format } from 'date-fns/format';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { orderBy, sumBy, uniqBy } from 'es-toolkit';

import { listItems, type PagedQuery } from '../../api/paging.ts';
import { useTripPages, useWeekTotals } from '../../api/trips/trip-queries.ts';
import { TRIP_WRITE } from '../../api/trips/trip-write.ts';
import type { DayTotal, TripBasics, TripOverview } from '../../api/trips/trip.ts';
import { useCurrentTime } from '../common/useCurrentTime.ts';
import { useQueuedWrites } from '../sync/useQueuedWrites.ts';

const DATE_FORMAT = 'yyyy-MM-dd';

interface TripHistory {
  query: PagedQuery<TripOverview>;
  /** Newest first. */
  trips: (TripBasics | TripOverview)[];
  week?: { days: DayTotal[]; today: string };
  refresh: () => Promise<unknown>;
}

/** Merges the trips on the server with those that are still on the phone. */
export function useTripHistory(): TripHistory {
  const currentTime = useCurrentTime();
  const query = useTripPages();
  const totals = useWeekTotals(format(startOfISOWeek(currentTime), DATE_FORMAT));
  const unsentTrips = useQueuedWrites(TRIP_WRITE).map(({ payload }) => payload);
  const trips = uniqBy([...listItems(query.data), ...unsentTrips], ({ id }) => id);

  return {
    query,
    trips: orderBy(trips, ['startedAt'], ['desc']),
    week: totals.data && {
      days: totals.data.items.map((day) => addUnsentTrips(day, unsentTrips)),
      today: format(currentTime, DATE_FORMAT),
    },
    refresh: () => Promise.all([query.refetch(), totals.refetch()]),
  };
}

function addUnsentTrips({ date, rideCount, distanceM }: DayTotal, trips: TripBasics[]): DayTotal {
  const dayTrips = trips.filter(({ startedAt }) => format(startedAt, DATE_FORMAT) === date);
  return {
    date,
    rideCount: rideCount + dayTrips.length,
    distanceM: distanceM + sumBy(dayTrips, (trip) => trip.distanceM),
  };
}
