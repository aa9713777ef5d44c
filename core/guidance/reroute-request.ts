import { takeRight } from 'es-toolkit';

import { toLatLng } from '../geo/lat-lng.ts';
import { slicePolyline, type MeasuredPolyline } from '../geo/polyline.ts';
import { MAX_AVOIDED_STRETCH_COUNT, type RouteRequest } from '../routing/route-request.ts';
import type { Motion } from './motion.ts';

/** The part of the route ahead of the rider that "Way blocked" closes. */
const BLOCKED_RANGE = { startM: 10, endM: 60 };

/** Returns a request from the rider's position and heading, with the same mode and options. */
export function createRerouteRequest(
  request: RouteRequest,
  { fix, heading }: Motion,
  unvisitedStopCount: number,
): RouteRequest {
  return {
    ...request,
    origin: toLatLng(fix),
    heading,
    stops: takeRight(request.stops ?? [], unvisitedStopCount),
    departAt: new Date(fix.t).toISOString(),
  };
}

export function avoidWayAhead(
  request: RouteRequest,
  line: MeasuredPolyline,
  progressM: number,
): RouteRequest {
  const { startM, endM } = BLOCKED_RANGE;
  const stretches = [
    ...(request.avoidedStretches ?? []),
    { polyline: slicePolyline(line, progressM + startM, progressM + endM) },
  ];
  return { ...request, avoidedStretches: takeRight(stretches, MAX_AVOIDED_STRETCH_COUNT) };
}
