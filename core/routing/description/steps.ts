import { getStreetName, getWayKind } from '../../graph/segments.ts';
import type { StreetGraph } from '../../graph/street-graph.ts';
import type { RouteStep } from '../route.ts';
import { formatInstruction } from './instruction-text.ts';
import type { RoutePath, RouteSection } from './route-path.ts';
import { findTurns, type Turn } from './turns.ts';

/** A step is named after the way that makes up most of this distance after its maneuver. */
const NAMING_DISTANCE_M = 60;

type StepStart = Omit<RouteStep, 'instruction' | 'distM' | 'durationS'> & { startS: number };

export function listSteps(graph: StreetGraph, { line, legs }: RoutePath): RouteStep[] {
  const starts = legs.flatMap((sections, legIndex) => {
    const turns: Turn[] = [
      { sectionIndex: 0, exitSectionIndex: 0, maneuver: legIndex === 0 ? 'depart' : 'stop' },
      ...findTurns(graph, line, sections),
    ];
    return turns.map(
      ({ sectionIndex, exitSectionIndex, maneuver, exitNumber }, index): StepStart => {
        const way = sections.slice(exitSectionIndex, turns[index + 1]?.sectionIndex);
        const { startM, startS } = sections[sectionIndex];
        return { maneuver, exitNumber, startM, startS, ...describeWay(graph, way) };
      },
    );
  });
  const lastSections = legs[legs.length - 1].slice(-1);
  const [{ endM, endS }] = lastSections;
  starts.push({
    maneuver: 'arrive',
    startM: endM,
    startS: endS,
    ...describeWay(graph, lastSections),
  });

  return starts.map((start, index) => {
    const { maneuver, wayKind, streetName, exitNumber } = start;
    const next = starts[index + 1] ?? start;
    return {
      instruction: formatInstruction(start),
      maneuver,
      startM: Math.round(start.startM),
      distM: Math.round(next.startM) - Math.round(start.startM),
      durationS: Math.round(next.startS) - Math.round(start.startS),
      wayKind,
      streetName,
      exitNumber,
    };
  });
}

function describeWay(
  graph: StreetGraph,
  sections: readonly RouteSection[],
): Pick<RouteStep, 'wayKind' | 'streetName'> {
  const middleM =
    (sections[0].startM +
      Math.min(sections[0].startM + NAMING_DISTANCE_M, sections[sections.length - 1].endM)) /
    2;
  const { segment } = sections.find(({ endM }) => endM >= middleM) ?? sections[0];
  return { wayKind: getWayKind(graph, segment), streetName: getStreetName(graph, segment) };
}
