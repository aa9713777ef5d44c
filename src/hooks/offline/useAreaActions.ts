import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/feedback/show-toast.ts';
import type { OfflineArea } from '../../store/packs/offline-areas.ts';
import { formatFileSize } from '../../utils/format-file-size.ts';
import { useConfirmation } from '../common/useConfirmation.ts';
import { useRuntime } from '../common/useRuntime.ts';

interface AreaActions {
  startDownload: () => void;
  cancelDownload: () => void;
  deleteArea: () => void;
}

export function useAreaActions({ pack, readyPack = pack }: OfflineArea): AreaActions {
  const { t } = useTranslation();
  const { packs } = useRuntime();
  const requestConfirmation = useConfirmation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('offline.deletion.title', { name: pack.name }),
      message: t('offline.deletion.message', { size: formatFileSize(readyPack.sizeBytes) }),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await packs.deletePack(pack.id);
  }

  return {
    startDownload: () => void packs.queuePack(pack).catch(showErrorToast),
    cancelDownload: () => void packs.cancelDownload(pack.id).catch(showErrorToast),
    deleteArea: () => void confirmDeletion().catch(showErrorToast),
  };
}
