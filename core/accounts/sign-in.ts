export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** Zero-width and direction marks, which an address copied from a contact or a page can carry. */
const INVISIBLE_MARKS = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069]/g;

export function normalizeEmail(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_MARKS, '').trim().toLowerCase();
}

/** Keeps only the digits of a typed or pasted code, such as "123 456". */
export function normalizeSignInCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}
