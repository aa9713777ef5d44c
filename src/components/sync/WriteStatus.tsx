import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { QueuedWrite } from '../../api/write-queue/queued-write.ts';
import { useConfirmation } from '../../hooks/common/useConfirmation.ts';
import { useRuntime } from '../../hooks/common/useRuntime.ts';
import { spacing } from '../../theme/metrics.ts';
import { Notice } from '../feedback/Notice.tsx';
import { showErrorToast } from '../feedback/show-toast.ts';
import { Button } from '../ui/Button.tsx';
import { UnsentTag } from './UnsentTag.tsx';

interface Props {
  write: QueuedWrite;
}

/** Marks an unsent item. A refused one shows the reason, with a retry and a discard button. */
export function WriteStatus({ write }: Props): ReactElement {
  const { t } = useTranslation();
  const { writeQueue } = useRuntime();
  const requestConfirmation = useConfirmation();

  async function discardWrite(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discardTitle'),
      message: t('sync.discardMessage'),
      confirmLabel: t('actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await writeQueue.discard(write).catch(showErrorToast);
  }

  if (!write.refusal) return <UnsentTag write={write} />;
  return (
    <View style={styles.refusal}>
      <Notice icon="alert-circle" tone="danger" message={write.refusal} />
      <View style={styles.actions}>
        <Button
          label={t('actions.discard')}
          variant="neutral"
          size="compact"
          onPress={discardWrite}
          style={styles.action}
        />
        <Button
          label={t('actions.retry')}
          variant="secondary"
          size="compact"
          onPress={() => writeQueue.retry(write)}
          style={styles.action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  refusal: { gap: spacing.sm },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
