import { compact, flatMap } from 'es-toolkit';

import { measurePolyline } from '../../../../core/geo/polyline.ts';
import type { DirectedAttributes, NetworkSegment } from '../../../../core/graph/street-network.ts';
import { getPoints, type NodeCoordinates } from '../osm/osm-extract.ts';
import { reverseDirection } from '../tags/direction.ts';
import { getFerryDurationS } from '../tags/ferry-duration.ts';
import type { WayProperties } from '../tags/way-profile.ts';
import { getEndNode } from './adjacency.ts';
import { getTravelledNodes, reverseChain, type DirectedLink } from './chain-links.ts';
import type { TrafficSignals } from './traffic-signals.ts';

/** A segment under construction, which the later stages of the import modify. */
export interface DraftSegment extends NetworkSegment {
  properties: WayProperties;
  /** The way at `fromNode`. */
  firstWayId: number;
  /** The way at `toNode`. */
  lastWayId: number;
}

export function createDraftSegment(
  chain: DirectedLink[],
  coordinates: NodeCoordinates,
  signals: TrafficSignals,
): DraftSegment {
  const [first, last] = [chain[0], chain[chain.length - 1]];
  const { properties } = first.link.profile;
  const nodeIndexes = flatMap(chain, (each) =>
    getTravelledNodes(each).slice(each === first ? 0 : 1),
  );
  return {
    fromNode: getEndNode(first.link, reverseDirection(first.direction)),
    toNode: getEndNode(last.link, last.direction),
    points: getPoints(coordinates, nodeIndexes),
    name: properties.name,
    wayKind: properties.wayKind,
    surface: properties.surface,
    lighting: properties.isLit ? 'lit' : 'unlit',
    isRoundabout: properties.isRoundabout,
    treeCover: 0,
    ferryDurationS:
      properties.wayKind === 'ferry' ? sumFerryDurationS(chain, coordinates) : undefined,
    forward: createDirectedAttributes(chain, signals),
    backward: createDirectedAttributes(reverseChain(chain), signals),
    properties,
    firstWayId: first.link.way.id,
    lastWayId: last.link.way.id,
  };
}

/** Returns the directions whose risk can change. A pushed direction keeps its fixed risk. */
export function listRiddenAttributes(segment: NetworkSegment): DirectedAttributes[] {
  if (segment.wayKind === 'ferry') return [];
  return compact([segment.forward, segment.backward]).filter(({ isPushed }) => !isPushed);
}

export function isOnGround({ properties }: DraftSegment): boolean {
  return properties.level === 'ground' && properties.wayKind !== 'ferry';
}

function createDirectedAttributes(
  chain: DirectedLink[],
  signals: TrafficSignals,
): DirectedAttributes | undefined {
  const profile = chain[0].link.profile[chain[0].direction];
  if (!profile) return undefined;
  const { isPushed, risk, reasons } = profile;
  return { isPushed, risk, reasons, signalCount: signals.countSignals(chain) };
}

function sumFerryDurationS(chain: DirectedLink[], coordinates: NodeCoordinates): number {
  return chain.reduce((sum, { link: { way, lengthM } }) => {
    const wayLengthM = measurePolyline(getPoints(coordinates, way.nodeIndexes)).lengthM;
    return sum + getFerryDurationS(way.tags.duration, wayLengthM) * (lengthM / wayLengthM || 0);
  }, 0);
}
