import { MAX_TILE_ZOOM, MIN_TILE_ZOOM } from '../../../../core/tiles/tile-coordinates.ts';
import { isOneOf, type OsmTags } from '../osm/osm-tags.ts';
import type { FeatureClassification } from './tile-feature.ts';

interface ClassRule {
  values: string[];
  class: string;
  minZoom: number;
}

const STREET_RULES: ClassRule[] = [
  { values: ['motorway', 'trunk'], class: 'motorway', minZoom: MIN_TILE_ZOOM },
  { values: ['primary'], class: 'major', minZoom: MIN_TILE_ZOOM },
  { values: ['secondary'], class: 'major', minZoom: 10 },
  { values: ['tertiary', 'motorway_link', 'trunk_link'], class: 'major', minZoom: 11 },
  { values: ['primary_link', 'secondary_link', 'tertiary_link'], class: 'minor', minZoom: 12 },
  { values: ['residential', 'unclassified', 'living_street', 'road'], class: 'minor', minZoom: 12 },
  { values: ['cycleway'], class: 'cycleway', minZoom: 12 },
  { values: ['pedestrian', 'busway'], class: 'service', minZoom: 13 },
  { values: ['service'], class: 'service', minZoom: MAX_TILE_ZOOM },
  { values: ['path', 'track'], class: 'path', minZoom: 13 },
  { values: ['footway', 'bridleway', 'steps'], class: 'path', minZoom: MAX_TILE_ZOOM },
];

const PLACE_RULES: ClassRule[] = [
  { values: ['city'], class: 'city', minZoom: MIN_TILE_ZOOM },
  { values: ['town'], class: 'district', minZoom: MIN_TILE_ZOOM },
  { values: ['suburb', 'village'], class: 'district', minZoom: 10 },
  { values: ['quarter', 'neighbourhood', 'hamlet'], class: 'neighbourhood', minZoom: 13 },
];

const ROADSIDE_FOOTWAYS = ['sidewalk', 'crossing', 'traffic_island', 'link', 'access_aisle'];
const PRIVATE_SERVICES = ['driveway', 'parking_aisle', 'drive-through'];
const GREEN_LEISURE = ['park', 'garden', 'golf_course', 'pitch', 'playground', 'dog_park'];
const GREEN_NATURAL = ['wood', 'scrub', 'heath', 'grassland', 'wetland'];
const GREEN_LANDUSE = [
  'allotments',
  'cemetery',
  'forest',
  'grass',
  'meadow',
  'orchard',
  'recreation_ground',
  'village_green',
  'vineyard',
];

const BUILDING: FeatureClassification = { layer: 'building', minZoom: MAX_TILE_ZOOM };
const PARK: FeatureClassification = { layer: 'park', minZoom: MIN_TILE_ZOOM };
export const WATER: FeatureClassification = { layer: 'water', minZoom: MIN_TILE_ZOOM };

export function classifyArea(tags: OsmTags): FeatureClassification | undefined {
  if (isUnderground(tags)) return undefined;
  if (tags.building && tags.building !== 'no') return BUILDING;
  const isWater =
    tags.natural === 'water' ||
    isOneOf(tags.waterway, ['riverbank', 'dock']) ||
    isOneOf(tags.landuse, ['reservoir', 'basin']);
  if (isWater) return WATER;
  const isGreen =
    isOneOf(tags.leisure, GREEN_LEISURE) ||
    isOneOf(tags.landuse, GREEN_LANDUSE) ||
    isOneOf(tags.natural, GREEN_NATURAL);
  return isGreen ? PARK : undefined;
}

export function classifyLine(tags: OsmTags): FeatureClassification | undefined {
  if (tags.highway) return classifyStreet(tags);
  if (isUnderground(tags)) return undefined;
  if (isOneOf(tags.waterway, ['river', 'canal'])) return { layer: 'waterway', minZoom: 9 };
  if (tags.waterway === 'stream') return { layer: 'waterway', minZoom: 13 };
  if (isOneOf(tags.railway, ['rail', 'light_rail', 'subway', 'narrow_gauge'])) {
    return { layer: 'railway', minZoom: tags.service ? MAX_TILE_ZOOM : 11 };
  }
  return undefined;
}

export function classifyPoint({ place, name }: OsmTags): FeatureClassification | undefined {
  const rule = name ? findRule(PLACE_RULES, place) : undefined;
  return rule && { layer: 'place', minZoom: rule.minZoom, class: rule.class, name };
}

function classifyStreet(tags: OsmTags): FeatureClassification | undefined {
  const isCycleway =
    tags.highway === 'cycleway' ||
    (tags.bicycle === 'designated' && isOneOf(tags.highway, ['path', 'footway', 'track']));
  const isOmitted =
    isOneOf(tags.footway, ROADSIDE_FOOTWAYS) ||
    isOneOf(tags.service, PRIVATE_SERVICES) ||
    (isOneOf(tags.highway, ['footway', 'steps', 'service']) && isUnderground(tags)) ||
    (tags.access === 'private' && !tags.name);
  if (tags.area === 'yes' || tags.indoor === 'yes' || (isOmitted && !isCycleway)) return undefined;

  const rule = findRule(STREET_RULES, isCycleway ? 'cycleway' : tags.highway);
  return rule && { layer: 'street', minZoom: rule.minZoom, class: rule.class, name: tags.name };
}

function findRule(rules: ClassRule[], value: string | undefined): ClassRule | undefined {
  return rules.find(({ values }) => isOneOf(value, values));
}

function isUnderground(tags: OsmTags): boolean {
  return isOneOf(tags.tunnel, ['yes', 'culvert']) || tags.location === 'underground';
}
