import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast, showToast } from '../../components/feedback/show-toast.ts';
import { useConfirmation } from '../common/useConfirmation.ts';
import { useRuntime } from '../common/useRuntime.ts';

/** Returns a function that deletes the trip after a confirmation, and then leaves its screen. */
export function useDeleteTrip(tripId: string): () => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { trips } = useRuntime();
  const requestConfirmation = useConfirmation();
  const { mutate } = useMutation({
    mutationFn: () => trips.deleteTrip(tripId),
    onSuccess: () => showToast(t('trips.delete.done')),
    onError: showErrorToast,
  });

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: t('trips.delete.title'),
      message: t('trips.delete.message'),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) mutate(undefined, { onSuccess: () => navigation.goBack() });
  };
}
