import { compact } from 'es-toolkit';

import type { PlaceRecord } from '../../../../core/search/place-record.ts';
import { ALIAS_TAG_KEYS } from '../osm/map-tag-keys.ts';
import { isOneOf, type OsmTagKey, type OsmTags } from '../osm/osm-tags.ts';

type PlaceClassification = Pick<PlaceRecord, 'kind' | 'importance' | 'aliases' | 'keywords'>;

interface PlaceRule extends Omit<PlaceClassification, 'aliases'> {
  key: OsmTagKey;
  /** Any value matches when absent. */
  values?: string[];
}

export const STREET_IMPORTANCE = 0.55;
const WIKIPEDIA_BONUS = 0.25;
/** Mappers translate the names of the places that visitors ask for. */
const ENGLISH_NAME_BONUS = 0.15;

/** The first matching rule applies. */
const PLACE_RULES: PlaceRule[] = [
  { key: 'place', values: ['city', 'town'], kind: 'district', importance: 1 },
  { key: 'place', values: ['borough', 'suburb', 'village'], kind: 'district', importance: 0.9 },
  {
    key: 'place',
    values: ['quarter', 'neighbourhood', 'hamlet'],
    kind: 'district',
    importance: 0.5,
  },
  { key: 'station', values: ['miniature'], kind: 'venue', importance: 0.1 },
  {
    key: 'railway',
    values: ['station', 'halt'],
    kind: 'station',
    importance: 0.75,
    keywords: ['metro', 'U-Bahnhof', 'S-Bahnhof', 'asema', 'gare'],
  },
  { key: 'aeroway', values: ['aerodrome', 'terminal'], kind: 'station', importance: 0.6 },
  { key: 'amenity', values: ['bus_station', 'ferry_terminal'], kind: 'station', importance: 0.4 },
  { key: 'leisure', values: ['park', 'nature_reserve'], kind: 'park', importance: 0.45 },
  { key: 'boundary', values: ['protected_area', 'national_park'], kind: 'park', importance: 0.3 },
  { key: 'natural', values: ['water', 'wood', 'beach', 'peak'], kind: 'park', importance: 0.3 },
  { key: 'place', values: ['square', 'island'], kind: 'venue', importance: 0.45 },
  { key: 'tourism', values: ['attraction', 'museum', 'zoo'], kind: 'venue', importance: 0.5 },
  {
    key: 'amenity',
    values: ['hospital', 'university', 'townhall', 'theatre', 'library', 'marketplace'],
    kind: 'venue',
    importance: 0.35,
  },
  { key: 'shop', values: ['mall', 'department_store'], kind: 'venue', importance: 0.35 },
  { key: 'leisure', values: ['stadium'], kind: 'venue', importance: 0.35 },
  { key: 'leisure', values: ['garden', 'playground'], kind: 'park', importance: 0.15 },
  { key: 'landuse', values: ['forest', 'cemetery', 'allotments'], kind: 'park', importance: 0.2 },
  { key: 'amenity', kind: 'venue', importance: 0.2 },
  { key: 'shop', kind: 'venue', importance: 0.2 },
  { key: 'leisure', kind: 'venue', importance: 0.2 },
  { key: 'tourism', kind: 'venue', importance: 0.15 },
  { key: 'office', kind: 'venue', importance: 0.1 },
  { key: 'man_made', values: ['bridge', 'tower'], kind: 'venue', importance: 0.2 },
  { key: 'opening_hours', kind: 'venue', importance: 0.2 },
  { key: 'building', kind: 'venue', importance: 0.05 },
];

/** The value of any other key is a category that riders may search for, such as `pharmacy`. */
const KEYS_WITHOUT_CATEGORY: OsmTagKey[] = ['boundary', 'building', 'opening_hours', 'place'];

/** What riders type for a category whose tag value is another word. */
const CATEGORY_SYNONYMS = new Map([
  ['aerodrome', 'airport'],
  ['bicycle', 'bike'],
  ['cafe', 'coffee'],
  ['fitness_centre', 'gym'],
]);

/** Street furniture, which is named after its operator or a place beside it. */
const IGNORED_AMENITIES = [
  'atm',
  'bicycle_parking',
  'bicycle_rental',
  'car_sharing',
  'charging_station',
  'parking',
  'parking_entrance',
  'recycling',
  'shelter',
  'taxi',
  'toilets',
  'vending_machine',
];

/** Returns undefined for an element that no rider would search for. */
export function classifyPlace(tags: OsmTags): PlaceClassification | undefined {
  if (isOneOf(tags.amenity, IGNORED_AMENITIES) || tags.tourism === 'information') return undefined;
  const rule = PLACE_RULES.find(({ key, values }) =>
    values ? isOneOf(tags[key], values) : tags[key],
  );
  if (!rule) return undefined;

  const { key, kind, importance, keywords } = rule;
  const category = KEYS_WITHOUT_CATEGORY.includes(key) ? '' : (tags[key] ?? '');
  return {
    kind,
    importance: importance + (kind === 'park' || kind === 'venue' ? computeFameBonus(tags) : 0),
    aliases: compact([...listAliases(tags), category, CATEGORY_SYNONYMS.get(category)]),
    keywords: key === 'shop' ? [key] : keywords,
  };
}

export function listAliases(tags: OsmTags): string[] {
  return ALIAS_TAG_KEYS.flatMap((key) => tags[key]?.split(';') ?? []);
}

function computeFameBonus(tags: OsmTags): number {
  if (!tags.wikipedia) return 0;
  return WIKIPEDIA_BONUS + (tags['name:en'] ? ENGLISH_NAME_BONUS : 0);
}
