import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Notice } from '../../components/feedback/Notice.tsx';
import { AppText } from '../../components/ui/AppText.tsx';
import { ProgressBar } from '../../components/ui/ProgressBar.tsx';
import { Tag } from '../../components/ui/Tag.tsx';
import { useAreaActions } from '../../hooks/offline/useAreaActions.ts';
import type { OfflineArea } from '../../store/packs/offline-areas.ts';
import type { PackDownload } from '../../store/packs/pack.ts';
import { spacing } from '../../theme/metrics.ts';
import { formatFileSize } from '../../utils/format-file-size.ts';

export function AreaStatusLine({ area }: { area: OfflineArea }): ReactElement {
  const { t } = useTranslation();
  const { startDownload } = useAreaActions(area);
  const { pack, readyPack, download } = area;
  const isUpdatable = readyPack && !download && readyPack.md5 !== pack.md5;

  return (
    <>
      {readyPack && (
        <View style={styles.tag}>
          <Tag label={t('offline.status.ready')} icon="checkmark-circle" tone="primary" />
        </View>
      )}
      {isUpdatable && (
        <Notice
          icon="refresh"
          tone="neutral"
          message={t('offline.status.updatable')}
          action={{ label: t('offline.actions.update'), onPress: startDownload }}
        />
      )}
      {download && (!download.failure || download.receivedBytes > 0) && (
        <DownloadProgress download={download} />
      )}
      {download?.failure && (
        <Notice
          icon="alert-circle"
          tone="warning"
          message={t(`offline.failures.${download.failure}`)}
          action={{ label: t('actions.retry'), onPress: startDownload }}
        />
      )}
    </>
  );
}

function DownloadProgress({ download }: { download: PackDownload }): ReactElement {
  const { t } = useTranslation();
  const { pack, status, receivedBytes } = download;
  const amounts = { received: formatFileSize(receivedBytes), size: formatFileSize(pack.sizeBytes) };

  return (
    <View style={styles.progress}>
      <ProgressBar
        label={t('offline.status.progressLabel', { name: pack.name })}
        fraction={receivedBytes / pack.sizeBytes}
        height={6}
      />
      <AppText variant="caption" color="textSecondary">
        {status === 'queued' ? t('offline.status.queued') : t('offline.status.progress', amounts)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { alignItems: 'flex-start' },
  progress: { gap: spacing.xs },
});
