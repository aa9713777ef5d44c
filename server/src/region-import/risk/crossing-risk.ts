import { memoize } from 'es-toolkit';

import { measurePolyline, slicePolyline } from '../../../../core/geo/polyline.ts';
import type { DirectedAttributes } from '../../../../core/graph/street-network.ts';
import { Adjacency, getDirectionFrom, getOtherNode, touchesAny } from '../network/adjacency.ts';
import type { DraftSegment } from '../network/draft-segment.ts';
import type { Link } from '../network/link.ts';
import type { TrafficSignals } from '../network/traffic-signals.ts';
import { getPoints, type OsmExtract } from '../osm/osm-extract.ts';
import type { OsmTags } from '../osm/osm-tags.ts';
import type { Country } from '../tags/country.ts';
import { isRoundabout, reverseDirection } from '../tags/direction.ts';
import { getRoadClass } from '../tags/road-class.ts';
import { createMappedReason, isBusyRoad, raiseRisk } from './way-risk.ts';

const APPROACH_LENGTH_M = 50;
const CROSSING_INCREASE = 0.24;
/** A segment is split only if at least this much of it lies before the approach. */
const MIN_REMAINDER_M = 25;

/** Returns the nodes without signals where calmer links meet on a busy road, open or closed. */
export function findUnsignalledCrossings(
  links: Link[],
  extract: OsmExtract,
  country: Country,
  signals: TrafficSignals,
): Set<number> {
  const isHardToCross = memoize(
    (tags: OsmTags) => isBusyRoad(tags, country) && !isRoundabout(tags),
  );
  const busyNodes = new Set(
    extract.ways
      .filter(({ tags }) => getRoadClass(tags) && isHardToCross(tags))
      .flatMap(({ nodeIndexes }) => nodeIndexes),
  );
  const approaches = new Adjacency(
    links.filter((link) => !link.profile.properties.isBusyRoad && touchesAny(link, busyNodes)),
  );
  const nodes = [...busyNodes].filter((node) => approaches.getEdges(node).length > 1);
  const points = getPoints(extract.coordinates, nodes);
  return new Set(nodes.filter((_, index) => !signals.isSignalled(points[index])));
}

/** Raises the risk of the last metres towards each crossing. Splits segments, appending the parts. */
export function addCrossingRisk(
  segments: DraftSegment[],
  crossingNodes: Set<number>,
  createNode: () => number,
): void {
  const adjacency = new Adjacency(segments);

  /** Follows the approach backwards from `node`, as far as the previous junction. */
  function markApproach(segment: DraftSegment, node: number, remainingM: number): void {
    const { lengthM } = measurePolyline(segment.points);
    const attributes = segment[reverseDirection(getDirectionFrom(segment, node))];
    if (!attributes || isMarked(attributes)) return;

    if (lengthM >= remainingM + MIN_REMAINDER_M) {
      adjacency.removeEdge(segment);
      const remainder = splitSegment(segment, node, remainingM, createNode());
      adjacency.addEdge(segment);
      adjacency.addEdge(remainder);
      segments.push(remainder);
    }
    // A pushed approach keeps its fixed risk, but the route still lists the crossing.
    raiseRisk(
      attributes,
      attributes.isPushed ? 0 : CROSSING_INCREASE,
      createMappedReason('unsignalled-crossing'),
    );

    const previousNode = getOtherNode(segment, node);
    const previous = adjacency.getEdges(previousNode).filter((other) => other !== segment);
    if (previous.length === 1 && remainingM - lengthM >= MIN_REMAINDER_M) {
      markApproach(previous[0], previousNode, remainingM - lengthM);
    }
  }

  for (const node of crossingNodes) {
    for (const segment of adjacency.getEdges(node)) {
      const isLoop = segment.fromNode === segment.toNode;
      if (!segment.properties.isBusyRoad && !isLoop) markApproach(segment, node, APPROACH_LENGTH_M);
    }
  }
}

function isMarked({ reasons }: DirectedAttributes): boolean {
  return reasons.some(({ code }) => code === 'unsignalled-crossing');
}

/** Shortens `segment` to `keptLengthM` at `keptNode`, and returns the rest with every signal. */
function splitSegment(
  segment: DraftSegment,
  keptNode: number,
  keptLengthM: number,
  splitNode: number,
): DraftSegment {
  const { fromNode, toNode, forward, backward } = segment;
  const polyline = measurePolyline(segment.points);
  const offsetM = keptNode === fromNode ? keptLengthM : polyline.lengthM - keptLengthM;
  const head = { fromNode, toNode: splitNode, points: slicePolyline(polyline, 0, offsetM) };
  const tail = {
    fromNode: splitNode,
    toNode,
    points: slicePolyline(polyline, offsetM, polyline.lengthM),
  };
  const [kept, rest] = keptNode === fromNode ? [head, tail] : [tail, head];

  const remainder = {
    ...segment,
    ...rest,
    forward: forward && { ...forward },
    backward: backward && { ...backward },
  };
  Object.assign(segment, kept);
  if (forward) forward.signalCount = 0;
  if (backward) backward.signalCount = 0;
  return remainder;
}
