import { useTranslation } from 'react-i18next';

import { useConfirmation } from '../common/useConfirmation.ts';
import { useRuntime } from '../common/useRuntime.ts';
import { useLocationPermission } from '../location/useLocationPermission.ts';

/** Returns a function that requests precise location, and explains a refusal to the rider. */
export function useRidePermission(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const permission = useLocationPermission();
  const requestConfirmation = useConfirmation();

  return async () => {
    const status = await permission.request();
    if (status === 'granted') return true;

    const reason = status === 'undetermined' ? 'denied' : status;
    const shouldOpenSettings = await requestConfirmation({
      title: t(`ride.permission.${reason}.title`),
      message: t(`ride.permission.${reason}.message`),
      confirmLabel: t('actions.openSettings'),
      cancelLabel: t('actions.notNow'),
    });
    if (shouldOpenSettings) await services.openSystemSettings();
    return false;
  };
}
