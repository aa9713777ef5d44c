import type { RiskReason, RiskReasonCode } from '../../graph/risk-reason.ts';
import { BUSY_RISK_BAND, getRiskBand } from '../../graph/risk.ts';
import {
  getEndNode,
  getStoredReasons,
  getStreetName,
  listExits,
  reverseDirection,
  toSegment,
} from '../../graph/segments.ts';
import type { StreetGraph } from '../../graph/street-graph.ts';
import { getRisk, listRiskReasons, type RideConditions } from '../costs/ride-conditions.ts';
import type { HardStretch } from '../route.ts';
import type { RouteSection } from './route-path.ts';

const MAX_HARD_STRETCH_COUNT = 4;
const MIN_STRETCH_LENGTH_M = 30;

/** Busy sections of one street, or crossings, that are this close together count as one. */
const MAX_GAP_M = 60;
const CROSSING_APPROACH_M = 50;
const TRAFFIC_REASON_CODES: RiskReasonCode[] = ['speed-limit', 'lane-count'];

interface Candidate {
  hardStretch: HardStretch;
  /** Risk × metres. */
  exposure: number;
}

/** Returns the busy stretches and unsignalled crossings with most exposure, in route order. */
export function findHardStretches(
  graph: StreetGraph,
  sections: readonly RouteSection[],
  conditions: RideConditions,
): HardStretch[] {
  const candidates = listBusyStretches(graph, sections, conditions);
  for (const section of sections.slice(0, -1)) {
    const crossing = findCrossing(graph, section, conditions);
    const isCovered = ({ hardStretch }: Candidate): boolean =>
      section.endM >= hardStretch.startM - 1 && section.endM <= hardStretch.endM + MAX_GAP_M;
    if (crossing && !candidates.some(isCovered)) candidates.push(crossing);
  }
  return candidates
    .sort((a, b) => b.exposure - a.exposure)
    .slice(0, MAX_HARD_STRETCH_COUNT)
    .map(({ hardStretch }) => hardStretch)
    .sort((a, b) => a.startM - b.startM);
}

function listBusyStretches(
  graph: StreetGraph,
  sections: readonly RouteSection[],
  conditions: RideConditions,
): Candidate[] {
  const groups: RouteSection[][] = [];
  for (const section of sections.filter(({ risk }) => getRiskBand(risk) >= BUSY_RISK_BAND)) {
    const previous = groups.at(-1)?.at(-1);
    const isContinuation =
      previous !== undefined &&
      section.startM - previous.endM <= MAX_GAP_M &&
      graph.segmentNames[section.segment] === graph.segmentNames[previous.segment];
    if (isContinuation) groups[groups.length - 1].push(section);
    else groups.push([section]);
  }

  return groups.flatMap((group) => {
    const startM = Math.round(group[0].startM);
    const endM = Math.round(group[group.length - 1].endM);
    if (endM - startM < MIN_STRETCH_LENGTH_M) return [];
    const main = group.reduce((a, b) => (measureExposure(b) > measureExposure(a) ? b : a));
    const hardStretch: HardStretch = {
      kind: 'stretch',
      startM,
      endM,
      riskBand: getRiskBand(main.risk),
      streetName: getStreetName(graph, main.segment),
      reasons: listRiskReasons(graph, main.directedSegment, conditions),
    };
    return { hardStretch, exposure: group.reduce((sum, each) => sum + measureExposure(each), 0) };
  });
}

/** Describes the busy road that `section` ends at, if the junction has no signals. */
function findCrossing(
  graph: StreetGraph,
  section: RouteSection,
  conditions: RideConditions,
): Candidate | undefined {
  const findCrossingReason = (directedSegment: number): RiskReason | undefined =>
    getStoredReasons(graph, directedSegment).find(({ code }) => code === 'unsignalled-crossing');
  const crossingReason = findCrossingReason(section.directedSegment);
  if (!crossingReason) return undefined;

  const road = listExits(graph, getEndNode(graph, section.directedSegment)).find(
    (exit) =>
      getRiskBand(getRisk(graph, exit, conditions)) >= BUSY_RISK_BAND &&
      !findCrossingReason(reverseDirection(exit)),
  );
  if (road === undefined) return undefined;

  const risk = getRisk(graph, road, conditions);
  const hardStretch: HardStretch = {
    kind: 'crossing',
    startM: Math.round(Math.max(section.endM - CROSSING_APPROACH_M, 0)),
    endM: Math.round(section.endM),
    riskBand: getRiskBand(risk),
    streetName: getStreetName(graph, toSegment(road)),
    reasons: [
      crossingReason,
      ...getStoredReasons(graph, road).filter(({ code }) => TRAFFIC_REASON_CODES.includes(code)),
    ],
  };
  return { hardStretch, exposure: risk * CROSSING_APPROACH_M };
}

function measureExposure({ risk, startM, endM }: RouteSection): number {
  return risk * (endM - startM);
}
