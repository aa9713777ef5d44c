import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueuedWrite } from '../../api/write-queue/queued-write.ts';
import { useCurrentUser } from '../../hooks/account/useCurrentUser.ts';
import { Tag } from '../ui/Tag.tsx';

interface Props {
  write: QueuedWrite;
}

export function UnsentTag({ write }: Props): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();

  if (write.refusal) return <Tag icon="alert-circle" tone="danger" label={t('sync.refused')} />;
  return (
    <Tag
      icon="cloud-upload-outline"
      tone="warning"
      label={t(user ? 'sync.waiting' : 'sync.waitingForSignIn')}
    />
  );
}
