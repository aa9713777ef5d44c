import type { LatLng } from '../../../../core/geo/lat-lng.ts';
import { computeCenter, type OsmExtract } from './osm-extract.ts';
import type { OsmTags } from './osm-tags.ts';

interface PointFeature extends LatLng {
  /** The element's type and id, such as `n123`, `w45` or `r6`. */
  id: string;
  tags: OsmTags;
}

/** Returns the matching nodes, ways and multipolygons, each once, at its centre. */
export function listPointFeatures(
  { coordinates, nodes, ways, multipolygons }: OsmExtract,
  isMatch: (tags: OsmTags) => boolean,
): PointFeature[] {
  const features = new Map<string, PointFeature>();
  const addFeature = (id: string, tags: OsmTags, { lat, lng }: LatLng): void => {
    features.set(id, { id, tags, lat, lng });
  };
  for (const node of nodes) {
    if (isMatch(node.tags)) addFeature(`n${node.id}`, node.tags, node);
  }
  for (const { id, tags, nodeIndexes } of ways) {
    if (isMatch(tags)) addFeature(`w${id}`, tags, computeCenter(coordinates, nodeIndexes));
  }
  for (const { id, tags, polygons } of multipolygons) {
    if (isMatch(tags)) addFeature(`r${id}`, tags, computeCenter(coordinates, polygons.flat(2)));
  }
  return [...features.values()];
}
