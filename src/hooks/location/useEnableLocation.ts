import { useTranslation } from 'react-i18next';

import { useSettingsPrompt } from '../common/useSettingsPrompt.ts';
import { useLocationPermission } from './useLocationPermission.ts';

/**
 * Returns a function that requests location and resolves to whether a position is available.
 * After a refusal it offers the system settings.
 */
export function useEnableLocation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { canLocate, request } = useLocationPermission();
  const showSettingsPrompt = useSettingsPrompt();

  return async () => {
    if (canLocate) return true;
    const status = await request();
    if (status === 'granted' || status === 'approximate') return true;

    await showSettingsPrompt(t('map.location.offTitle'), t('map.location.offMessage'));
    return false;
  };
}
