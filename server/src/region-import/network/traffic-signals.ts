import { sumBy } from 'es-toolkit';

import { measureDistanceM } from '../../../../core/geo/distance.ts';
import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import type { NodeCoordinates, OsmExtract, OsmNode } from '../osm/osm-extract.ts';
import { isOneOf } from '../osm/osm-tags.ts';
import { indexPoints, type RadiusSearch } from '../spatial/point-index.ts';
import { reverseDirection } from '../tags/direction.ts';
import type { Adjacency } from './adjacency.ts';
import { getTravelledNodes, type DirectedLink } from './chain-links.ts';
import type { Link } from './link.ts';
import { findStraightApproach } from './straight-approach.ts';

/** The stop lines and crossings of one junction are separate nodes within this distance. */
const JUNCTION_RADIUS_M = 30;

export class TrafficSignals {
  private readonly coordinates: NodeCoordinates;
  private readonly signalsByNodeIndex: Map<number, OsmNode>;
  private readonly findSignals: RadiusSearch<OsmNode>;

  constructor(
    { nodes, coordinates }: OsmExtract,
    private readonly adjacency: Adjacency<Link>,
  ) {
    const signals = nodes.filter((node) => isStopLine(node) || isSignalledCrossing(node));
    this.coordinates = coordinates;
    this.signalsByNodeIndex = new Map(signals.map((node) => [node.nodeIndex, node]));
    this.findSignals = indexPoints(signals);
  }

  isSignalled(point: LatLng): boolean {
    return this.findSignals(point, JUNCTION_RADIUS_M).length > 0;
  }

  /**
   * Counts the signalled junctions that begin along a chain, including one at its last node. A
   * junction that spans several chains counts on the one with its first signal.
   */
  countSignals(chain: DirectedLink[]): number {
    const signals = this.listSignals(chain);
    if (signals.length === 0) return 0;

    const approachSignal = this.listSignals(this.traceApproach(chain[0])).at(-1);
    return signals.filter((signal, index) => {
      const previous = index === 0 ? approachSignal : signals[index - 1];
      return !previous || measureDistanceM(previous, signal) > JUNCTION_RADIUS_M;
    }).length;
  }

  /** Returns the signals that stop a rider on `chain`, except one at its first node. */
  private listSignals(chain: DirectedLink[]): OsmNode[] {
    const signals: OsmNode[] = [];
    for (const directedLink of chain) {
      for (const nodeIndex of getTravelledNodes(directedLink).slice(1)) {
        const signal = this.signalsByNodeIndex.get(nodeIndex);
        if (signal && this.stopsRider(signal, directedLink)) signals.push(signal);
      }
    }
    return signals;
  }

  /** Returns the links that lead straight into `exit`, over the width of a junction. */
  private traceApproach(exit: DirectedLink): DirectedLink[] {
    const approach: DirectedLink[] = [];
    while (sumBy(approach, ({ link }) => link.lengthM) < JUNCTION_RADIUS_M) {
      const previous = findStraightApproach(approach[0] ?? exit, this.adjacency, this.coordinates);
      if (!previous || approach.some(({ link }) => link === previous.link)) break;
      approach.unshift(previous);
    }
    return approach;
  }

  private stopsRider(signal: OsmNode, { link, direction }: DirectedLink): boolean {
    if (link.profile.properties.wayKind !== 'street') return true;
    if (isStopLine(signal)) {
      return signal.tags['traffic_signals:direction'] !== reverseDirection(direction);
    }
    return !this.findSignals(signal, JUNCTION_RADIUS_M).some(isStopLine);
  }
}

function isStopLine({ tags }: OsmNode): boolean {
  return tags.highway === 'traffic_signals';
}

function isSignalledCrossing({ tags }: OsmNode): boolean {
  return (
    isOneOf(tags.crossing, ['traffic_signals', 'toucan', 'pelican']) ||
    tags['crossing:signals'] === 'yes'
  );
}
