import { MAP_TAG_KEYS } from './map-tag-keys.ts';

const SIDES = ['', ':left', ':right', ':both'] as const;
const DIRECTIONS = ['', ':forward', ':backward'] as const;

function combineKeys<const Prefix extends string, const Suffix extends string>(
  prefixes: readonly Prefix[],
  suffixes: readonly Suffix[],
): `${Prefix}${Suffix}`[] {
  return prefixes.flatMap((prefix) => suffixes.map((suffix) => `${prefix}${suffix}` as const));
}

/** The reader discards every other key, to save memory. */
export const OSM_TAG_KEYS = [
  ...MAP_TAG_KEYS,
  ...combineKeys(['access', 'vehicle', 'bicycle', 'maxspeed', 'lanes'], DIRECTIONS),
  ...combineKeys(combineKeys(['cycleway'], SIDES), ['', ':oneway']),
  ...combineKeys(combineKeys(['parking'], SIDES), ['', ':orientation']),
  ...combineKeys(['parking:lane'], SIDES),
  ...combineKeys(['oneway', 'restriction'], ['', ':bicycle']),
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
  'drinking_water',
  'duration',
  'embedded_rails',
  'except',
  'fee',
  'foot',
  'highway',
  'indoor',
  'junction',
  'lit',
  'locked',
  'maxspeed:type',
  'motor_vehicle',
  'motorroad',
  'opening_hours',
  'ref',
  'route',
  'sac_scale',
  'service',
  'service:bicycle:repair',
  'surface',
  'tracktype',
  'traffic_signals:direction',
  'tunnel',
  'type',
  'zone:maxspeed',
] as const;

export type OsmTagKey = (typeof OSM_TAG_KEYS)[number];

export type OsmTags = Readonly<Partial<Record<OsmTagKey, string>>>;

/** Tests a tag's value, which may be absent, against a list. */
export function isOneOf(value: string | undefined, candidates: readonly string[]): boolean {
  return value !== undefined && candidates.includes(value);
}
