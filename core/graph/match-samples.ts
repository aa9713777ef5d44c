import type { LatLng } from '../geo/lat-lng.ts';
import { measureMisalignment, projectOntoNearbySegments } from './projection.ts';
import { isRideable } from './segments.ts';
import type { StreetGraph } from './street-graph.ts';

export const MAX_MATCH_DISTANCE_M = 35;

const MAX_CANDIDATE_COUNT = 6;

// Penalties are in metres of distance between a sample and its street.
const RIGHT_ANGLE_PENALTY_M = 15;
const NOT_RIDEABLE_PENALTY_M = 8;
const JUNCTION_PENALTY_M = 2;
const DISCONNECTION_PENALTY_M = 25;

interface TrackSample {
  point: LatLng;
  bearing: number;
}

interface Candidate {
  /** `undefined` when no street is near the sample. */
  segment: number | undefined;
  cost: number;
  previous?: Candidate;
}

/** Returns the segment of each sample on the most plausible connected path (Viterbi). */
export function matchSamples(
  graph: StreetGraph,
  samples: readonly TrackSample[],
): (number | undefined)[] {
  let paths: Candidate[] = [{ segment: undefined, cost: 0 }];
  for (const sample of samples) {
    paths = listCandidates(graph, sample).map(({ segment, cost }) =>
      findCheapest(
        paths.map((previous) => ({
          segment,
          cost: previous.cost + getTransitionPenaltyM(graph, previous.segment, segment) + cost,
          previous,
        })),
      ),
    );
  }

  const segments: (number | undefined)[] = [];
  for (let step = findCheapest(paths); step.previous; step = step.previous) {
    segments.push(step.segment);
  }
  return segments.reverse();
}

function listCandidates(graph: StreetGraph, { point, bearing }: TrackSample): Candidate[] {
  const candidates = projectOntoNearbySegments(graph, point, MAX_MATCH_DISTANCE_M)
    .map((projection) => ({
      segment: projection.segment,
      cost:
        projection.distanceM +
        RIGHT_ANGLE_PENALTY_M * measureMisalignment(projection, bearing) +
        (isRideable(graph, projection.segment) ? 0 : NOT_RIDEABLE_PENALTY_M),
    }))
    .sort((a, b) => a.cost - b.cost)
    .slice(0, MAX_CANDIDATE_COUNT);
  return candidates.length > 0 ? candidates : [{ segment: undefined, cost: 0 }];
}

function getTransitionPenaltyM(graph: StreetGraph, from?: number, to?: number): number {
  if (from === to || from === undefined || to === undefined) return 0;
  const nodes = graph.directedStartNodes;
  const isEndOfNext = (node: number): boolean =>
    node === nodes[2 * to] || node === nodes[2 * to + 1];
  const isConnected = isEndOfNext(nodes[2 * from]) || isEndOfNext(nodes[2 * from + 1]);
  return isConnected ? JUNCTION_PENALTY_M : DISCONNECTION_PENALTY_M;
}

function findCheapest(candidates: Candidate[]): Candidate {
  return candidates.reduce((best, each) => (each.cost < best.cost ? each : best));
}
