import { measureBearing, measureTurnAngle } from '../../geo/distance.ts';
import { getPointAtOffset, type MeasuredPolyline } from '../../geo/polyline.ts';
import { getStreetName, getWayKind, isRoundabout } from '../../graph/segments.ts';
import type { StreetGraph } from '../../graph/street-graph.ts';
import type { Maneuver } from '../route.ts';
import { classifyAngle, classifyJog, classifyJunction, hasRoundaboutExit } from './junctions.ts';
import type { RouteSection } from './route-path.ts';

/** To a rider, turns that are closer together than this are one junction. */
const MAX_MERGE_GAP_M = 15;

/** Two opposite turns that are this close together are ridden as straight on. */
const MAX_JOG_M = 10;

/** The direction before and after a junction is taken over this distance. */
const DIRECTION_DISTANCE_M = 15;

/** A turn this close to a waypoint is within GPS error of it. */
const WAYPOINT_MARGIN_M = 8;

/** A maneuver at the start of a section. */
export interface Turn {
  sectionIndex: number;
  /** The first section after the maneuver is complete. */
  exitSectionIndex: number;
  maneuver: Maneuver;
  exitNumber?: number;
}

/** Returns the junctions of one leg at which a rider needs an instruction. */
export function findTurns(
  graph: StreetGraph,
  line: MeasuredPolyline,
  sections: readonly RouteSection[],
): Turn[] {
  const groups: Turn[][] = [];
  for (const turn of listJunctionTurns(graph, sections)) {
    const previous = groups.at(-1)?.at(-1);
    const isSameJunction =
      previous !== undefined &&
      ![previous.maneuver, turn.maneuver].includes('roundabout') &&
      sections[turn.sectionIndex].startM - sections[previous.sectionIndex].startM < MAX_MERGE_GAP_M;
    if (isSameJunction) groups[groups.length - 1].push(turn);
    else groups.push([turn]);
  }

  const startM = sections[0].startM + WAYPOINT_MARGIN_M;
  const endM = sections[sections.length - 1].endM - WAYPOINT_MARGIN_M;
  return groups
    .flatMap((group) => mergeTurns(graph, line, sections, group))
    .filter(({ exitSectionIndex }) => sections[exitSectionIndex].startM > startM)
    .filter(({ sectionIndex }) => sections[sectionIndex].startM < endM);
}

function listJunctionTurns(graph: StreetGraph, sections: readonly RouteSection[]): Turn[] {
  const isFerry = (index: number): boolean =>
    getWayKind(graph, sections[index].segment) === 'ferry';
  const turns: Turn[] = [];
  for (let index = 1; index < sections.length; index++) {
    const roundabout = findRoundaboutTurn(graph, sections, index);
    if (roundabout) {
      turns.push(roundabout);
      index = roundabout.exitSectionIndex;
      continue;
    }
    const maneuver =
      classifyJunction(
        graph,
        sections[index - 1].directedSegment,
        sections[index].directedSegment,
      ) ?? (isFerry(index) === isFerry(index - 1) ? undefined : 'continue');
    if (maneuver) turns.push({ sectionIndex: index, exitSectionIndex: index, maneuver });
  }
  return turns;
}

/** Returns the turn through a roundabout that the leg enters at `sectionIndex` and later leaves. */
function findRoundaboutTurn(
  graph: StreetGraph,
  sections: readonly RouteSection[],
  sectionIndex: number,
): Turn | undefined {
  const isOnRoundabout = (index: number): boolean => isRoundabout(graph, sections[index].segment);
  if (!isOnRoundabout(sectionIndex) || isOnRoundabout(sectionIndex - 1)) return undefined;

  let exitNumber = 1;
  for (let index = sectionIndex + 1; index < sections.length; index++) {
    if (!isOnRoundabout(index)) {
      return { sectionIndex, exitSectionIndex: index, maneuver: 'roundabout', exitNumber };
    }
    if (hasRoundaboutExit(graph, sections[index - 1].directedSegment)) exitNumber++;
  }
  return undefined;
}

/** Replaces the turns of one junction with their net turn. */
function mergeTurns(
  graph: StreetGraph,
  line: MeasuredPolyline,
  sections: readonly RouteSection[],
  group: Turn[],
): Turn[] {
  if (group.length === 1) return group;
  const { sectionIndex } = group[0];
  const { exitSectionIndex } = group[group.length - 1];
  const [before, after] = [sections[sectionIndex - 1], sections[exitSectionIndex]];
  const getBearing = (startM: number): number =>
    measureBearing(
      getPointAtOffset(line, startM),
      getPointAtOffset(line, startM + DIRECTION_DISTANCE_M),
    );
  const maneuver = classifyAngle(
    measureTurnAngle(getBearing(before.endM - DIRECTION_DISTANCE_M), getBearing(after.startM)),
  );
  const netTurn = { sectionIndex, exitSectionIndex, maneuver };
  if (maneuver !== 'continue') return [netTurn];
  if (group.length === 2 && after.startM - before.endM > MAX_JOG_M) return group;

  const keepSide = classifyJog(
    graph,
    before.directedSegment,
    sections[sectionIndex].directedSegment,
  );
  if (keepSide) return [{ ...netTurn, maneuver: keepSide }];

  const nextName = getStreetName(graph, after.segment);
  return nextName && nextName !== getStreetName(graph, before.segment) ? [netTurn] : [];
}
