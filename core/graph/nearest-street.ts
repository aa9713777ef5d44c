import type { LatLng } from '../geo/lat-lng.ts';
import { findBestProjection } from './projection.ts';
import { getStreetName, getWayKind } from './segments.ts';
import type { StreetGraph } from './street-graph.ts';

const MAX_DISTANCE_M = 250;

export function findNearestStreetName(graph: StreetGraph, point: LatLng): string | undefined {
  const nearest = findBestProjection(graph, point, MAX_DISTANCE_M, ({ segment }) =>
    getStreetName(graph, segment) && getWayKind(graph, segment) !== 'ferry' ? 0 : Infinity,
  );
  return nearest && getStreetName(graph, nearest.segment);
}
