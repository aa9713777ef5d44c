import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../../hooks/common/useRuntime.ts';
import { resolveDeparture } from '../../../hooks/planner/resolve-departure.ts';

interface Props {
  departAt?: number;
  /** Receives undefined if the rider picks the current time. */
  onSelect: (departAt: number | undefined) => void;
  onClose: () => void;
}

export function DeparturePicker({ departAt, onSelect, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useRuntime().services;
  const [initialTime] = useState(() => new Date(departAt ?? Date.now()));

  return (
    <TimePicker
      title={t('planner.options.departure')}
      value={initialTime}
      onConfirm={(time) => onSelect(resolveDeparture(time, Date.now()))}
      onClose={onClose}
    />
  );
}
