import { getRuler } from '../../core/geo/distance.ts';
import type { LatLng } from '../../core/geo/lat-lng.ts';
import { buildStreetGraph } from '../../core/graph/build-street-graph.ts';
import type { NetworkSegment, StreetNetwork } from '../../core/graph/street-network.ts';
import type { RouteRequest } from '../../core/routing/route-request.ts';
import type { Route } from '../../core/routing/route.ts';
import { Router } from '../../core/routing/router.ts';
import { createGridRequest, parsePath, toGridPoint } from '../../core/testing/street-networks.ts';
import {
  buildStreetNetwork,
  type NetworkSources,
} from '../src/region-import/network/build-street-network.ts';
import { OsmExtractBuilder } from '../src/region-import/osm/osm-extract-builder.ts';
import type { OsmExtract } from '../src/region-import/osm/osm-extract.ts';
import type { OsmTags } from '../src/region-import/osm/osm-tags.ts';
import type { Country } from '../src/region-import/tags/country.ts';

export const GERMANY: Country = { code: 'DE', drivingSide: 'right' };
export const BRITAIN: Country = { code: 'GB', drivingSide: 'left' };

const MISSING_NODE_ID = 999_999;

/** Positions are metres east and north. Elements at one position share a node. */
export interface TestMap extends NetworkSources {
  /** Tags by path, as in `{ '0,0 100,0': 'highway=path' }`. `?` stands for a missing node. */
  ways?: Record<string, string>;
  /** Tags by position. */
  nodes?: Record<string, string>;
  /** Members by role. A member is a way's index in `ways`, or a node's position. */
  relations?: { tags: string; members: Record<string, (number | string)[]> }[];
}

/** Parses `key=value` pairs that are separated by spaces. A value may contain spaces. */
export function parseTags(text: string): OsmTags {
  return Object.fromEntries(text.split(/ (?=\S+=)/).map((pair) => pair.split('=')));
}

export function parsePoints(path: string): LatLng[] {
  return parsePath(path).map(toGridPoint);
}

export function getEastM({ lng }: LatLng): number {
  const origin = toGridPoint([0, 0]);
  return (lng - origin.lng) * getRuler(origin.lat).kx;
}

export function buildTestExtract({ ways = {}, nodes = {}, relations = [] }: TestMap): OsmExtract {
  const builder = new OsmExtractBuilder();
  const positions = [
    ...new Set(Object.keys({ ...ways, ...nodes }).flatMap((path) => path.split(' '))),
  ];
  const getNodeId = (position: string): number =>
    position === '?' ? MISSING_NODE_ID : positions.indexOf(position);

  for (const position of positions.filter((each) => each !== '?')) {
    const [{ lat, lng: lon }] = parsePoints(position);
    const tags = nodes[position] ? parseTags(nodes[position]) : undefined;
    builder.addElement({ type: 'node', id: getNodeId(position), lat, lon, tags });
  }
  Object.entries(ways).forEach(([path, tags], id) => {
    const refs = path.split(' ').map(getNodeId);
    builder.addElement({ type: 'way', id, refs, tags: tags ? parseTags(tags) : undefined });
  });
  relations.forEach(({ tags, members }, id) => {
    builder.addElement({
      type: 'relation',
      id,
      tags: parseTags(tags),
      members: Object.entries(members).flatMap(([role, references]) =>
        references.map((member) =>
          typeof member === 'number'
            ? { type: 'way', ref: member, role }
            : { type: 'node', ref: getNodeId(member), role },
        ),
      ),
    });
  });
  return builder.buildExtract();
}

export function buildTestNetwork(map: TestMap): StreetNetwork {
  return buildStreetNetwork(buildTestExtract(map), GERMANY, map);
}

/** Returns the segment at the start of the map's first way. */
export function buildFirstSegment(map: TestMap): NetworkSegment {
  return buildTestNetwork(map).segments[0];
}

/** Plans a route, Safe by default, between the positions of `waypoints`. */
export function planTestRoute(
  map: TestMap,
  waypoints: string,
  options?: Partial<RouteRequest>,
): Route {
  const router = new Router(buildStreetGraph(buildTestNetwork(map)));
  return router.planRoute(createGridRequest(waypoints, options));
}

export function listStreetNames({ steps }: Route): string[] {
  return [...new Set(steps.flatMap(({ streetName }) => streetName ?? []))];
}
