export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export function normalizeEmail(text: string): string {
  return text.normalize('NFKC').trim().toLowerCase();
}

/** Keeps only the digits of a typed or pasted code, such as "123 456". */
export function normalizeSignInCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}
