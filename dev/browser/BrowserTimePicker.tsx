import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../src/components/ui/Button.tsx';
import { Sheet } from '../../src/components/ui/Sheet.tsx';
import type { TimePickerProps } from '../../src/services/time-picker/time-picker.ts';
import { radii, spacing } from '../../src/theme/metrics.ts';
import { usePalette, useScheme } from '../../src/theme/usePalette.ts';
import { getTimeOfDay, setTimeOfDay } from '../../src/utils/time-of-day.ts';

export function BrowserTimePicker({
  title,
  value,
  onConfirm,
  onClose,
}: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [timeOfDay, setInput] = useState(getTimeOfDay(value));
  const style = {
    padding: spacing.lg,
    border: 0,
    borderRadius: radii.control,
    background: palette.inset,
    color: palette.text,
    colorScheme: useScheme(),
    font: '700 30px system-ui, sans-serif',
  };

  return (
    <Sheet title={title} onClose={onClose}>
      <input
        type="time"
        aria-label="Time"
        defaultValue={timeOfDay}
        onChange={(event) => setInput(event.target.value)}
        style={style}
      />
      <Button
        label={t('actions.done')}
        isDisabled={timeOfDay === ''}
        onPress={() => onConfirm(setTimeOfDay(value, timeOfDay))}
      />
    </Sheet>
  );
}
