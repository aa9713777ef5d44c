import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeleteAccount, useExportAccount } from '../../api/profile/profile-mutations.ts';
import { showErrorToast, showToast } from '../../components/feedback/show-toast.ts';
import { useConfirmation } from '../common/useConfirmation.ts';

interface AccountDeletion {
  isExporting: boolean;
  isDeleting: boolean;
  exportData: () => void;
  deleteAccount: () => void;
}

export function useAccountDeletion(): AccountDeletion {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const accountExport = useExportAccount();
  const deletion = useDeleteAccount();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('profile.deletion.confirmTitle'),
      message: t('profile.deletion.confirmMessage'),
      confirmLabel: t('profile.deletion.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    await deletion.mutateAsync();
    showToast(t('profile.deletion.done'));
    if (navigation.isFocused()) navigation.dispatch(StackActions.popToTop());
  }

  return {
    isExporting: accountExport.isPending,
    isDeleting: deletion.isPending,
    exportData: () => accountExport.mutate(undefined, { onError: showErrorToast }),
    deleteAccount: () => void confirmAndDelete().catch(showErrorToast),
  };
}
