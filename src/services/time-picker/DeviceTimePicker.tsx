import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars } from 'expo-localization';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button } from '../../components/ui/Button.tsx';
import { Sheet } from '../../components/ui/Sheet.tsx';
import { useScheme } from '../../theme/usePalette.ts';
import { logError } from '../../utils/log-error.ts';
import type { TimePicker, TimePickerProps } from './time-picker.ts';

/** Uses the imperative API, because the component resets the dialog when a callback changes. */
function AndroidTimePicker({ value, onConfirm, onClose }: TimePickerProps): null {
  const [initialValue] = useState(value);
  const handleConfirm = useEffectEvent(onConfirm);
  const handleClose = useEffectEvent(onClose);

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: initialValue,
      is24Hour: getCalendars()[0].uses24hourClock !== false,
      onValueChange: (_event, time) => handleConfirm(time),
      onDismiss: () => handleClose(),
    });
    return () => void DateTimePickerAndroid.dismiss('time').catch(logError);
  }, [initialValue]);

  return null;
}

function IosTimePicker({ title, value, onConfirm, onClose }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const scheme = useScheme();
  const [time, setTime] = useState(value);

  return (
    // `hasUnsavedInput` keeps a downward turn of the wheel from closing the sheet.
    <Sheet title={title} onClose={onClose} hasUnsavedInput>
      <DateTimePicker
        mode="time"
        display="spinner"
        themeVariant={scheme}
        value={time}
        onValueChange={(_event, selectedTime) => setTime(selectedTime)}
        style={styles.wheel}
      />
      <Button label={t('actions.done')} onPress={() => onConfirm(time)} />
    </Sheet>
  );
}

export const DeviceTimePicker: TimePicker =
  Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
