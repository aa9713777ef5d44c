import type { LatLng } from '../../geo/lat-lng.ts';
import { projectOntoNearbySegments } from '../../graph/projection.ts';
import { FRACTION_SCALE, type StreetGraph } from '../../graph/street-graph.ts';

/** Other types, such as potholes, are announced but never change a route. */
const ROUTED_HAZARD_TYPES = ['construction', 'junction'];

/** A rider has one vote, so no single rider can reach this. */
const MIN_NET_CONFIRMATIONS = 2;

const HAZARD_RADIUS_M = 15;
const RISK_INCREASE = 0.4;

/** On a longer segment the increase is diluted, which bounds the detour that it can cause. */
const MAX_AFFECTED_LENGTH_M = 200;

export interface RoutingHazard extends LatLng {
  type: string;
  confirms: number;
  dismisses: number;
}

export function isRoutedHazard({ type, confirms, dismisses }: RoutingHazard): boolean {
  return ROUTED_HAZARD_TYPES.includes(type) && confirms - dismisses >= MIN_NET_CONFIRMATIONS;
}

/** Returns `RideConditions.hazardRisks`. Several hazards on one segment count as one. */
export function computeHazardRisks(
  graph: StreetGraph,
  hazards: readonly RoutingHazard[],
): Uint8Array | undefined {
  const projections = hazards
    .filter(isRoutedHazard)
    .flatMap((hazard) => projectOntoNearbySegments(graph, hazard, HAZARD_RADIUS_M));
  if (projections.length === 0) return undefined;

  const risks = new Uint8Array(graph.segmentIds.length);
  for (const { segment } of projections) {
    const affectedShare = Math.min(MAX_AFFECTED_LENGTH_M / graph.segmentLengthsM[segment], 1);
    risks[segment] = Math.round(RISK_INCREASE * affectedShare * FRACTION_SCALE);
  }
  return risks;
}
