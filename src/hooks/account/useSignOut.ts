import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/feedback/show-toast.ts';
import { useAppSelector } from '../../store/hooks.ts';
import { selectOwnWrites } from '../../store/write-queue/write-queue-slice.ts';
import { useConfirmation } from '../common/useConfirmation.ts';
import { useRuntime } from '../common/useRuntime.ts';

/** Returns a function that signs out after the rider's confirmation. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const requestConfirmation = useConfirmation();
  const count = useAppSelector(selectOwnWrites).length;

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('account.signOut.title'),
      message:
        count > 0 ? t('account.signOut.unsentMessage', { count }) : t('account.signOut.message'),
      confirmLabel: t('account.signOut.confirm'),
    });
    if (isConfirmed) await session.signOut().catch(showErrorToast);
  };
}
