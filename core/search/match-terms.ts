import FlatQueue from 'flatqueue';

import { getRuler } from '../geo/distance.ts';
import { toPosition, type LatLng } from '../geo/lat-lng.ts';
import { FRACTION_SCALE, getPlacePoint, TOKEN_ROLES, type PlaceIndex } from './place-index.ts';
import { PLACE_KINDS, type PlaceKind } from './place.ts';
import { findTokenRanges, type TokenRange } from './token-ranges.ts';

export interface MatchOptions {
  near?: LatLng;
  allowsTypo: boolean;
  kind?: PlaceKind;
}

export interface PlaceMatch {
  placeIndex: number;
  score: number;
}

const MAX_MATCH_COUNT = 20;

/** By the values of `TOKEN_ROLES`. */
const ROLE_FACTORS = [0.55, 0.8, 0.85, 1];
const TYPO_FACTOR = 0.7;
const PREFIX_WEIGHT = 0.6;
const WHOLE_WORD_WEIGHT = 0.4;
const WHOLE_NAME_WEIGHT = 0.3;
const IMPORTANCE_WEIGHT = 1;
/** The score lost each time the distance doubles, beyond about a kilometre. */
const DISTANCE_WEIGHT = 0.17;

/** Returns the best places that have a token starting with each of `terms`, in no order. */
export function matchTerms(
  index: PlaceIndex,
  terms: string[],
  options: MatchOptions,
): PlaceMatch[] {
  const { near, allowsTypo, kind } = options;
  const rangesByTerm = terms.map((term) => findTokenRanges(index.tokens, term, allowsTypo));
  if (rangesByTerm.some((ranges) => ranges.length === 0)) return [];

  const { placeIndexes, textScores } = scoreTexts(index, terms, rangesByTerm);
  const bestMatches = new FlatQueue<PlaceMatch>();
  let minScore = -Infinity;
  for (const placeIndex of placeIndexes) {
    if (kind && PLACE_KINDS[index.placeKinds[placeIndex]] !== kind) continue;
    const importance = index.placeImportances[placeIndex] / FRACTION_SCALE;
    let score = textScores[placeIndex] + IMPORTANCE_WEIGHT * importance;
    if (score < minScore) continue;

    if (near) score -= computeDistancePenalty(near, getPlacePoint(index, placeIndex));
    bestMatches.push({ placeIndex, score }, score);
    if (bestMatches.length > MAX_MATCH_COUNT) minScore = bestMatches.pop()?.score ?? minScore;
  }
  return bestMatches.ids.slice(0, bestMatches.length);
}

function computeDistancePenalty(near: LatLng, point: LatLng): number {
  const distanceM = getRuler(near.lat).distance(toPosition(near), toPosition(point));
  return DISTANCE_WEIGHT * Math.log2(1 + distanceM / 1000);
}

/** Sums each term's best token by place. A place needs every term, and one outside its keywords. */
function scoreTexts(
  index: PlaceIndex,
  terms: string[],
  rangesByTerm: TokenRange[][],
): { placeIndexes: number[]; textScores: Float32Array } {
  const textScores = new Float32Array(index.placeKinds.length);
  const nameMatchFlags = new Uint8Array(index.placeKinds.length);
  let placeIndexes: number[] = [];

  terms.forEach((term, termIndex) => {
    const match = scoreTerm(index, term, rangesByTerm[termIndex], terms.length, nameMatchFlags);
    placeIndexes =
      termIndex === 0 ? match.placeIndexes : placeIndexes.filter((each) => match.scores[each] > 0);
    for (const placeIndex of placeIndexes) textScores[placeIndex] += match.scores[placeIndex];
  });
  return { placeIndexes: placeIndexes.filter((each) => nameMatchFlags[each]), textScores };
}

/** Also sets the entry of `nameMatchFlags` for each place whose name or alias matches. */
function scoreTerm(
  index: PlaceIndex,
  term: string,
  ranges: TokenRange[],
  termCount: number,
  nameMatchFlags: Uint8Array,
): { placeIndexes: number[]; scores: Float32Array } {
  const { tokens, tokenPostingStarts, postingPlaces, postingRoles, postingShares } = index;
  const scores = new Float32Array(index.placeKinds.length);
  const placeIndexes: number[] = [];

  for (const { prefix, start, end } of ranges) {
    const typoFactor = prefix === term ? 1 : TYPO_FACTOR;
    for (let tokenIndex = start; tokenIndex < end; tokenIndex++) {
      const typedFraction = prefix.length / tokens[tokenIndex].length;
      const wordScore = (PREFIX_WEIGHT + WHOLE_WORD_WEIGHT * typedFraction) / termCount;
      const shareWeight = (WHOLE_NAME_WEIGHT * typedFraction) / FRACTION_SCALE;
      const postingEnd = tokenPostingStarts[tokenIndex + 1];

      for (let posting = tokenPostingStarts[tokenIndex]; posting < postingEnd; posting++) {
        const placeIndex = postingPlaces[posting];
        const role = postingRoles[posting];
        const score =
          typoFactor * ROLE_FACTORS[role] * (wordScore + shareWeight * postingShares[posting]);
        if (scores[placeIndex] === 0) placeIndexes.push(placeIndex);
        if (score > scores[placeIndex]) scores[placeIndex] = score;
        if (role !== TOKEN_ROLES.keyword) nameMatchFlags[placeIndex] = 1;
      }
    }
  }
  return { placeIndexes, scores };
}
