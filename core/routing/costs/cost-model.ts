import { toSegment } from '../../graph/segments.ts';
import { ACCESS, FRACTION_SCALE, type SegmentColumns } from '../../graph/street-graph.ts';
import type { RouteMode } from '../route-request.ts';
import type { Anchor } from '../search/anchors.ts';
import { getRisk, type RideConditions } from './ride-conditions.ts';
import { BIKE_PROFILES, getClimbM, getDurationS } from './travel-time.ts';

const RISK_WEIGHT = 4;
const SECONDS_PER_CLIMBED_METRE = 10;

// A pushed metre costs more than the worst ridden one, or pavements would win.
const PUSHED_EXTRA_COST = 1;
const STEPS_EXTRA_COST = 20;

// A moving rider is told to turn around only if that saves about 300 m.
const MIN_TURN_AROUND_DEGREES = 120;
const TURN_AROUND_COST_S = 60;
const TURN_AROUND_COST_M = 500;

/** The values of λ for which Cool searches on length × (1 + λ × (1 − tree cover)). */
export const SUN_WEIGHTS = [0.7, 2, 6] as const;
const LANDMARK_SUN_WEIGHT = SUN_WEIGHTS[1];

/** The cost of each directed segment in one mode: seconds in Fast and Flat, otherwise metres. */
export class CostModel {
  readonly mode: RouteMode;
  /** True when the cost is in seconds, so that turns add to it. */
  readonly isTimed: boolean;
  /** No cost of this model is below this multiple of the cost behind its landmark table. */
  readonly boundScale: number;
  private readonly graph: SegmentColumns;
  private readonly conditions: RideConditions;
  /** The extra cost of a metre at risk 1 in Safe, or in full sun in Cool. */
  private readonly exposureWeight: number;

  constructor(
    graph: SegmentColumns,
    mode: RouteMode,
    conditions: RideConditions,
    sunWeight: number = LANDMARK_SUN_WEIGHT,
  ) {
    this.graph = graph;
    this.mode = mode;
    this.conditions = conditions;
    this.isTimed = mode === 'fast' || mode === 'flat';
    this.exposureWeight = mode === 'cool' ? sunWeight : RISK_WEIGHT;
    const costRatio = this.isTimed
      ? BIKE_PROFILES.city.speedMps / conditions.bike.speedMps
      : (1 + sunWeight) / (1 + LANDMARK_SUN_WEIGHT);
    this.boundScale = Math.min(costRatio, 1);
  }

  getCost(directedSegment: number): number {
    const { graph } = this;
    if (!this.isTimed) {
      const lengthM = graph.segmentLengthsM[toSegment(directedSegment)];
      return lengthM * this.getCostPerMetre(directedSegment);
    }
    const durationS = getDurationS(graph, directedSegment, this.conditions.bike);
    if (this.mode === 'fast') return durationS;
    return durationS + SECONDS_PER_CLIMBED_METRE * getClimbM(graph, directedSegment);
  }

  getStartCost({ deviation }: Anchor): number {
    if (deviation < MIN_TURN_AROUND_DEGREES) return 0;
    return this.isTimed ? TURN_AROUND_COST_S : TURN_AROUND_COST_M;
  }

  private getCostPerMetre(directedSegment: number): number {
    const { graph, exposureWeight } = this;
    const access = graph.directedAccess[directedSegment];
    if (access === ACCESS.pushed) return 1 + exposureWeight + PUSHED_EXTRA_COST;
    if (access === ACCESS.steps) return 1 + exposureWeight + STEPS_EXTRA_COST;
    const exposure =
      this.mode === 'safe'
        ? getRisk(graph, directedSegment, this.conditions)
        : 1 - graph.segmentTreeCovers[toSegment(directedSegment)] / FRACTION_SCALE;
    return 1 + exposureWeight * exposure;
  }
}
