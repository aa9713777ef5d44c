import { FRACTION_SCALE, TOKEN_ROLES, type PlaceIndex } from './place-index.ts';
import type { TokenRange } from './token-ranges.ts';

/** By the values of `TOKEN_ROLES`. */
const ROLE_FACTORS = [0.55, 0.8, 0.85, 1];
const TYPO_FACTOR = 0.5;
const PREFIX_WEIGHT = 0.6;
const WHOLE_WORD_WEIGHT = 0.4;
const WHOLE_NAME_WEIGHT = 0.3;

/** Sums the best match of each term by place, and drops the places that lack a term. */
export class TextScores {
  /** The places that match every term so far. */
  placeIndexes: number[] = [];
  readonly totals: Float32Array;
  /** 1 for a place with a match in its name or an alias. */
  readonly nameMatchFlags: Uint8Array;

  private readonly index: PlaceIndex;
  private readonly termCount: number;
  private readonly matchedTermCounts: Uint8Array;
  private readonly termScores: Float32Array;
  private addedTermCount = 0;

  constructor(index: PlaceIndex, termCount: number) {
    const placeCount = index.placeKinds.length;
    this.index = index;
    this.termCount = termCount;
    this.totals = new Float32Array(placeCount);
    this.nameMatchFlags = new Uint8Array(placeCount);
    this.matchedTermCounts = new Uint8Array(placeCount);
    this.termScores = new Float32Array(placeCount);
  }

  addTerm(term: string, ranges: TokenRange[]): void {
    this.placeIndexes = [];
    for (const range of ranges) this.scoreRange(range, range.prefix === term ? 1 : TYPO_FACTOR);
    for (const place of this.placeIndexes) this.totals[place] += this.termScores[place];
    this.addedTermCount++;
  }

  private scoreRange({ prefix, start, end }: TokenRange, factor: number): void {
    const { tokens, tokenPostingStarts, postingPlaces, postingRoles, postingShares } = this.index;
    const { matchedTermCounts, addedTermCount, termScores } = this;

    for (let tokenIndex = start; tokenIndex < end; tokenIndex++) {
      const typedFraction = prefix.length / tokens[tokenIndex].length;
      const wordScore = (PREFIX_WEIGHT + WHOLE_WORD_WEIGHT * typedFraction) / this.termCount;
      const shareWeight = (WHOLE_NAME_WEIGHT * typedFraction) / FRACTION_SCALE;
      const postingEnd = tokenPostingStarts[tokenIndex + 1];

      for (let posting = tokenPostingStarts[tokenIndex]; posting < postingEnd; posting++) {
        const place = postingPlaces[posting];
        if (matchedTermCounts[place] < addedTermCount) continue;
        if (matchedTermCounts[place] === addedTermCount) {
          matchedTermCounts[place]++;
          termScores[place] = 0;
          this.placeIndexes.push(place);
        }
        const role = postingRoles[posting];
        const score =
          factor * ROLE_FACTORS[role] * (wordScore + shareWeight * postingShares[posting]);
        if (score > termScores[place]) termScores[place] = score;
        if (role !== TOKEN_ROLES.keyword) this.nameMatchFlags[place] = 1;
      }
    }
  }
}
