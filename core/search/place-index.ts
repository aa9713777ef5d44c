import type { LatLng } from '../geo/lat-lng.ts';
import { PLACE_KINDS, type Place } from './place.ts';

/** Coordinates are stored as integers in millionths of a degree. */
export const COORDINATE_SCALE = 1e6;
/** Fractions from 0 to 1 are stored as bytes. */
export const FRACTION_SCALE = 255;

/** Where a token occurs in a place's text. */
export const TOKEN_ROLES = { keyword: 0, alias: 1, nameWord: 2, nameStart: 3 } as const;

/**
 * An inverted index in flat arrays, usable as soon as it is read. An array named `…Starts` has one
 * entry more than its owners, and each pair of neighbouring entries is one owner's range.
 */
export interface PlaceIndex {
  isNumberFirst: boolean;
  /** Names, contexts and house numbers, which the `…Ids` arrays refer to. */
  texts: string[];

  placeNameIds: Uint32Array;
  placeContextIds: Uint32Array;
  placeKinds: Uint8Array;
  placeImportances: Uint8Array;
  placeLats: Int32Array;
  placeLngs: Int32Array;
  placeAddressStarts: Uint32Array;

  addressNumberIds: Uint32Array;
  addressContextIds: Uint32Array;
  addressLats: Int32Array;
  addressLngs: Int32Array;

  /** Sorted, so that the tokens with one prefix are adjacent. */
  tokens: string[];
  tokenPostingStarts: Uint32Array;

  /** A posting is one occurrence of a token in a place. */
  postingPlaces: Uint32Array;
  postingRoles: Uint8Array;
  /** The token's share of the letters of the name or alias that it occurs in. */
  postingShares: Uint8Array;
}

export function getPlacePoint(index: PlaceIndex, placeIndex: number): LatLng {
  return {
    lat: index.placeLats[placeIndex] / COORDINATE_SCALE,
    lng: index.placeLngs[placeIndex] / COORDINATE_SCALE,
  };
}

export function getPlace(index: PlaceIndex, placeIndex: number): Place {
  return {
    name: index.texts[index.placeNameIds[placeIndex]],
    kind: PLACE_KINDS[index.placeKinds[placeIndex]],
    context: index.texts[index.placeContextIds[placeIndex]] || undefined,
    ...getPlacePoint(index, placeIndex),
  };
}
