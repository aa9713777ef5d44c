import { i18n } from '../i18n/i18n.ts';
import { catalogue } from '../i18n/locales/en/index.ts';
import { ApiError, NetworkError } from './api-errors.ts';

/** Returns what went wrong in the rider's words. */
export function describeError(error: unknown): string {
  if (error instanceof NetworkError) return i18n.t('errors.NETWORK');
  if (error instanceof ApiError && isKnownCode(error.code)) return i18n.t(`errors.${error.code}`);
  return i18n.t('errors.UNKNOWN');
}

function isKnownCode(code: string): code is keyof typeof catalogue.errors {
  return code in catalogue.errors;
}
