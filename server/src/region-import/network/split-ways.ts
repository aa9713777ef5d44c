import { memoize } from 'es-toolkit';

import { measurePolyline } from '../../../../core/geo/polyline.ts';
import { getPoints, type OsmExtract, type OsmWay } from '../osm/osm-extract.ts';
import type { OsmTags } from '../osm/osm-tags.ts';
import { isBlockingBarrier } from '../tags/access.ts';
import type { Country } from '../tags/country.ts';
import { getWayKind } from '../tags/road-class.ts';
import { createWayProfile } from '../tags/way-profile.ts';
import type { Link } from './link.ts';

/** Splits the ways that a rider can use at their junctions, and disconnects them at barriers. */
export function splitWays(extract: OsmExtract, country: Country, createNode: () => number): Link[] {
  const ways = extract.ways
    .concat(listSquareOutlines(extract))
    .filter(({ tags }) => getWayKind(tags));

  // Closed ways count too, because crossing a road that bicycles may not use is still a crossing.
  const useCounts = new Uint16Array(extract.coordinates.lats.length);
  for (const way of ways) {
    for (const nodeIndex of way.nodeIndexes) useCounts[nodeIndex]++;
  }
  const barriers = new Set(
    extract.nodes.filter(({ tags }) => isBlockingBarrier(tags)).map(({ nodeIndex }) => nodeIndex),
  );
  const getNode = (nodeIndex: number): number =>
    barriers.has(nodeIndex) ? createNode() : nodeIndex;

  // Most ways share the tags object of another, so they share its profile.
  const getProfile = memoize((tags: OsmTags) => createWayProfile(tags, country));

  const links: Link[] = [];
  for (const way of ways) {
    const profile = getProfile(way.tags);
    if (!profile) continue;
    let start = 0;
    for (let end = 1; end < way.nodeIndexes.length; end++) {
      const nodeIndex = way.nodeIndexes[end];
      const isLast = end === way.nodeIndexes.length - 1;
      if (!isLast && useCounts[nodeIndex] === 1 && !barriers.has(nodeIndex)) continue;

      const nodeIndexes = way.nodeIndexes.slice(start, end + 1);
      const { lengthM } = measurePolyline(getPoints(extract.coordinates, nodeIndexes));
      const [fromNode, toNode] = [getNode(nodeIndexes[0]), getNode(nodeIndex)];
      if (fromNode !== toNode || lengthM > 0) {
        links.push({ fromNode, toNode, nodeIndexes, lengthM, way, profile });
      }
      start = end;
    }
  }
  return links;
}

/** Streets end at the outline of a square, so the outline connects them. */
function listSquareOutlines({ multipolygons }: OsmExtract): OsmWay[] {
  return multipolygons
    .filter(({ tags }) => tags.highway)
    .flatMap(({ id, polygons, tags }) =>
      // The negated id cannot collide with a way that a turn restriction names.
      polygons.map(([nodeIndexes]) => ({ id: -id, nodeIndexes, tags: { ...tags, area: 'yes' } })),
    );
}
