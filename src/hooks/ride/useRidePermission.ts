import { useTranslation } from 'react-i18next';

import { useSettingsPrompt } from '../common/useSettingsPrompt.ts';
import { useLocationPermission } from '../location/useLocationPermission.ts';

/** Returns a function that requests precise location, and explains a refusal to the rider. */
export function useRidePermission(): () => Promise<boolean> {
  const { t } = useTranslation();
  const permission = useLocationPermission();
  const showSettingsPrompt = useSettingsPrompt();

  return async () => {
    const status = await permission.request();
    if (status === 'granted') return true;

    const reason = status === 'undetermined' ? 'denied' : status;
    await showSettingsPrompt(
      t(`ride.permission.${reason}.title`),
      t(`ride.permission.${reason}.message`),
    );
    return false;
  };
}
