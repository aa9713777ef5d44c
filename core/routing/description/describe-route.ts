import { flatten } from 'es-toolkit';

import { computeChecksum } from '../../binary/checksum.ts';
import { BUSY_RISK_BAND, computeSafetyScore, getRiskBand, RISK_BANDS } from '../../graph/risk.ts';
import { isPushed } from '../../graph/segments.ts';
import type { StreetGraph } from '../../graph/street-graph.ts';
import type { RideConditions } from '../costs/ride-conditions.ts';
import type { RouteMode } from '../route-request.ts';
import type { Route, RouteStretch } from '../route.ts';
import { measureLegs, type Leg } from '../search/traversal.ts';
import { describeElevation } from './elevation.ts';
import { findHardStretches } from './hard-stretches.ts';
import { traceRoutePath, type RouteSection } from './route-path.ts';
import { listSteps } from './steps.ts';

export function describeRoute(
  graph: StreetGraph,
  mode: RouteMode,
  legs: readonly Leg[],
  conditions: RideConditions,
): Route {
  const path = traceRoutePath(graph, legs, conditions);
  const sections = flatten(path.legs);
  const { endM, endS } = sections[sections.length - 1];
  const stretches = listStretches(graph, sections);
  const riskBandsM = RISK_BANDS.map((): number => 0);
  for (const stretch of stretches) riskBandsM[stretch.riskBand] += stretch.endM - stretch.startM;

  const { hasElevation, hasTreeCover } = graph.metadata;
  return {
    id: `${mode}-${computePathHash(graph, sections)}`,
    mode,
    polyline: [...path.line.points],
    distanceM: Math.round(endM),
    durationS: Math.round(endS),
    safetyScore: computeSafetyScore(computeMeanRisk(sections)),
    riskBandsM,
    busyRoadM: riskBandsM.slice(BUSY_RISK_BAND).reduce((sum, bandM) => sum + bandM),
    ...(hasElevation
      ? describeElevation(path, endM)
      : { climbM: 0, descentM: 0, maxGradientPct: 0, elevationProfile: [] }),
    steps: listSteps(graph, path),
    stretches,
    hardStretches: findHardStretches(graph, sections, conditions),
    isAfterDusk: conditions.isAfterDusk,
    shadePct: hasTreeCover ? Math.round(100 * measureLegs(graph, legs).shadedShare) : undefined,
  };
}

/** Offsets are rounded before lengths are taken, so that the lengths sum to the distance. */
function listStretches(graph: StreetGraph, sections: readonly RouteSection[]): RouteStretch[] {
  const stretches: RouteStretch[] = [];
  for (const section of sections) {
    const stretch = {
      startM: Math.round(section.startM),
      endM: Math.round(section.endM),
      riskBand: getRiskBand(section.risk),
      isPushed: isPushed(graph, section.directedSegment),
    };
    const last = stretches.at(-1);
    if (last?.riskBand === stretch.riskBand && last.isPushed === stretch.isPushed) {
      last.endM = stretch.endM;
    } else if (stretch.endM > stretch.startM) {
      stretches.push(stretch);
    }
  }
  return stretches;
}

function computeMeanRisk(sections: readonly RouteSection[]): number {
  const lengthM = sections[sections.length - 1].endM;
  if (lengthM === 0) return sections[0].risk;
  return sections.reduce((sum, each) => sum + each.risk * (each.endM - each.startM), 0) / lengthM;
}

/** The same path has the same hash on the server and in a pack. */
function computePathHash(graph: StreetGraph, sections: readonly RouteSection[]): string {
  const words = new Uint32Array(2 * sections.length);
  sections.forEach(({ segment, endM }, index) => {
    words[2 * index] = graph.segmentIds[segment];
    words[2 * index + 1] = endM;
  });
  return computeChecksum(words).toString(36);
}
