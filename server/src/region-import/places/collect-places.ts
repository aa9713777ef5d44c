import { compact, groupBy, maxBy } from 'es-toolkit';

import { containsPoint } from '../../../../core/geo/bounding-box.ts';
import type { PlaceCatalog, PlaceRecord } from '../../../../core/search/place-record.ts';
import type { RegionDto } from '../../regions/dto/region.dto.ts';
import type { OsmExtract } from '../osm/osm-extract.ts';
import { classifyPlace } from './classify-place.ts';
import { clusterPoints } from './cluster-points.ts';
import { collectStreets } from './collect-streets.ts';
import { listElementCenters } from './element-centers.ts';
import { createLocalityFinder, type LocalityFinder } from './locality-finder.ts';

const NUMBER_FIRST_COUNTRIES = ['AU', 'CA', 'FR', 'GB', 'IE', 'LU', 'NZ', 'US', 'ZA'];
/** One place is often mapped several times: a node and a building, or a node for each line. */
const DUPLICATE_CELL_SIZE_M = 120;

/** Returns the searchable streets, addresses and named places of a region. */
export function collectPlaces(
  extract: OsmExtract,
  { bbox, countryCode }: Pick<RegionDto, 'bbox' | 'countryCode'>,
): PlaceCatalog {
  const findLocality = createLocalityFinder(extract);
  const records = [
    ...collectStreets(extract, findLocality),
    ...removeDuplicates([...listNamedPlaces(extract, findLocality)]),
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
    const area = name === city ? undefined : [district, city].find((each) => each && each !== name);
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

function removeDuplicates(records: PlaceRecord[]): PlaceRecord[] {
  return Object.values(groupBy(records, ({ name }) => name))
    .flatMap((namesakes) => clusterPoints(namesakes, DUPLICATE_CELL_SIZE_M))
    .flatMap((duplicates) => maxBy(duplicates, ({ importance }) => importance) ?? []);
}
