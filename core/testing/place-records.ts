import type { LatLng } from '../geo/lat-lng.ts';
import { buildPlaceIndex } from '../search/build-place-index.ts';
import type { PlaceIndex } from '../search/place-index.ts';
import type { PlaceRecord } from '../search/place-record.ts';
import { toGridPoint } from './street-networks.ts';

const HOUSE_SPACING_M = 200;

export function getPointEast(eastM: number): LatLng {
  return toGridPoint([eastM, 0]);
}

/** The street has one plain point at `eastM`, and its houses follow eastwards every 200 m. */
export function createStreet(name: string, eastM = 0, houseNumbers: string[] = []): PlaceRecord {
  const addresses = ['', ...houseNumbers].map((houseNumber, index) => ({
    houseNumber,
    ...getPointEast(eastM + index * HOUSE_SPACING_M),
  }));
  return { name, kind: 'street', importance: 0.55, addresses, ...getPointEast(eastM) };
}

export function createVenue(name: string, eastM = 0, fields?: Partial<PlaceRecord>): PlaceRecord {
  return { name, kind: 'venue', importance: 0.2, ...getPointEast(eastM), ...fields };
}

export function indexPlaces(...records: PlaceRecord[]): PlaceIndex {
  return buildPlaceIndex({ records, isNumberFirst: false });
}
