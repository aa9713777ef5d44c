import { setImmediate } from 'node:timers/promises';

import { Injectable } from '@nestjs/common';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { decodeStreetGraph } from '../../../core/graph/graph-format.ts';
import { findBestProjection } from '../../../core/graph/projection.ts';
import type { StreetGraph } from '../../../core/graph/street-graph.ts';
import type { RouteRequest } from '../../../core/routing/route-request.ts';
import type { Route } from '../../../core/routing/route.ts';
import { Router } from '../../../core/routing/router.ts';
import { RoutingError } from '../../../core/routing/routing-error.ts';
import { RoutingHazardsService } from '../hazards/routing-hazards.service.ts';
import { RegionsService, type ArtifactGetter } from '../regions/regions.service.ts';

const MAX_STREET_DISTANCE_M = 250;

@Injectable()
export class RoutesService {
  private readonly getRouter: ArtifactGetter<Router>;

  constructor(
    private readonly regions: RegionsService,
    private readonly hazards: RoutingHazardsService,
  ) {
    this.getRouter = regions.registerArtifact(
      'graph',
      (bytes) => new Router(decodeStreetGraph(bytes)),
    );
  }

  async planRoute(request: RouteRequest): Promise<Route> {
    const { origin, destination, stops } = request;
    const router = this.findRouter([origin, destination, ...(stops ?? [])]);
    if (!router) throw new RoutingError('OUTSIDE_COVERAGE', 'No region contains every waypoint');

    const planning = router.startPlanning(request, this.hazards.listRoutingHazards());
    let step = planning.next();
    while (!step.done) {
      // Lets other requests run: Cool with five stops takes 24 searches.
      await setImmediate();
      step = planning.next();
    }
    return step.value;
  }

  findGraphAt(point: LatLng): StreetGraph | undefined {
    return this.findRouter([point])?.graph;
  }

  /** The boxes of neighbouring cities overlap, so their streets decide between them. */
  private findRouter(points: readonly LatLng[]): Router | undefined {
    const routers = this.regions.listRegionsAt(points).map(this.getRouter);
    if (routers.length <= 1) return routers.at(0);
    const hasStreets = ({ graph }: Router): boolean =>
      points.every((point) => findBestProjection(graph, point, MAX_STREET_DISTANCE_M, () => 0));
    return routers.find(hasStreets) ?? routers[0];
  }
}
