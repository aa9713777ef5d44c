import { containsPoint, type BoundingBox } from '../../../core/geo/bounding-box.ts';
import type { Poi, PoiCategory, PoiExtra } from '../../../core/poi/poi.ts';
import type { OsmExtract } from './osm/osm-extract.ts';
import { listPointFeatures } from './osm/osm-features.ts';
import { isOneOf, type OsmTags } from './osm/osm-tags.ts';
import { indexPoints } from './spatial/point-index.ts';

/** The platforms of one stop are separate elements with one name, within this distance. */
const TRANSIT_STOP_RADIUS_M = 150;

const AMENITY_CATEGORIES = new Map<string | undefined, PoiCategory>([
  ['bicycle_parking', 'parking'],
  ['bicycle_rental', 'rental'],
  ['bicycle_repair_station', 'repair'],
  ['drinking_water', 'water'],
  ['toilets', 'toilet'],
  ['bus_station', 'transit'],
  ['ferry_terminal', 'transit'],
]);

export function extractPois(extract: OsmExtract, bbox: BoundingBox): Poi[] {
  const pois = listPointFeatures(extract, (tags) => getCategory(tags) !== undefined)
    .filter((feature) => containsPoint(bbox, feature))
    .flatMap(({ id, lat, lng, tags }) => {
      const category = getCategory(tags);
      return category
        ? { id, category, lat, lng, name: tags.name ?? '', extra: getExtra(tags) }
        : [];
    });

  const findStops = indexPoints(pois.filter(({ category }) => category === 'transit'));
  const isRepeatedStop = (poi: Poi): boolean =>
    poi.category === 'transit' &&
    findStops(poi, TRANSIT_STOP_RADIUS_M).some(({ id, name }) => name === poi.name && id < poi.id);
  return pois.filter((poi) => !isRepeatedStop(poi));
}

function getCategory(tags: OsmTags): PoiCategory | undefined {
  if (isOneOf(tags.access, ['private', 'no'])) return undefined;
  if (tags.shop === 'bicycle')
    return tags['service:bicycle:repair'] === 'no' ? undefined : 'repair';
  if (isOneOf(tags.railway, ['station', 'halt', 'tram_stop'])) return 'transit';
  if (isOneOf(tags.amenity, ['fountain', 'water_point']) && tags.drinking_water === 'yes') {
    return 'water';
  }
  return AMENITY_CATEGORIES.get(tags.amenity);
}

function getExtra({ capacity, covered, fee, opening_hours: openingHours }: OsmTags): PoiExtra {
  return {
    capacity: capacity && /^\d+$/.test(capacity) ? Number(capacity) : undefined,
    isCovered: parseFlag(covered),
    hasFee: parseFlag(fee),
    openingHours,
  };
}

/** Any other value, such as `partial` or an amount, is a kind of yes. */
function parseFlag(value: string | undefined): boolean | undefined {
  if (value === undefined || value === 'unknown') return undefined;
  return !isOneOf(value, ['no', 'donation']);
}
