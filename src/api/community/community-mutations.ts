import { useMutation, type QueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useRuntime } from '../../hooks/common/useRuntime.ts';
import { getTripKey, invalidateActivity } from '../activity-keys.ts';
import type { ApiClient, Schemas } from '../api-client.ts';
import type { Trip } from '../trips/trip.ts';
import type { Post, PostComment } from './community-queries.ts';

export type Content = Post | PostComment;
export type ContentAction = 'delete' | 'flag' | 'block';

export function isPost(content: Content): content is Post {
  return 'tripId' in content;
}

export function useCreatePost(
  id: string,
): UseMutationResult<unknown, Error, Schemas['NewPostDto']> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (body) => api.PUT('/v1/posts/{id}', { params: { path: { id } }, body }),
    onSuccess: (_response, { tripId }) => {
      cacheSharedState(queryClient, tripId, true);
      void invalidateActivity(queryClient);
    },
  });
}

export function useContentAction(
  content: Content,
): UseMutationResult<unknown, Error, ContentAction> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (action) => sendContentAction(api, content, action),
    onSuccess: (_response, action) => {
      if (action === 'delete' && isPost(content))
        cacheSharedState(queryClient, content.tripId, false);
      if (action !== 'flag') void invalidateActivity(queryClient);
    },
  });
}

export function useUnblockRider(id: string): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: () => api.DELETE('/v1/blocks/{id}', { params: { path: { id } } }),
    onSuccess: () => invalidateActivity(queryClient),
  });
}

function sendContentAction(
  api: ApiClient,
  content: Content,
  action: ContentAction,
): Promise<unknown> {
  if (action === 'block')
    return api.PUT('/v1/blocks/{id}', { params: { path: { id: content.authorId } } });

  const path = isPost(content) ? '/v1/posts/{id}' : '/v1/comments/{id}';
  const params = { path: { id: content.id } };
  return action === 'flag' ? api.PUT(`${path}/flag`, { params }) : api.DELETE(path, { params });
}

function cacheSharedState(queryClient: QueryClient, tripId: string, shared: boolean): void {
  queryClient.setQueryData<Trip>(getTripKey(tripId), (trip) => trip && { ...trip, shared });
}
