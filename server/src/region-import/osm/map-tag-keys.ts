/** Keys with another name for a place. The languages are those of bilingual European cities. */
export const ALIAS_TAG_KEYS = [
  'alt_name',
  'brand',
  'loc_name',
  'short_name',
  'name:ca',
  'name:cy',
  'name:en',
  'name:eu',
  'name:ga',
  'name:sv',
] as const;

/** The tag keys that the tiles and the place index read. */
export const MAP_TAG_KEYS = [
  ...ALIAS_TAG_KEYS,
  'addr:housenumber',
  'addr:place',
  'addr:street',
  'aeroway',
  'amenity',
  'building',
  'footway',
  'landuse',
  'leisure',
  'location',
  'man_made',
  'name',
  'natural',
  'office',
  'place',
  'public_transport',
  'railway',
  'shop',
  'tourism',
  'waterway',
  'wikipedia',
] as const;
