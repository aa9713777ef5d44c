import { compact } from 'es-toolkit';

import { containsPoint } from '../../../../core/geo/bounding-box.ts';
import type { PlaceCatalog, PlaceRecord } from '../../../../core/search/place-record.ts';
import type { RegionDto } from '../../regions/dto/region.dto.ts';
import type { OsmExtract } from '../osm/osm-extract.ts';
import { classifyPlace } from './classify-place.ts';
import { collectStreets } from './collect-streets.ts';
import { listElementCenters } from './element-centers.ts';
import { createLocalityFinder, type LocalityFinder } from './locality-finder.ts';
import { mergeDuplicates } from './merge-duplicates.ts';

const NUMBER_FIRST_COUNTRIES = ['AU', 'CA', 'FR', 'GB', 'IE', 'LU', 'NZ', 'US', 'ZA'];

/** Returns the searchable streets, addresses and named places of a region. */
export function collectPlaces(
  extract: OsmExtract,
  { bbox, countryCode }: Pick<RegionDto, 'bbox' | 'countryCode'>,
): PlaceCatalog {
  const findLocality = createLocalityFinder(extract);
  const records = [
    ...collectStreets(extract, findLocality),
    ...mergeDuplicates([...listNamedPlaces(extract, findLocality)], findLocality),
  ];
  return {
    records: records.filter((record) => containsPoint(bbox, record)),
    isNumberFirst: NUMBER_FIRST_COUNTRIES.includes(countryCode ?? ''),
  };
}

function* listNamedPlaces(
  extract: OsmExtract,
  findLocality: LocalityFinder,
): Generator<PlaceRecord> {
  for (const { tags, value: name, lat, lng } of listElementCenters(extract, 'name')) {
    const classification = classifyPlace(tags);
    if (!classification) continue;
    const { district, city } = findLocality({ lat, lng });
    const street = classification.kind === 'venue' ? tags['addr:street'] : undefined;
    const isCity = classification.kind === 'district' && name === city;
    const area = isCity ? undefined : [district, city].find((each) => each && each !== name);
    yield {
      ...classification,
      name,
      lat,
      lng,
      context: compact([street, area]).join(', '),
      keywords: compact([street, district, city, ...(classification.keywords ?? [])]),
    };
  }
}
