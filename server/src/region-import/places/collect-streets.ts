import { compact, groupBy, minBy, uniq } from 'es-toolkit';

import { computeBoundingBox, getCenter } from '../../../../core/geo/bounding-box.ts';
import { measureDistanceM } from '../../../../core/geo/distance.ts';
import { toLatLng } from '../../../../core/geo/lat-lng.ts';
import type { PlaceRecord, StreetAddress } from '../../../../core/search/place-record.ts';
import { getPoints, type OsmExtract } from '../osm/osm-extract.ts';
import { isOneOf } from '../osm/osm-tags.ts';
import { sampleLine } from '../spatial/line-samples.ts';
import { listAliases, STREET_IMPORTANCE } from './classify-place.ts';
import { clusterPoints } from './cluster-points.ts';
import { listElementCenters } from './element-centers.ts';
import type { LocalityFinder } from './locality-finder.ts';

interface StreetPoint extends StreetAddress {
  street: string;
  aliases?: string[];
}

const SAMPLE_SPACING_M = 40;
/** Stretches of one name that are further apart than this are different streets. */
const STREET_GAP_M = 400;
const IGNORED_HIGHWAYS = [
  'motorway',
  'motorway_link',
  'platform',
  'bus_stop',
  'corridor',
  'elevator',
  'proposed',
];

/** Returns one record for each street, with its addresses and points along its length. */
export function collectStreets(extract: OsmExtract, findLocality: LocalityFinder): PlaceRecord[] {
  const points = [...sampleStreets(extract), ...listAddresses(extract)];
  return Object.values(groupBy(points, ({ street }) => street))
    .flatMap((namesakes) => clusterPoints(namesakes, STREET_GAP_M))
    .map((cluster) => createStreetRecord(cluster, findLocality));
}

function* sampleStreets({ ways, coordinates }: OsmExtract): Generator<StreetPoint> {
  for (const { tags, nodeIndexes } of ways) {
    if (!tags.name || !tags.highway || isOneOf(tags.highway, IGNORED_HIGHWAYS)) continue;
    const aliases = listAliases(tags);
    for (const { point } of sampleLine(getPoints(coordinates, nodeIndexes), SAMPLE_SPACING_M)) {
      yield { street: tags.name, houseNumber: '', lat: point.lat, lng: point.lng, aliases };
    }
  }
}

function* listAddresses(extract: OsmExtract): Generator<StreetPoint> {
  for (const { tags, value, lat, lng } of listElementCenters(extract, 'addr:housenumber')) {
    const street = tags['addr:street'] ?? tags['addr:place'];
    if (!street) continue;
    for (const houseNumber of value.split(/[;,]/)) {
      yield { street, houseNumber: houseNumber.trim(), lat, lng };
    }
  }
}

function createStreetRecord(points: StreetPoint[], findLocality: LocalityFinder): PlaceRecord {
  const center = getCenter(computeBoundingBox(points));
  const roadPoints = points.filter(({ houseNumber }) => houseNumber === '');
  const midpoint = minBy(roadPoints, (point) => measureDistanceM(center, point)) ?? points[0];
  // Every shop in a house repeats its address. The building, which comes last, stands for them.
  const houses = new Map(points.map((point) => [point.houseNumber, point]));
  houses.delete('');
  const addresses = [...roadPoints, ...houses.values()].map(({ houseNumber, lat, lng }) => ({
    houseNumber,
    lat,
    lng,
    context: findLocality({ lat, lng }).district,
  }));
  const { district, city } = findLocality(midpoint);

  return {
    ...toLatLng(midpoint),
    name: midpoint.street,
    kind: 'street',
    context: district ?? city,
    importance: STREET_IMPORTANCE,
    aliases: uniq(roadPoints.flatMap(({ aliases = [] }) => aliases)),
    keywords: compact(uniq([city, ...addresses.map(({ context }) => context)])),
    addresses,
  };
}
