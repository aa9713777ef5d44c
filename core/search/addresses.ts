import { COORDINATE_SCALE, getPlace, type PlaceIndex } from './place-index.ts';
import type { Place } from './place.ts';

/** The other side of a street may be numbered from its far end. */
const OTHER_SIDE_GAP = 6;
const OTHER_LETTER_GAP = 0.5;
const WITHIN_RANGE_GAP = 0.25;

/** Returns a point of the street `placeIndex`, as an address if it has a house number. */
export function getAddress(index: PlaceIndex, placeIndex: number, addressIndex: number): Place {
  const street = getPlace(index, placeIndex).name;
  const houseNumber = index.texts[index.addressNumberIds[addressIndex]];
  const nameParts = index.isNumberFirst ? [houseNumber, street] : [street, houseNumber];
  return {
    name: nameParts.join(' ').trim(),
    kind: houseNumber ? 'address' : 'street',
    context: index.texts[index.addressContextIds[addressIndex]] || undefined,
    lat: index.addressLats[addressIndex] / COORDINATE_SCALE,
    lng: index.addressLngs[addressIndex] / COORDINATE_SCALE,
  };
}

/**
 * Returns `houseNumber` on the street `placeIndex`. If it is not mapped, returns the street at its
 * closest mapped number, marked approximate.
 */
export function findAddress(index: PlaceIndex, placeIndex: number, houseNumber: string): Place {
  const { placeAddressStarts, addressNumberIds, texts } = index;
  const street = getPlace(index, placeIndex);
  let closest = street;
  let closestGap = Infinity;

  const end = placeAddressStarts[placeIndex + 1];
  for (let addressIndex = placeAddressStarts[placeIndex]; addressIndex < end; addressIndex++) {
    const mappedNumber = texts[addressNumberIds[addressIndex]];
    const gap = mappedNumber ? measureNumberGap(houseNumber, mappedNumber) : Infinity;
    if (gap < closestGap) {
      closest = getAddress(index, placeIndex, addressIndex);
      closestGap = gap;
    }
  }
  if (closestGap <= WITHIN_RANGE_GAP) return closest;
  return { ...closest, name: street.name, kind: 'street', isApproximate: true };
}

/** `mappedNumber` is written as in the map, such as "12", "12 A" or "12-14". */
function measureNumberGap(typedNumber: string, mappedNumber: string): number {
  if (mappedNumber.replace(' ', '').toLowerCase() === typedNumber) return 0;
  const typed = parseInt(typedNumber, 10);
  const [first, last] = mappedNumber.split('-').map((part) => parseInt(part, 10));
  if (first <= typed && typed <= last) return WITHIN_RANGE_GAP;
  const difference = Math.abs(typed - first);
  return difference + (difference % 2 === 0 ? OTHER_LETTER_GAP : OTHER_SIDE_GAP);
}
