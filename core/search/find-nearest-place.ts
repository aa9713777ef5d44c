import { minBy } from 'es-toolkit';

import { computeBoundingBox, expandBoundingBox } from '../geo/bounding-box.ts';
import { measureDistanceM } from '../geo/distance.ts';
import type { LatLng } from '../geo/lat-lng.ts';
import { findFloorIndex } from '../geo/polyline.ts';
import { getAddress } from './addresses.ts';
import { COORDINATE_SCALE, type PlaceIndex } from './place-index.ts';
import type { Place } from './place.ts';

const SEARCH_RADIUS_M = 250;
/** A house stands back from its street, so its address wins even if it is this much further. */
const ADDRESS_PREFERENCE_M = 15;

/** Returns the address or street nearest to `point`, if one is within about 250 m. */
export function findNearestPlace(indexes: readonly PlaceIndex[], point: LatLng): Place | undefined {
  return minBy(
    indexes.flatMap((index) => listNearbyAddresses(index, point)),
    (place) =>
      measureDistanceM(point, place) - (place.kind === 'address' ? ADDRESS_PREFERENCE_M : 0),
  );
}

/** A scan of one integer array is quick enough that a spatial index would only add size. */
function listNearbyAddresses(index: PlaceIndex, point: LatLng): Place[] {
  const { addressLats, addressLngs, placeAddressStarts } = index;
  const bbox = expandBoundingBox(computeBoundingBox([point]), SEARCH_RADIUS_M);
  const [west, south, east, north] = bbox.map((degrees) => Math.round(degrees * COORDINATE_SCALE));
  const addresses: Place[] = [];
  for (let addressIndex = 0; addressIndex < addressLats.length; addressIndex++) {
    if (addressLats[addressIndex] < south || addressLats[addressIndex] > north) continue;
    if (addressLngs[addressIndex] < west || addressLngs[addressIndex] > east) continue;
    addresses.push(
      getAddress(index, findFloorIndex(placeAddressStarts, addressIndex), addressIndex),
    );
  }
  return addresses;
}
