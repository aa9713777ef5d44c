import { selectPacksForRoute } from '../../../core/packs/select-packs.ts';
import type { RouteRequest } from '../../../core/routing/route-request.ts';
import type { Route } from '../../../core/routing/route.ts';
import { RoutingError } from '../../../core/routing/routing-error.ts';
import { readData } from '../../api/api-client.ts';
import { ApiError } from '../../api/api-errors.ts';
import type { RuntimeBase } from '../../runtime/runtime-base.ts';
import type { HazardFeed } from '../hazards/hazard-feed.ts';
import type { PackManager } from '../packs/pack-manager.ts';
import { requestWithFallback } from '../packs/request-with-fallback.ts';

interface Dependencies extends RuntimeBase {
  packs: PackManager;
  hazards: HazardFeed;
}

/** Plans routes on the server, or on the phone with the same code. */
export class RoutePlanner {
  constructor(private readonly dependencies: Dependencies) {}

  /** Rejects with `ApiError` when no route exists, and `NetworkError` outside every pack. */
  planRoute(request: RouteRequest, signal?: AbortSignal): Promise<Route> {
    const { api, packs } = this.dependencies;
    return requestWithFallback<Route>(packs.reachability, {
      requestFromServer: () => readData(api.POST('/v1/routes', { body: request, signal })),
      computeFromPacks: () => this.planFromPacks(request),
      signal,
    });
  }

  private async planFromPacks(request: RouteRequest): Promise<Route | undefined> {
    const { library } = this.dependencies.packs;
    const waypoints = [request.origin, ...(request.stops ?? []), request.destination];
    const packs = selectPacksForRoute(library.listPacks(), waypoints);
    if (packs.length === 0) return undefined;
    const hazards = this.dependencies.hazards.listRoutingHazards();
    try {
      return (await library.loadRouter(packs))?.planRoute(request, hazards);
    } catch (error) {
      if (!(error instanceof RoutingError)) throw error;
      // The missing link may lie outside the packs, so only the server can rule out a route.
      if (error.code === 'NO_ROUTE') return undefined;
      throw new ApiError(422, error.code, error.message);
    }
  }
}
