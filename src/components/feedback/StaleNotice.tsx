import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../hooks/common/useCurrentTime.ts';
import { formatAge } from '../../utils/format-time.ts';
import { Notice } from './Notice.tsx';

interface Props {
  /** Epoch milliseconds of the value on screen. */
  updatedAt: number;
  onRetry?: () => void;
}

/** Marks a last known value that could not be refreshed. */
export function StaleNotice({ updatedAt, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const age = formatAge(updatedAt, useCurrentTime());

  return (
    <Notice
      icon="cloud-offline-outline"
      tone="warning"
      message={t('status.stale', { age })}
      // The age changes every minute.
      isAnnounced={false}
      action={onRetry && { label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
