import { MAP_TAG_KEYS } from './map-tag-keys.ts';

const SIDES = ['', ':left', ':right', ':both'] as const;
const DIRECTIONS = ['', ':forward', ':backward'] as const;

function combineKeys<const Prefix extends string, const Suffix extends string>(
  prefixes: readonly Prefix[],
  suffixes: readonly Suffix[],
): `${Prefix}${Suffix}`[] {
  return prefixes.flatMap((prefix) => suffixes.map((suffix) => `${prefix}${suffix}` as const));
}

/** The reader discards every other key, which halves the memory that a city needs. */
export const OSM_TAG_KEYS = [
  ...MAP_TAG_KEYS,
  ...combineKeys(['access', 'vehicle', 'bicycle', 'maxspeed', 'lanes'], DIRECTIONS),
  ...combineKeys(combineKeys(['cycleway'], SIDES), ['', ':oneway']),
  ...combineKeys(['parking', 'parking:lane'], SIDES),
  ...combineKeys(['oneway', 'restriction', 'ramp'], ['', ':bicycle']),
  'admin_level',
  'area',
  'barrier',
  'bicycle_road',
  'boundary',
  'bridge',
  'capacity',
  'covered',
  'crossing',
  'crossing:signals',
  'cyclestreet',
  'cycleway:surface',
  'diameter_crown',
  'duration',
  'embedded_rails',
  'except',
  'fee',
  'foot',
  'footway',
  'highway',
  'indoor',
  'junction',
  'layer',
  'level',
  'lit',
  'locked',
  'motor_vehicle',
  'opening_hours',
  'ref',
  'route',
  'sac_scale',
  'service',
  'station',
  'surface',
  'tracktype',
  'tunnel',
  'type',
] as const;

export type OsmTagKey = (typeof OSM_TAG_KEYS)[number];

export type OsmTags = Readonly<Partial<Record<OsmTagKey, string>>>;

/** Tests a tag's value, which may be absent, against a list. */
export function isOneOf(value: string | undefined, candidates: readonly string[]): boolean {
  return value !== undefined && candidates.includes(value);
}
