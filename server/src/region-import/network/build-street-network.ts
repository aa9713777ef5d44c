import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import type { StreetNetwork } from '../../../../core/graph/street-network.ts';
import { addElevations } from '../elevation/add-elevations.ts';
import type { ElevationSource } from '../elevation/elevation-source.ts';
import type { OsmExtract } from '../osm/osm-extract.ts';
import { addCrashRisk } from '../risk/crash-risk.ts';
import { addCrossingRisk, findUnsignalledCrossings } from '../risk/crossing-risk.ts';
import { addDescentRisk } from '../risk/descent-risk.ts';
import { addTramRisk } from '../risk/tram-risk.ts';
import { applyGreenery } from '../surroundings/greenery.ts';
import { applyRoadside } from '../surroundings/roadside.ts';
import type { Country } from '../tags/country.ts';
import { Adjacency } from './adjacency.ts';
import { chainLinks } from './chain-links.ts';
import { createDraftSegment, type DraftSegment } from './draft-segment.ts';
import { selectLinks } from './select-links.ts';
import { splitWays } from './split-ways.ts';
import { TrafficSignals } from './traffic-signals.ts';
import { trimDeadEnds } from './trim-dead-ends.ts';
import { collectRestrictedWayIds, resolveRestrictions } from './turn-restrictions.ts';

export interface NetworkSources {
  elevation?: ElevationSource;
  crashSites?: LatLng[];
}

export function buildStreetNetwork(
  extract: OsmExtract,
  country: Country,
  { elevation, crashSites }: NetworkSources = {},
): StreetNetwork {
  let nextNode = extract.coordinates.lats.length;
  const createNode = (): number => nextNode++;
  const links = trimDeadEnds(selectLinks(splitWays(extract, country, createNode)));
  const adjacency = new Adjacency(links);
  const signals = new TrafficSignals(extract, adjacency);
  const crossingNodes = findUnsignalledCrossings(links, extract, country, signals);
  const restrictedWayIds = collectRestrictedWayIds(extract.restrictions);

  const segments = chainLinks(
    links,
    adjacency,
    (node, { way }, { way: nextWay }) =>
      crossingNodes.has(node) ||
      (way !== nextWay && restrictedWayIds.has(way.id) && restrictedWayIds.has(nextWay.id)),
  ).map((chain) => createDraftSegment(chain, extract.coordinates, signals));

  applyRoadside(segments, extract, country);
  addTramRisk(segments, extract);
  addCrossingRisk(segments, crossingNodes, createNode);
  if (elevation) {
    addElevations(segments, elevation);
    addDescentRisk(segments);
  }
  if (crashSites) addCrashRisk(segments, crashSites);
  const { hasTreeCover } = applyGreenery(segments, extract);

  // Restrictions refer to the extract's nodes, so they are resolved before the renumbering.
  const forbiddenPaths = resolveRestrictions(extract.restrictions, segments);
  return {
    nodeCount: renumberNodes(segments),
    segments,
    forbiddenPaths,
    hasElevation: elevation !== undefined,
    hasTreeCover,
    drivingSide: country.drivingSide,
  };
}

/** Numbers the nodes from 0 without gaps and returns their count. */
function renumberNodes(segments: DraftSegment[]): number {
  const numbers = new Map<number, number>();
  for (const segment of segments) {
    for (const end of ['fromNode', 'toNode'] as const) {
      const number = numbers.get(segment[end]) ?? numbers.size;
      numbers.set(segment[end], number);
      segment[end] = number;
    }
  }
  return numbers.size;
}
