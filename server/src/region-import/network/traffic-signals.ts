import { measureDistanceM } from '../../../../core/geo/distance.ts';
import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import type { OsmExtract, OsmNode } from '../osm/osm-extract.ts';
import { isOneOf } from '../osm/osm-tags.ts';
import type { RadiusSearch } from '../spatial/box-index.ts';
import { indexPoints } from '../spatial/point-index.ts';
import { reverseDirection } from '../tags/direction.ts';
import { getTravelledNodes, type DirectedLink } from './chain-links.ts';

/** The stop lines and crossings of one junction are separate nodes within this distance. */
const JUNCTION_RADIUS_M = 30;

export class TrafficSignals {
  private readonly signalsByNodeIndex: Map<number, OsmNode>;
  private readonly findSignals: RadiusSearch<OsmNode>;

  constructor({ nodes }: OsmExtract) {
    const signals = nodes.filter((node) => isStopLine(node) || isSignalledCrossing(node));
    this.signalsByNodeIndex = new Map(signals.map((node) => [node.nodeIndex, node]));
    this.findSignals = indexPoints(signals);
  }

  isSignalled(point: LatLng): boolean {
    return this.findSignals(point, JUNCTION_RADIUS_M).length > 0;
  }

  /** Counts the signalled junctions along a chain, including one at its last node. */
  countSignals(chain: DirectedLink[]): number {
    let count = 0;
    let previous: OsmNode | undefined;
    for (const directedLink of chain) {
      for (const nodeIndex of getTravelledNodes(directedLink).slice(1)) {
        const signal = this.signalsByNodeIndex.get(nodeIndex);
        if (!signal || !this.stopsRider(signal, directedLink)) continue;
        if (!previous || measureDistanceM(previous, signal) > JUNCTION_RADIUS_M) count++;
        previous = signal;
      }
    }
    return count;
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
