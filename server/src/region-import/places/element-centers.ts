import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import { computeCenter, type OsmExtract } from '../osm/osm-extract.ts';
import type { OsmTagKey, OsmTags } from '../osm/osm-tags.ts';

interface ElementCenter extends LatLng {
  tags: OsmTags;
  value: string;
}

/** Yields the nodes, then the ways, then the multipolygons that have the tag `key`. */
export function* listElementCenters(extract: OsmExtract, key: OsmTagKey): Generator<ElementCenter> {
  const { nodes, ways, multipolygons, coordinates } = extract;
  for (const { tags, lat, lng } of nodes) {
    if (tags[key]) yield { tags, value: tags[key], lat, lng };
  }
  for (const { tags, nodeIndexes } of ways) {
    if (tags[key]) yield { tags, value: tags[key], ...computeCenter(coordinates, nodeIndexes) };
  }
  for (const { tags, polygons } of multipolygons) {
    if (!tags[key] || polygons.length === 0) continue;
    const outline = polygons.flatMap(([outerRing]) => outerRing);
    yield { tags, value: tags[key], ...computeCenter(coordinates, outline) };
  }
}
