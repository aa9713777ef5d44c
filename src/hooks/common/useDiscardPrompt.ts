import { useTranslation } from 'react-i18next';

import { useConfirmation } from './useConfirmation.ts';

/** Returns a function that runs `leave`, after asking if that would lose typed text. */
export function useDiscardPrompt(
  hasUnsavedInput: boolean,
  title: string,
): (leave: () => void) => Promise<void> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  return async (leave) => {
    if (!hasUnsavedInput) return leave();
    const labels = { confirmLabel: t('actions.discard'), cancelLabel: t('actions.keepEditing') };
    if (await requestConfirmation({ ...labels, title, isDestructive: true })) leave();
  };
}
