/** The tokens from `start` up to `end` begin with `prefix`. */
export interface TokenRange {
  prefix: string;
  start: number;
  end: number;
}

const LAST_CHARACTER = '\uffff';
const MIN_TYPO_TERM_LENGTH = 4;

/** Returns the non-empty ranges of the sorted `tokens` that `term` is a prefix of. */
export function findTokenRanges(tokens: string[], term: string, allowsTypo: boolean): TokenRange[] {
  const canHaveTypo = allowsTypo && term.length >= MIN_TYPO_TERM_LENGTH && !/\d/.test(term);
  const prefixes = new Set(canHaveTypo ? [term, ...listCorrections(tokens, term)] : [term]);
  return [...prefixes]
    .map((prefix) => findPrefixRange(tokens, prefix))
    .filter(({ start, end }) => start < end);
}

/** Returns the texts one edit from `term`: a missing, wrong, extra or swapped letter. */
function listCorrections(tokens: string[], term: string): string[] {
  const corrections: string[] = [];
  for (let position = 0; position < term.length; position++) {
    const head = term.slice(0, position);
    const tail = term.slice(position + 1);
    const letters = listNextLetters(tokens, head);
    corrections.push(head + tail, head + tail.slice(0, 1) + term[position] + tail.slice(1));
    for (const letter of letters) {
      corrections.push(head + letter + term[position] + tail, head + letter + tail);
    }
    if (letters.length === 0) break;
  }
  return corrections;
}

/** Returns the distinct letters that follow `prefix` in `tokens`, so no alphabet is assumed. */
function listNextLetters(tokens: string[], prefix: string): string[] {
  const { start, end } = findPrefixRange(tokens, prefix);
  const letters: string[] = [];
  let tokenIndex = tokens[start] === prefix ? start + 1 : start;
  while (tokenIndex < end) {
    const letter = tokens[tokenIndex][prefix.length];
    letters.push(letter);
    tokenIndex = findLowerBound(tokens, prefix + letter + LAST_CHARACTER, tokenIndex + 1);
  }
  return letters;
}

function findPrefixRange(tokens: string[], prefix: string): TokenRange {
  const start = findLowerBound(tokens, prefix, 0);
  return { prefix, start, end: findLowerBound(tokens, prefix + LAST_CHARACTER, start) };
}

/** Returns the first index from `start` whose token is not less than `target`. */
function findLowerBound(tokens: string[], target: string, start: number): number {
  let low = start;
  let high = tokens.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (tokens[middle] < target) low = middle + 1;
    else high = middle;
  }
  return low;
}
