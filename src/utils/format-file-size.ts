import { round } from 'es-toolkit';

import { i18n } from '../i18n/i18n.ts';

/** "0.8 MB" or "24 MB". */
export function formatFileSize(sizeBytes: number): string {
  const megabytes = sizeBytes / 1_000_000;
  return i18n.t('offline.megabytes', { value: round(megabytes, megabytes < 10 ? 1 : 0) });
}
