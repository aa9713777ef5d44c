import { uniq } from 'es-toolkit';
import { notoGlyphFallback } from 'smp-noto-glyphs';

import { LABEL_FONT } from '../../../core/tiles/label-font.ts';

const RANGE_SIZE = 256;
const GLYPH_RANGES = Array.from(
  { length: 2 ** 16 / RANGE_SIZE },
  (_, index) => `${index * RANGE_SIZE}-${(index + 1) * RANGE_SIZE - 1}`,
);
/** A renderer replaces Arabic letters with joined forms from the ranges of these characters. */
const ARABIC_JOINED_FORMS = '\ufb50\ufc00\ufe70';

/** Returns the signed distance fields of a code point range, or no bytes if the font lacks it. */
export async function readGlyphRange(range: string): Promise<Buffer> {
  const response = notoGlyphFallback(LABEL_FONT, range);
  // The library compresses only its empty response.
  if (response.headers.has('Content-Encoding')) return Buffer.alloc(0);
  return Buffer.from(await response.arrayBuffer());
}

/** Returns the ranges, such as `0-255`, that a renderer requests to draw `text`. */
export function listGlyphRanges(text: string): string[] {
  const joinedForms = /\p{Script=Arabic}/u.test(text) ? ARABIC_JOINED_FORMS : '';
  const codeUnits = (text + text.toUpperCase() + joinedForms).split('');
  const rangeIndexes = uniq(codeUnits.map((unit) => Math.floor(unit.charCodeAt(0) / RANGE_SIZE)));
  return rangeIndexes.map((index) => GLYPH_RANGES[index]);
}

export function isGlyphRange(value: string): boolean {
  return GLYPH_RANGES.includes(value);
}
