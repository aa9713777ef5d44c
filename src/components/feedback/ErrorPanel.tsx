import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '../../api/api-errors.ts';
import { describeError } from '../../api/describe-error.ts';
import { StatusPanel } from './StatusPanel.tsx';

interface Props {
  error: unknown;
  onRetry: () => void;
}

/** The state of content that failed to load and has no last known value. */
export function ErrorPanel({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const isOffline = error instanceof NetworkError;

  return (
    <StatusPanel
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      tone="warning"
      title={t(isOffline ? 'status.offlineTitle' : 'status.errorTitle')}
      message={describeError(error)}
      action={{ label: t('actions.retry'), onPress: onRetry }}
    />
  );
}
