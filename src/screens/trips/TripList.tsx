import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryList } from '../../components/feedback/QueryList.tsx';
import { StatusPanel } from '../../components/feedback/StatusPanel.tsx';
import { useTripHistory } from '../../hooks/trips/useTripHistory.ts';
import { TripRow } from './TripRow.tsx';
import { WeekCard } from './WeekCard.tsx';

export function TripList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, trips, week, refresh } = useTripHistory();

  return (
    <QueryList
      query={query}
      items={trips}
      renderItem={(trip) => <TripRow trip={trip} />}
      itemHeight={94}
      onRefresh={refresh}
      header={week && trips.length > 0 && <WeekCard {...week} />}
      empty={
        <StatusPanel
          icon="bicycle-outline"
          title={t('trips.empty.title')}
          message={t('trips.empty.message')}
          action={{
            label: t('trips.empty.action'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Map' }),
          }}
        />
      }
    />
  );
}
