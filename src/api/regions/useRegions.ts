import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '../../hooks/common/useRuntime.ts';
import { readData } from '../api-client.ts';
import { PERSISTED_QUERY_OPTIONS } from '../query-persister.ts';
import type { Region } from './region.ts';

/** Returns the cities that the server covers. The last list is kept for a start without a network. */
export function useRegions(): UseQueryResult<Region[]> {
  const { api } = useRuntime();

  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['regions'],
    queryFn: async ({ signal }) => {
      const { items } = await readData(api.GET('/v1/regions', { signal }));
      return items as Region[];
    },
  });
}
