import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../common/useConfirmation.ts';
import { useRuntime } from '../common/useRuntime.ts';
import { useLocationPermission } from './useLocationPermission.ts';

/**
 * Returns a function that requests location and resolves to whether a position is available.
 * After a refusal it offers the system settings.
 */
export function useEnableLocation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const { canLocate, request } = useLocationPermission();
  const requestConfirmation = useConfirmation();

  return async () => {
    if (canLocate) return true;
    const status = await request();
    if (status === 'granted' || status === 'approximate') return true;

    const shouldOpenSettings = await requestConfirmation({
      title: t('map.location.offTitle'),
      message: t('map.location.offMessage'),
      confirmLabel: t('actions.openSettings'),
      cancelLabel: t('actions.notNow'),
    });
    if (shouldOpenSettings) await services.openSystemSettings();
    return false;
  };
}
