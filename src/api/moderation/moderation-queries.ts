import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useRuntime } from '../../hooks/common/useRuntime.ts';
import { ACTIVITY_KEYS, invalidateActivity } from '../activity-keys.ts';
import { readData, type Schemas } from '../api-client.ts';

export type FlaggedItem = Schemas['FlaggedItemDto'];
export type Decision = 'hide' | 'restore';

export function useFlaggedItems(): UseQueryResult<Schemas['FlaggedItemListDto']> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ACTIVITY_KEYS.moderation,
    queryFn: () => readData(api.GET('/v1/moderation')),
    staleTime: 0,
  });
}

export function useModerateItem({
  kind,
  id,
}: FlaggedItem): UseMutationResult<unknown, Error, Decision> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (decision) =>
      api.POST(`/v1/moderation/{kind}/{id}/${decision}`, { params: { path: { kind, id } } }),
    onSettled: () => invalidateActivity(queryClient),
  });
}
