import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '../../hooks/common/useRuntime.ts';
import { ACTIVITY_KEYS, getTripKey } from '../activity-keys.ts';
import { readData, type Schemas } from '../api-client.ts';
import { PAGING_OPTIONS, type PagedQuery } from '../paging.ts';
import { PERSISTED_QUERY_OPTIONS } from '../query-persister.ts';
import type { SharedRide, Trip, TripOverview } from './trip.ts';

export function useTripPages(): PagedQuery<TripOverview> {
  const { api } = useRuntime();
  return useInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    ...PAGING_OPTIONS,
    queryKey: ACTIVITY_KEYS.trips,
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET('/v1/trips', { params: { query: { cursor } } })),
    subscribed: useIsFocused(),
  });
}

export function useWeekTotals(startDate: string): UseQueryResult<Schemas['DayTotalListDto']> {
  const { api } = useRuntime();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [...ACTIVITY_KEYS.weekTotals, startDate],
    queryFn: () => readData(api.GET('/v1/trips/totals', { params: { query: { startDate } } })),
    subscribed: useIsFocused(),
  });
}

export function useTrip(id: string): UseQueryResult<Trip> {
  const { trips } = useRuntime();
  return useQuery({ queryKey: getTripKey(id), queryFn: () => trips.loadTrip(id) });
}

export function useSharedRide(id: string): UseQueryResult<SharedRide> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ['shared-ride', id],
    queryFn: () => readData(api.GET('/v1/trips/{id}/shared-ride', { params: { path: { id } } })),
  });
}
