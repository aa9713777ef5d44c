import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '../../hooks/common/useRuntime.ts';
import { packSchema, type Pack } from '../../store/packs/pack.ts';
import { readData } from '../api-client.ts';
import { PERSISTED_QUERY_OPTIONS } from '../query-persister.ts';

export const PACKS_QUERY_KEY = ['packs'];

/** Returns the current version of every pack that the server offers. */
export function usePacksQuery(): UseQueryResult<Pack[]> {
  const { api } = useRuntime();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: PACKS_QUERY_KEY,
    staleTime: 0,
    queryFn: async ({ signal }) =>
      packSchema.array().parse((await readData(api.GET('/v1/packs', { signal }))).items),
  });
}
