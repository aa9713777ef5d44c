import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '../../components/feedback/show-toast.ts';
import { getTimeOfDay, setTimeOfDay } from '../../utils/time-of-day.ts';
import { useCurrentTime } from '../common/useCurrentTime.ts';
import { useRuntime } from '../common/useRuntime.ts';
import { useSettings, useUpdateSettings } from '../common/useSettings.ts';
import { useSettingsPrompt } from '../common/useSettingsPrompt.ts';

const DEFAULT_TIME_OF_DAY = '07:30';

interface DailyWeatherSetting {
  /** The chosen time, on today's date. Undefined while the notification is off. */
  time?: Date;
  /** The notification is on, but the system's permission was withdrawn. */
  isBlocked: boolean;
  setEnabled: (isEnabled: boolean) => void;
  setTime: (time: Date) => void;
  openSystemSettings: () => void;
}

export function useDailyWeatherSetting(): DailyWeatherSetting {
  const { t } = useTranslation();
  const { services } = useRuntime();
  const { weatherNotifyTime } = useSettings();
  const updateSettings = useUpdateSettings();
  const showSettingsPrompt = useSettingsPrompt();
  const currentTime = useCurrentTime();

  const permission = useQuery({
    queryKey: ['notifications', 'permission'],
    queryFn: () => services.notifier.hasPermission(),
    // Reads it again whenever the rider returns from the system settings.
    staleTime: 0,
  });

  async function enableNotification(): Promise<void> {
    if (await services.notifier.registerDevice()) {
      await permission.refetch();
      return updateSettings({ weatherNotifyTime: DEFAULT_TIME_OF_DAY });
    }
    await showSettingsPrompt(
      t('settings.dailyWeather.deniedTitle'),
      t('settings.dailyWeather.deniedMessage'),
    );
  }

  const enabling = useMutation({ mutationFn: enableNotification, onError: showErrorToast });

  return {
    time: weatherNotifyTime === null ? undefined : setTimeOfDay(currentTime, weatherNotifyTime),
    isBlocked: weatherNotifyTime !== null && permission.data === false,
    setEnabled: (isEnabled) =>
      isEnabled ? enabling.mutate() : updateSettings({ weatherNotifyTime: null }),
    setTime: (time) => updateSettings({ weatherNotifyTime: getTimeOfDay(time) }),
    openSystemSettings: () => void services.openSystemSettings().catch(showErrorToast),
  };
}
