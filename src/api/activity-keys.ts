import type { QueryClient } from '@tanstack/react-query';

const ROOT = 'activity';

/** The query keys of trips and of what derives from them. */
export const ACTIVITY_KEYS = {
  trips: [ROOT, 'trips'],
  weekTotals: [ROOT, 'week-totals'],
  progress: [ROOT, 'progress'],
  feed: [ROOT, 'feed'],
  post: [ROOT, 'post'],
  comments: [ROOT, 'comments'],
  blocks: [ROOT, 'blocks'],
  leaderboard: [ROOT, 'leaderboard'],
  dashboard: [ROOT, 'dashboard'],
  moderation: [ROOT, 'moderation'],
} as const;

/** Outside `ACTIVITY_KEYS`, because a track is large and never changes. */
export function getTripKey(tripId: string): string[] {
  return ['trip', tripId];
}

/** Drops the cached values, and refetches what is on screen. */
export function resetActivity(queryClient: QueryClient): Promise<void> {
  return queryClient.resetQueries({ queryKey: [ROOT] });
}

/** Refetches what is on screen. Other screens refetch when they regain focus. */
export function invalidateActivity(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [ROOT] });
}
