import type { RouteRequest } from '../../../core/routing/route-request.ts';
import type { Route } from '../../../core/routing/route.ts';

export interface RidePlan {
  route: Route;
  /** The request that produced `route`. A reroute keeps its mode and options. */
  request: RouteRequest;
  destinationName: string;
}
