import { sortBy, sumBy } from 'es-toolkit';
import FlatQueue from 'flatqueue';

import { getRuler } from '../geo/distance.ts';
import { toPosition, type LatLng } from '../geo/lat-lng.ts';
import { FRACTION_SCALE, getPlacePoint, type PlaceIndex } from './place-index.ts';
import { PLACE_KINDS, type PlaceKind } from './place.ts';
import { TextScores } from './text-scores.ts';
import { findTokenRanges } from './token-ranges.ts';

export interface MatchOptions {
  near?: LatLng;
  allowsTypo: boolean;
  kind?: PlaceKind;
}

interface PlaceMatch {
  placeIndex: number;
  score: number;
}

const MAX_MATCH_COUNT = 20;

/** The score lost each time the distance doubles, beyond about a kilometre. */
const DISTANCE_WEIGHT = 0.17;

/** Returns the best places that have a token starting with each of `terms`, in no order. */
export function matchTerms(
  index: PlaceIndex,
  terms: string[],
  options: MatchOptions,
): PlaceMatch[] {
  const { near, allowsTypo, kind } = options;
  const textScores = scoreTexts(index, terms, allowsTypo);
  if (!textScores) return [];

  const bestMatches = new FlatQueue<PlaceMatch>();
  let minScore = -Infinity;
  for (const placeIndex of textScores.placeIndexes) {
    if (!textScores.nameMatchFlags[placeIndex]) continue;
    if (kind && PLACE_KINDS[index.placeKinds[placeIndex]] !== kind) continue;
    const importance = index.placeImportances[placeIndex] / FRACTION_SCALE;
    let score = textScores.totals[placeIndex] + importance;
    if (near && score >= minScore)
      score -= computeDistancePenalty(near, getPlacePoint(index, placeIndex));
    if (score < minScore) continue;
    bestMatches.push({ placeIndex, score }, score);
    if (bestMatches.length > MAX_MATCH_COUNT) minScore = bestMatches.pop()?.score ?? minScore;
  }
  return bestMatches.ids.slice(0, bestMatches.length);
}

function computeDistancePenalty(near: LatLng, point: LatLng): number {
  const distanceM = getRuler(near.lat).distance(toPosition(near), toPosition(point));
  return DISTANCE_WEIGHT * Math.log2(1 + distanceM / 1000);
}

/** Returns undefined as soon as no place can match every term. */
function scoreTexts(
  index: PlaceIndex,
  terms: string[],
  allowsTypo: boolean,
): TextScores | undefined {
  const { tokens, tokenPostingStarts } = index;
  const lookups = terms.map((term) => {
    const ranges = findTokenRanges(tokens, term, allowsTypo);
    const postingCount = sumBy(
      ranges,
      ({ start, end }) => tokenPostingStarts[end] - tokenPostingStarts[start],
    );
    return { term, ranges, postingCount };
  });
  if (lookups.some(({ postingCount }) => postingCount === 0)) return undefined;

  // The rarest term comes first, which leaves few places to score for the common ones.
  const scores = new TextScores(index, terms.length);
  for (const { term, ranges } of sortBy(lookups, ['postingCount'])) {
    scores.addTerm(term, ranges);
    if (scores.placeIndexes.length === 0) return undefined;
  }
  return scores;
}
