import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '../../hooks/common/useRuntime.ts';
import { readData, type Schemas } from '../api-client.ts';
import { PERSISTED_QUERY_OPTIONS } from '../query-persister.ts';

export function useCoolEntitlement(): UseQueryResult<Schemas['EntitlementDto']> {
  const { api } = useRuntime();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['entitlements', 'cool'],
    queryFn: () => readData(api.GET('/v1/entitlements/cool')),
  });
}
