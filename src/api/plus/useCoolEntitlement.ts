import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '../../hooks/common/useRuntime.ts';
import { setUser, type User } from '../../store/session/session-slice.ts';
import type { AppStore } from '../../store/store.ts';
import { readData, type Schemas } from '../api-client.ts';
import { PERSISTED_QUERY_OPTIONS } from '../query-persister.ts';

export function useCoolEntitlement(): UseQueryResult<Schemas['EntitlementDto']> {
  const { api, store } = useRuntime();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ['entitlements', 'cool'],
    queryFn: () => syncPlan(store, readData(api.GET('/v1/entitlements/cool'))),
  });
}

/** Copies the plan in a response to the rider who was signed in when the request was sent. */
export async function syncPlan<Result extends Pick<User, 'plan'>>(
  store: AppStore,
  request: Promise<Result>,
): Promise<Result> {
  const requesterId = store.getState().session.user?.id;
  const result = await request;
  const { user } = store.getState().session;
  if (user && user.id === requesterId && user.plan !== result.plan) {
    store.dispatch(setUser({ ...user, plan: result.plan }));
  }
  return result;
}
