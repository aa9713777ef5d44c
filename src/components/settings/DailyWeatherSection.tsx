import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../hooks/common/useRuntime.ts';
import { useDailyWeatherSetting } from '../../hooks/settings/useDailyWeatherSetting.ts';
import { formatClockTime } from '../../utils/format-time.ts';
import { Notice } from '../feedback/Notice.tsx';
import { ListRow } from '../ui/ListRow.tsx';
import { ListSection } from '../ui/ListSection.tsx';
import { SwitchRow } from '../ui/SwitchRow.tsx';

export function DailyWeatherSection(): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useRuntime().services;
  const { time, isBlocked, setEnabled, setTime, openSystemSettings } = useDailyWeatherSetting();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(selectedTime: Date): void {
    setIsPickerOpen(false);
    setTime(selectedTime);
  }

  return (
    <>
      <ListSection title={t('settings.sections.notifications')}>
        <SwitchRow
          icon="partly-sunny-outline"
          title={t('settings.dailyWeather.title')}
          subtitle={t('settings.dailyWeather.detail')}
          value={time !== undefined}
          onChange={setEnabled}
        />
        {time && (
          <ListRow
            icon="alarm-outline"
            title={t('settings.dailyWeather.time')}
            value={formatClockTime(time)}
            onPress={() => setIsPickerOpen(true)}
          />
        )}
      </ListSection>
      {isBlocked && (
        <Notice
          icon="notifications-off-outline"
          tone="warning"
          message={t('settings.dailyWeather.blocked')}
          action={{ label: t('actions.openSettings'), onPress: openSystemSettings }}
        />
      )}
      {time && isPickerOpen && (
        <TimePicker
          title={t('settings.dailyWeather.time')}
          value={time}
          onConfirm={handleConfirm}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
