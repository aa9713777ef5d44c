import { describe, expect, it } from 'vitest';

import { normalizeText } from './normalize-text.ts';

describe('normalizeText', () => {
  it.each([
    ['an emoji sequence', '🚴\u200d♀\ufe0f'],
    ['a Persian non-joiner', 'می\u200cروم'],
    ['a line break', 'Glass\nby the kerb'],
  ])('keeps %s', (_, text) => {
    expect(normalizeText(text)).toBe(text);
  });

  it.each([
    ['composes a combining accent', 'Jose\u0301', 'José'],
    ['removes a direction override', 'Anna\u202e', 'Anna'],
    ['removes half of a truncated emoji', 'Anna \ud83d', 'Anna'],
    ['empties text of only joiners and marks', '\u200d \ufe0f\u0301', ''],
  ])('%s', (_, text, expected) => {
    expect(normalizeText(text)).toBe(expected);
  });
});
