import { containsPoint } from '../../../core/geo/bounding-box.ts';
import type { RegionDto } from '../regions/dto/region.dto.ts';
import type { Neighbourhood } from '../regions/neighbourhood.ts';
import { createSlug } from './create-slug.ts';
import type { OsmExtract } from './osm/osm-extract.ts';
import { listPointFeatures } from './osm/osm-features.ts';
import { isOneOf, type OsmTags } from './osm/osm-tags.ts';

const MIN_NEIGHBOURHOOD_COUNT = 5;

/** Largest units first: a leaderboard needs enough riders, so smaller ones only fill a shortage. */
const NEIGHBOURHOOD_LEVELS: ((tags: OsmTags) => boolean)[] = [
  (tags) => isOneOf(tags.place, ['suburb', 'town', 'village']),
  (tags) => isOneOf(tags.place, ['quarter', 'neighbourhood']),
  (tags) => tags.boundary === 'administrative' && isOneOf(tags.admin_level, ['9', '10', '11']),
];

/** A region whose map names no neighbourhood is a single neighbourhood. */
export function extractNeighbourhoods(
  extract: OsmExtract,
  region: Pick<RegionDto, 'id' | 'name' | 'bbox' | 'center'>,
): Neighbourhood[] {
  const neighbourhoods = new Map<string, Neighbourhood>();
  for (const isMatch of NEIGHBOURHOOD_LEVELS) {
    if (neighbourhoods.size >= MIN_NEIGHBOURHOOD_COUNT) break;
    for (const { lat, lng, tags } of listPointFeatures(extract, isMatch)) {
      if (!tags.name || !containsPoint(region.bbox, { lat, lng })) continue;
      const id = `${region.id}.${createSlug(tags.name)}`;
      if (!neighbourhoods.has(id)) neighbourhoods.set(id, { id, name: tags.name, lat, lng });
    }
  }
  if (neighbourhoods.size === 0) return [{ id: region.id, name: region.name, ...region.center }];
  return [...neighbourhoods.values()];
}
