import {
  keepPreviousData,
  skipToken,
  useQueries,
  useQuery,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import type { RouteMode, RouteRequest } from '../../../core/routing/route-request.ts';
import type { Route } from '../../../core/routing/route.ts';
import { useRuntime } from '../../hooks/common/useRuntime.ts';

/** Reported hazards and daylight change a route, but slowly. */
const STALE_TIME_MS = 5 * millisecondsInMinute;

/** What the requests of all modes share. Without `departAt`, the rider leaves now. */
export type RouteQuery = Omit<RouteRequest, 'mode'>;

interface RoutePlan {
  request: RouteRequest;
  route: Route;
}

export interface RoutePlans {
  /** The plan of the selected mode, or the previous plan while `isReplanning`. */
  selected?: RoutePlan;
  isReplanning: boolean;
  routesByMode: Partial<Record<RouteMode, Route>>;
  /** True while any mode has neither a route nor an error. */
  isPending: boolean;
  /** Set only when the selected mode has no route to show. */
  error?: Error;
  retry: () => void;
}

/** Plans `selectedMode` first and then the rest of `modes`, so that switching is instant. */
export function useRoutePlans(
  query: RouteQuery | undefined,
  modes: readonly RouteMode[],
  selectedMode: RouteMode,
): RoutePlans {
  const { router } = useRuntime();

  const createOptions = (mode: RouteMode): UseQueryOptions<RoutePlan> => ({
    queryKey: ['routes', query, mode],
    queryFn: query
      ? async ({ signal }) => {
          const request = { ...query, mode, departAt: query.departAt ?? new Date().toISOString() };
          return { request, route: await router.planRoute(request, signal) };
        }
      : skipToken,
    staleTime: STALE_TIME_MS,
    gcTime: 0,
  });

  const selected = useQuery({ ...createOptions(selectedMode), placeholderData: keepPreviousData });
  const isSelectedReady = selected.isSuccess && !selected.isPlaceholderData;
  const results = useQueries({
    queries: modes.map((mode) => ({ ...createOptions(mode), enabled: isSelectedReady })),
  });

  return {
    selected: selected.data,
    isReplanning: selected.isPlaceholderData,
    routesByMode: Object.fromEntries(
      modes.map((mode, index) => [mode, results[index].data?.route]),
    ),
    isPending: results.some(({ isPending }) => isPending),
    error: selected.isLoadingError ? selected.error : undefined,
    retry: () => void selected.refetch(),
  };
}
