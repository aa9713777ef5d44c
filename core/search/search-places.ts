import { uniqWith } from 'es-toolkit';

import { measureDistanceM } from '../geo/distance.ts';
import type { LatLng } from '../geo/lat-lng.ts';
import { findAddress } from './addresses.ts';
import { matchTerms, type MatchOptions } from './match-terms.ts';
import { listInterpretations, listTermSets, type QueryInterpretation } from './parse-query.ts';
import { getPlace, type PlaceIndex } from './place-index.ts';
import type { Place } from './place.ts';
import { tokenizeText } from './tokenize-text.ts';

interface SearchResult {
  place: Place;
  score: number;
}

const MAX_RESULT_COUNT = 10;
/** With fewer results than this, the search also tries each term with one typo. */
const MIN_EXACT_RESULT_COUNT = 5;
const MAPPED_NUMBER_BONUS = 0.3;
const DUPLICATE_DISTANCE_M = 100;

/** Returns the places that match `query`, best first. Among equals, the nearest to `near` wins. */
export function searchPlaces(
  indexes: readonly PlaceIndex[],
  query: string,
  near?: LatLng,
): Place[] {
  for (const terms of listTermSets(query)) {
    const exactPlaces = searchTerms(indexes, terms, { near, allowsTypo: false });
    if (exactPlaces.length >= MIN_EXACT_RESULT_COUNT) return exactPlaces;
    const places = searchTerms(indexes, terms, { near, allowsTypo: true });
    if (places.length > 0) return places;
  }
  return [];
}

function searchTerms(
  indexes: readonly PlaceIndex[],
  terms: string[],
  options: MatchOptions,
): Place[] {
  const places = listInterpretations(terms)
    .flatMap((interpretation) =>
      indexes.flatMap((index) => searchIndex(index, interpretation, options)),
    )
    .sort((a, b) => b.score - a.score)
    .map(({ place }) => place);
  return uniqWith(places, isSamePlace).slice(0, MAX_RESULT_COUNT);
}

function searchIndex(
  index: PlaceIndex,
  { terms, houseNumber }: QueryInterpretation,
  options: MatchOptions,
): SearchResult[] {
  if (houseNumber === undefined) {
    return matchTerms(index, terms, options).map(({ placeIndex, score }) => ({
      place: getPlace(index, placeIndex),
      score,
    }));
  }
  return matchTerms(index, terms, { ...options, kind: 'street' })
    .filter(
      ({ placeIndex }) => !tokenizeText(getPlace(index, placeIndex).name).includes(houseNumber),
    )
    .map(({ placeIndex, score }) => {
      const place = findAddress(index, placeIndex, houseNumber);
      return { place, score: place.isApproximate ? score : score + MAPPED_NUMBER_BONUS };
    });
}

/** Only venues, such as the branches of a shop, share a name within one district. */
function isSamePlace(a: Place, b: Place): boolean {
  if (a.name !== b.name) return false;
  const hasSameDescription =
    a.kind === b.kind && a.context !== undefined && a.context === b.context;
  return (
    (hasSameDescription && a.kind !== 'venue') || measureDistanceM(a, b) < DUPLICATE_DISTANCE_M
  );
}
