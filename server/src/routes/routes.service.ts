import { Injectable } from '@nestjs/common';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { decodeStreetGraph } from '../../../core/graph/graph-format.ts';
import type { StreetGraph } from '../../../core/graph/street-graph.ts';
import type { RouteRequest } from '../../../core/routing/route-request.ts';
import type { Route } from '../../../core/routing/route.ts';
import { Router } from '../../../core/routing/router.ts';
import { RoutingError } from '../../../core/routing/routing-error.ts';
import { RoutingHazardsService } from '../hazards/routing-hazards.service.ts';
import { RegionsService, type ArtifactGetter } from '../regions/regions.service.ts';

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

  planRoute(request: RouteRequest): Route {
    const { origin, destination, stops } = request;
    const region = this.regions.findRegionAt(origin, destination, ...(stops ?? []));
    if (!region) throw new RoutingError('OUTSIDE_COVERAGE', 'No region contains every waypoint');
    return this.getRouter(region).planRoute(request, this.hazards.listRoutingHazards());
  }

  findGraphAt(point: LatLng): StreetGraph | undefined {
    const region = this.regions.findRegionAt(point);
    return region && this.getRouter(region).graph;
  }
}
