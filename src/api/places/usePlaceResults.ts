import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { delay } from 'es-toolkit';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import type { Place } from '../../../core/search/place.ts';
import { useRuntime } from '../../hooks/common/useRuntime.ts';

const DEBOUNCE_DELAY_MS = 120;

/** Searches as the rider types. The previous results stay until the next ones arrive. */
export function usePlaceResults(query: string, near?: LatLng): UseQueryResult<Place[]> {
  const { places } = useRuntime();

  return useQuery({
    queryKey: ['places', 'search', query, near],
    queryFn: async ({ signal }) => {
      // The next keystroke aborts `signal`, so only a pause in typing sends a request.
      await delay(DEBOUNCE_DELAY_MS, { signal });
      return places.searchPlaces(query, near, signal);
    },
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}
