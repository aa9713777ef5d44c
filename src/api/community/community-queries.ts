import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useRuntime } from '../../hooks/common/useRuntime.ts';
import { ACTIVITY_KEYS } from '../activity-keys.ts';
import { readData, type Schemas } from '../api-client.ts';
import { listItems, PAGING_OPTIONS, type PagedQuery, type Pages } from '../paging.ts';
import { PERSISTED_QUERY_OPTIONS } from '../query-persister.ts';

export const PERIODS = ['week', 'month'] as const;
export type Period = (typeof PERIODS)[number];

export type Post = Schemas['PostDto'];
export type PostComment = Schemas['CommentDto'];
export type LeaderboardEntry = Schemas['LeaderboardEntryDto'];
export type HeatmapStreet = Schemas['HeatmapStreetDto'];

export function useFeed(): PagedQuery<Post> {
  const { api } = useRuntime();
  return useInfiniteQuery({
    ...PERSISTED_QUERY_OPTIONS,
    ...PAGING_OPTIONS,
    queryKey: ACTIVITY_KEYS.feed,
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET('/v1/posts', { params: { query: { cursor } } })),
    subscribed: useIsFocused(),
  });
}

/** Starts from the feed's copy, so that a post opens at once and without a network. */
export function usePost(id: string): UseQueryResult<Post> {
  const { api, queryClient } = useRuntime();
  const feed = queryClient.getQueryState<Pages<Post>>(ACTIVITY_KEYS.feed);
  return useQuery({
    queryKey: [...ACTIVITY_KEYS.post, id],
    queryFn: () => readData(api.GET('/v1/posts/{id}', { params: { path: { id } } })),
    initialData: () => listItems(feed?.data).find((post) => post.id === id),
    initialDataUpdatedAt: feed?.dataUpdatedAt,
  });
}

export function useComments(id: string, isEnabled = true): PagedQuery<PostComment> {
  const { api } = useRuntime();
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: [...ACTIVITY_KEYS.comments, id],
    queryFn: ({ pageParam: cursor }) =>
      readData(api.GET('/v1/posts/{id}/comments', { params: { path: { id }, query: { cursor } } })),
    enabled: isEnabled,
  });
}

export function useBlockedRiders(): UseQueryResult<Schemas['BlockedRiderListDto']> {
  const { api } = useRuntime();
  return useQuery({
    queryKey: ACTIVITY_KEYS.blocks,
    queryFn: () => readData(api.GET('/v1/blocks')),
  });
}

export function useLeaderboard(period: Period): UseQueryResult<Schemas['LeaderboardDto']> {
  const { api } = useRuntime();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [...ACTIVITY_KEYS.leaderboard, period],
    queryFn: () => readData(api.GET('/v1/leaderboard', { params: { query: { period } } })),
    subscribed: useIsFocused(),
  });
}

export function useDashboard(id: string): UseQueryResult<Schemas['DashboardDto']> {
  const { api } = useRuntime();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [...ACTIVITY_KEYS.dashboard, id],
    queryFn: () => readData(api.GET('/v1/regions/{id}/dashboard', { params: { path: { id } } })),
    subscribed: useIsFocused(),
  });
}
