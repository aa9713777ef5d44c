import { useTranslation } from 'react-i18next';

import { useConfirmation } from './useConfirmation.ts';
import { useRuntime } from './useRuntime.ts';

/** Returns a function that explains a missing permission and offers the system settings. */
export function useSettingsPrompt(): (title: string, message: string) => Promise<void> {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const requestConfirmation = useConfirmation();

  return async (title, message) => {
    const shouldOpenSettings = await requestConfirmation({
      title,
      message,
      confirmLabel: t('actions.openSettings'),
      cancelLabel: t('actions.notNow'),
    });
    if (shouldOpenSettings) await services.openSystemSettings();
  };
}
