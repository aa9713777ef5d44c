import type { RiskReason, RiskReasonCode } from '../../../../core/graph/risk-reason.ts';
import { BUSY_RISK_BAND, getRiskBand } from '../../../../core/graph/risk.ts';
import { isOneOf, type OsmTags } from '../osm/osm-tags.ts';
import type { Country, Side } from '../tags/country.ts';
import { getCycleFacility, getCyclewayValue } from '../tags/cycle-facility.ts';
import { DIRECTIONS, getKerbSide, type Direction } from '../tags/direction.ts';
import { getRoadClass, isCycleStreet, isThroughRoad, type RoadClass } from '../tags/road-class.ts';
import { getMultipleLanes, getSpeedLimit } from '../tags/traffic.ts';

export interface AssessedRisk {
  risk: number;
  reasons: readonly RiskReason[];
}

export const TRAFFIC_FREE_RISK = { risk: 0.05, reasons: [createMappedReason('traffic-free')] };
export const ROADSIDE_RISK = { risk: 0.35, reasons: [createMappedReason('roadside-track')] };
const CALM_STREET_RISK = { risk: 0.15, reasons: [createMappedReason('calm-street')] };

/** The upper edges of the columns of `MIXED_TRAFFIC_RISKS`. The first includes 20 mph. */
const SPEED_COLUMNS_KPH = [32, 40, 50, 70, Infinity];

/** The risk of sharing a single lane with motor traffic, by speed column. */
const MIXED_TRAFFIC_RISKS: Record<RoadClass, number[]> = {
  residential: [0.15, 0.3, 0.4, 0.9, 1],
  service: [0.3, 0.35, 0.4, 0.9, 1],
  unclassified: [0.3, 0.4, 0.5, 0.9, 1],
  tertiary: [0.4, 0.7, 0.7, 0.9, 1],
  secondary: [0.45, 0.7, 0.75, 0.9, 1],
  primary: [0.5, 0.75, 0.79, 0.95, 1],
  trunk: [0.5, 0.75, 0.79, 1, 1],
  motorway: [1, 1, 1, 1, 1],
};
const MULTIPLE_LANES_RISK = 0.9;
/** On a calm street, a second lane is usually a short turn lane. */
const TURN_LANE_RISK = 0.5;
const PAINTED_LANE_REDUCTION = 0.1;
const MIN_PAINTED_LANE_RISK = 0.3;
const DOOR_ZONE_INCREASES = { throughRoad: 0.08, otherRoad: 0.03 };

export function createMappedReason(code: RiskReasonCode): RiskReason {
  return { code, isAssumed: false };
}

export function raiseRisk(assessed: AssessedRisk, increase: number, reason: RiskReason): void {
  assessed.risk = Math.min(1, assessed.risk + increase);
  assessed.reasons = assessed.reasons.concat(reason);
}

/** Assesses riding along a way from its own tags. Later stages add what lies around it. */
export function assessWayRisk(tags: OsmTags, direction: Direction, country: Country): AssessedRisk {
  const roadClass = getRoadClass(tags);
  if (!roadClass) return TRAFFIC_FREE_RISK;

  const facility = getCycleFacility(tags, direction, country.drivingSide);
  if (facility === 'track') return isThroughRoad(tags) ? ROADSIDE_RISK : CALM_STREET_RISK;

  const assessed = { ...assessMixedTraffic(tags, roadClass, direction, country) };
  const kerbSide = getKerbSide(direction, country.drivingSide);
  const needsLane = assessed.risk > CALM_STREET_RISK.risk;
  if (needsLane && facility === 'lane') {
    assessed.risk = Math.max(MIN_PAINTED_LANE_RISK, assessed.risk - PAINTED_LANE_REDUCTION);
    assessed.reasons = assessed.reasons.concat(createMappedReason('painted-lane'));
  } else if (needsLane) {
    const isAssumed = getCyclewayValue(tags, kerbSide) === undefined;
    assessed.reasons = assessed.reasons.concat({ code: 'no-bike-lane', isAssumed });
  }
  if (hasParallelParking(tags, kerbSide)) {
    const increase = DOOR_ZONE_INCREASES[isThroughRoad(tags) ? 'throughRoad' : 'otherRoad'];
    raiseRisk(assessed, increase, createMappedReason('door-zone'));
  }
  return assessed;
}

/** Tests the motor traffic that a crossing rider meets, whatever the road offers along it. */
export function isBusyRoad(tags: OsmTags, country: Country): boolean {
  const roadClass = getRoadClass(tags);
  if (!roadClass) return false;
  return DIRECTIONS.some(
    (direction) =>
      getRiskBand(assessMixedTraffic(tags, roadClass, direction, country).risk) >= BUSY_RISK_BAND,
  );
}

function assessMixedTraffic(
  tags: OsmTags,
  roadClass: RoadClass,
  direction: Direction,
  country: Country,
): AssessedRisk {
  if (tags.highway === 'living_street' || isCycleStreet(tags) || tags.motor_vehicle === 'no') {
    return CALM_STREET_RISK;
  }
  const speedLimit = getSpeedLimit(tags, direction, country);
  const speedReason: RiskReason = { code: 'speed-limit', ...speedLimit };
  const column = SPEED_COLUMNS_KPH.findIndex((edgeKph) => speedLimit.value <= edgeKph);
  const risk = MIXED_TRAFFIC_RISKS[roadClass][column];
  const isCalm = risk <= CALM_STREET_RISK.risk;

  const lanes = getMultipleLanes(tags, direction);
  if (lanes) {
    const isTurnLane = isCalm && lanes.value < 4;
    return {
      risk: Math.max(risk, isTurnLane ? TURN_LANE_RISK : MULTIPLE_LANES_RISK),
      reasons: [speedReason, { code: 'lane-count', ...lanes }],
    };
  }
  return { risk, reasons: isCalm ? [...CALM_STREET_RISK.reasons, speedReason] : [speedReason] };
}

/** Reads both the current `parking:SIDE` scheme and the older `parking:lane:SIDE`. */
function hasParallelParking(tags: OsmTags, side: Side): boolean {
  const position = tags[`parking:${side}`] ?? tags['parking:both'];
  if (isOneOf(position, ['lane', 'street_side', 'half_on_kerb', 'on_kerb', 'yes'])) {
    const orientation = tags[`parking:${side}:orientation`] ?? tags['parking:both:orientation'];
    return (orientation ?? 'parallel') === 'parallel';
  }
  const lane = tags[`parking:lane:${side}`] ?? tags['parking:lane:both'] ?? tags['parking:lane'];
  return lane === 'parallel';
}
