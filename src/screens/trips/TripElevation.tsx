import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../api/api-client.ts';
import { ElevationChart } from '../../components/route/ElevationChart.tsx';
import { TitledCard } from '../../components/ui/TitledCard.tsx';
import { useSettings } from '../../hooks/common/useSettings.ts';
import { formatElevation } from '../../utils/format-distance.ts';

interface Props {
  elevation: Schemas['TripElevationDto'];
  cursorM?: number;
}

export function TripElevation({ elevation, cursorM }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const summary = t('trips.elevation.summary', {
    climb: formatElevation(elevation.climbM, units),
    descent: formatElevation(elevation.descentM, units),
    gradient: elevation.maxGradientPct,
  });

  return (
    <TitledCard title={t('trips.elevation.title')} detail={summary}>
      <ElevationChart profile={elevation.elevationProfile} cursorM={cursorM} />
    </TitledCard>
  );
}
