/** Blank letters, zero-width spaces, direction overrides and halves of a surrogate pair. */
const REMOVED_CHARACTERS = /[\u115f\u1160\u200b\u202d\u202e\u2060\u2800\u3164\ufeff\uffa0\p{Cs}]/gu;

const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Mark}\p{Default_Ignorable_Code_Point}]/u;

/** Keeps the joiners that emoji and some scripts need. Text that shows nothing becomes empty. */
export function normalizeText(text: string): string {
  const normalizedText = text.replace(REMOVED_CHARACTERS, '').normalize().trim();
  return VISIBLE_CHARACTER.test(normalizedText) ? normalizedText : '';
}

/** Also replaces each run of white space, line breaks included, with one space. */
export function normalizeLine(text: string): string {
  return normalizeText(text).replace(/\s+/g, ' ');
}
