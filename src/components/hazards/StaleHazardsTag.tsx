import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../hooks/common/useCurrentTime.ts';
import { useAppSelector } from '../../store/hooks.ts';
import { formatAge } from '../../utils/format-time.ts';
import { Tag } from '../ui/Tag.tsx';

/** Shows the age of the hazards on the map while they cannot be updated. */
export function StaleHazardsTag(): ReactElement | null {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const isStale = useAppSelector((state) => state.hazards.isStale);
  const updatedAt = useAppSelector((state) => state.hazards.updatedAt);

  if (!isStale) return null;
  const label = updatedAt
    ? t('hazards.stale', { age: formatAge(updatedAt, currentTime) })
    : t('hazards.unavailable');
  return <Tag icon="cloud-offline-outline" tone="warning" label={label} />;
}
