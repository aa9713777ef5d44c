import type { Surface } from '../../../../core/graph/street-network.ts';
import { isOneOf, type OsmTags } from '../osm/osm-tags.ts';

const ROUGH_SURFACE = /sett|cobblestone|grass_paver|concrete:lanes|^wood$|^stone$/;
const UNPAVED_SURFACE =
  /unpaved|compacted|gravel|pebble|ground|dirt|earth|soil|grass|mud|sand|clay|rock|woodchips|shells/;

export function getSurface(tags: OsmTags): Surface {
  const cyclewaySurface = isOneOf(tags.highway, ['cycleway', 'path', 'footway'])
    ? tags['cycleway:surface']
    : undefined;
  const surface = cyclewaySurface ?? tags.surface;
  if (!surface) return isUnpavedByDefault(tags) ? 'unpaved' : 'smooth';
  if (ROUGH_SURFACE.test(surface)) return 'rough';
  return UNPAVED_SURFACE.test(surface) ? 'unpaved' : 'smooth';
}

function isUnpavedByDefault(tags: OsmTags): boolean {
  if (tags.highway === 'track') return tags.tracktype !== 'grade1';
  const isBuilt = tags.bicycle === 'designated' || tags.bridge !== undefined;
  return isOneOf(tags.highway, ['path', 'bridleway']) && !isBuilt;
}
