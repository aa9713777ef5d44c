import { uniqBy } from 'es-toolkit';

/** The tokens from `start` up to `end` begin with `prefix`. */
export interface TokenRange {
  prefix: string;
  start: number;
  end: number;
}

/** A shorter correction would match too many words. */
const MIN_CORRECTION_LENGTH = 4;

/** Returns the non-empty ranges of the sorted `tokens` that `term` is a prefix of. */
export function findTokenRanges(tokens: string[], term: string, allowsTypo: boolean): TokenRange[] {
  const allTokens = { prefix: '', start: 0, end: tokens.length };
  const corrections =
    allowsTypo && !/\d/.test(term) ? listCorrections(tokens, allTokens, term) : [];
  const ranges = [
    narrowRange(tokens, allTokens, term),
    ...corrections.filter(({ prefix }) => prefix.length >= MIN_CORRECTION_LENGTH),
  ];
  return uniqBy(
    ranges.filter(({ start, end }) => start < end),
    ({ prefix }) => prefix,
  );
}

/** Returns the ranges one edit from `term`: a missing, wrong, extra or swapped letter. */
function listCorrections(tokens: string[], allTokens: TokenRange, term: string): TokenRange[] {
  const corrections: TokenRange[] = [];
  let head = allTokens;
  for (let position = 0; position < term.length && head.start < head.end; position++) {
    const letter = term[position];
    const tail = term.slice(position + 1);
    const swappedRest = tail.slice(0, 1) + letter + tail.slice(1);
    corrections.push(narrowRange(tokens, head, tail), narrowRange(tokens, head, swappedRest));

    const rests = [letter + tail, tail];
    // Without its s, "rosen" is "roen", which `tokenizeText` shortens to "ron".
    if (/[aou]$/.test(head.prefix)) rests.push(`e${letter}${tail}`);
    for (const branch of listBranches(tokens, head)) {
      for (const rest of rests) corrections.push(narrowRange(tokens, branch, rest));
    }
    head = narrowRange(tokens, head, letter);
  }
  return corrections;
}

/** Splits `range` by the letter that follows its prefix, so no alphabet is assumed. */
function listBranches(tokens: string[], { prefix, start, end }: TokenRange): TokenRange[] {
  const branches: TokenRange[] = [];
  let branchStart = tokens[start] === prefix ? start + 1 : start;
  while (branchStart < end) {
    const letter = tokens[branchStart][prefix.length];
    const branch = narrowRange(tokens, { prefix, start: branchStart, end }, letter);
    branches.push(branch);
    branchStart = branch.end;
  }
  return branches;
}

/** Returns the part of `range` whose tokens continue with `letters`. */
function narrowRange(tokens: string[], range: TokenRange, letters: string): TokenRange {
  let { start, end } = range;
  for (let index = 0; index < letters.length && start < end; index++) {
    const position = range.prefix.length + index;
    const charCode = letters.charCodeAt(index);
    start = findLowerBound(tokens, start, end, position, charCode);
    end = findLowerBound(tokens, start, end, position, charCode + 1);
  }
  return { prefix: range.prefix + letters, start, end };
}

/** Returns the first index from `start` whose token has at least `charCode` at `position`. */
function findLowerBound(
  tokens: string[],
  start: number,
  end: number,
  position: number,
  charCode: number,
): number {
  let low = start;
  let high = end;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (tokens[middle].charCodeAt(position) >= charCode) high = middle;
    else low = middle + 1;
  }
  return low;
}
