import { groupBy } from 'es-toolkit';

import type { DirectedSegment } from '../../../../core/graph/street-network.ts';
import type { OsmRestriction } from '../osm/osm-extract.ts';
import { touchesAny } from './adjacency.ts';
import type { DraftSegment } from './draft-segment.ts';

/** One open direction of a segment. */
interface Move extends DirectedSegment {
  startNode: number;
  endNode: number;
  startWayId: number;
  endWayId: number;
  isPushed: boolean;
}

type ExitLookup = (arrival: Move) => Move[];

export function collectRestrictedWayIds(restrictions: OsmRestriction[]): Set<number> {
  return new Set(
    restrictions.flatMap(({ fromWayIds, viaWayIds, toWayIds }) =>
      fromWayIds.concat(viaWayIds, toWayIds),
    ),
  );
}

/** Returns the sequences of segments that the restrictions forbid to bicycles. */
export function resolveRestrictions(
  restrictions: OsmRestriction[],
  segments: DraftSegment[],
): DirectedSegment[][] {
  const wayIds = collectRestrictedWayIds(restrictions);
  const affectedNodes = new Set(
    segments
      .filter(({ firstWayId, lastWayId }) => wayIds.has(firstWayId) || wayIds.has(lastWayId))
      .flatMap(({ fromNode, toNode }) => [fromNode, toNode]),
  );
  const moves = segments.flatMap((segment, index) =>
    touchesAny(segment, affectedNodes) ? listMoves(segment, index) : [],
  );
  const movesByEndWayId = groupBy(moves, (move) => move.endWayId);
  const movesByStartNode = groupBy(moves, (move) => move.startNode);
  const getExits: ExitLookup = ({ endNode }) => movesByStartNode[endNode] ?? [];

  return restrictions
    .flatMap((restriction) => {
      const rule = getBicycleRule(restriction);
      const paths = restriction.fromWayIds
        .flatMap((wayId) => movesByEndWayId[wayId] ?? [])
        .flatMap((arrival) => completePaths([arrival], restriction, getExits))
        .filter((path) => isNamedTurn(path, rule));
      if (rule.startsWith('only_')) return listDeviations(paths, getExits);
      return rule.startsWith('no_') ? paths : [];
    })
    .map((path) => path.map(({ segmentIndex, isForward }) => ({ segmentIndex, isForward })));
}

/** Returns a value such as `no_left_turn`, or an empty string when bicycles are exempt. */
function getBicycleRule({ tags }: OsmRestriction): string {
  if (tags['restriction:bicycle']) return tags['restriction:bicycle'];
  const isExempt =
    tags.except?.split(';').some((vehicle) => vehicle.trim() === 'bicycle') ||
    (tags.type !== 'restriction' && tags.type !== 'restriction:bicycle') ||
    tags.restriction?.endsWith('_on_red');
  return isExempt ? '' : (tags.restriction ?? '');
}

function listMoves(segment: DraftSegment, segmentIndex: number): Move[] {
  const { fromNode, toNode, firstWayId, lastWayId, forward, backward } = segment;
  return [true, false].flatMap((isForward) => {
    const attributes = isForward ? forward : backward;
    if (!attributes) return [];
    return {
      segmentIndex,
      isForward,
      startNode: isForward ? fromNode : toNode,
      endNode: isForward ? toNode : fromNode,
      startWayId: isForward ? firstWayId : lastWayId,
      endWayId: isForward ? lastWayId : firstWayId,
      isPushed: attributes.isPushed,
    };
  });
}

/** Extends `path` through the restriction's via node or via ways onto its `to` way. */
function completePaths(path: Move[], restriction: OsmRestriction, getExits: ExitLookup): Move[][] {
  const { viaNodeIndex, viaWayIds, toWayIds } = restriction;
  const last = path[path.length - 1];
  const hasPassedVia =
    viaWayIds.length === 0
      ? last.endNode === viaNodeIndex
      : viaWayIds.every((wayId) => path.some((move) => move.endWayId === wayId));

  return getExits(last).flatMap((exit) => {
    if (hasPassedVia && toWayIds.includes(exit.startWayId)) return [[...path, exit]];
    const isNextViaSegment =
      viaWayIds.includes(exit.startWayId) &&
      path.every(({ segmentIndex }) => segmentIndex !== exit.segmentIndex);
    return isNextViaSegment ? completePaths([...path, exit], restriction, getExits) : [];
  });
}

/** Where `from` and `to` are one way that continues past the via node, the rule tells which is meant. */
function isNamedTurn([arrival, exit]: Move[], rule: string): boolean {
  if (arrival.endWayId !== exit.startWayId) return true;
  return rule.endsWith('u_turn') === (arrival.segmentIndex === exit.segmentIndex);
}

/** Returns every way to leave the mandatory paths, other than by pushing the bike. */
function listDeviations(paths: Move[][], getExits: ExitLookup): Move[][] {
  return paths.flatMap((path) =>
    path.slice(0, -1).flatMap((move, index) =>
      getExits(move)
        .filter((exit) => !exit.isPushed && paths.every((other) => other[index + 1] !== exit))
        .map((exit) => [...path.slice(0, index + 1), exit]),
    ),
  );
}
