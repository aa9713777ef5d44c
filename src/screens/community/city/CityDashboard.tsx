import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDashboard } from '../../../api/community/community-queries.ts';
import { CardSkeleton } from '../../../components/feedback/CardSkeleton.tsx';
import { QueryContent } from '../../../components/feedback/QueryContent.tsx';
import { WeekChart } from '../../../components/trips/WeekChart.tsx';
import { MetricTiles } from '../../../components/ui/MetricTiles.tsx';
import { TitledCard } from '../../../components/ui/TitledCard.tsx';
import { useSettings } from '../../../hooks/common/useSettings.ts';
import { formatDistance } from '../../../utils/format-distance.ts';
import { HeatmapCard } from './HeatmapCard.tsx';

interface Props {
  regionId: string;
}

export function CityDashboard({ regionId }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const query = useDashboard(regionId);
  const formatCount = (count: number): string => t('community.city.count', { count });

  return (
    <QueryContent query={query} skeleton={<DashboardSkeleton />}>
      {({ rideCountToday, distanceThisWeekM, activeHazardCount, heatmap, days, today }) => (
        <>
          <MetricTiles
            metrics={[
              { label: t('community.city.ridesToday'), value: formatCount(rideCountToday) },
              { label: t('trips.week.title'), value: formatDistance(distanceThisWeekM, units) },
              { label: t('community.city.activeHazards'), value: formatCount(activeHazardCount) },
            ]}
          />
          <HeatmapCard regionId={regionId} streets={heatmap} />
          <TitledCard title={t('community.city.weekTitle')}>
            <WeekChart days={days} today={today} />
          </TitledCard>
        </>
      )}
    </QueryContent>
  );
}

export function DashboardSkeleton(): ReactElement {
  return <CardSkeleton heights={[68, 320, 130]} />;
}
