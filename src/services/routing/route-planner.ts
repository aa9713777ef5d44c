import type { RouteRequest } from '../../../core/routing/route-request.ts';
import type { Route } from '../../../core/routing/route.ts';
import { readData } from '../../api/api-client.ts';
import type { RuntimeBase } from '../../runtime/runtime-base.ts';
import type { HazardFeed } from '../hazards/hazard-feed.ts';
import type { PackManager } from '../packs/pack-manager.ts';

interface Dependencies extends RuntimeBase {
  packs: PackManager;
  hazards: HazardFeed;
}

export class RoutePlanner {
  constructor(private readonly dependencies: Dependencies) {}

  planRoute(request: RouteRequest, signal?: AbortSignal): Promise<Route> {
    return readData(
      this.dependencies.api.POST('/v1/routes', { body: request, signal }),
    ) as Promise<Route>;
  }
}
