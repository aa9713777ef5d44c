import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';

import { invalidateActivity } from '../../../api/activity-keys.ts';
import { findRegionAt, type Region } from '../../../api/regions/region.ts';
import { useRegions } from '../../../api/regions/useRegions.ts';
import { QueryContent } from '../../../components/feedback/QueryContent.tsx';
import { StatusPanel } from '../../../components/feedback/StatusPanel.tsx';
import { AppText } from '../../../components/ui/AppText.tsx';
import { Chip } from '../../../components/ui/Chip.tsx';
import { usePullToRefresh } from '../../../hooks/common/usePullToRefresh.ts';
import { usePositionSnapshot } from '../../../hooks/location/usePositionSnapshot.ts';
import { spacing } from '../../../theme/metrics.ts';
import { CityDashboard, DashboardSkeleton } from './CityDashboard.tsx';

export function CitySection(): ReactElement {
  const queryClient = useQueryClient();
  const query = useRegions();
  const refreshProps = usePullToRefresh(() => invalidateActivity(queryClient));

  return (
    <ScrollView
      refreshControl={<RefreshControl {...refreshProps} />}
      contentContainerStyle={styles.content}
    >
      {/* A stale list of regions needs no notice beside the dashboard's own. */}
      {query.data ? (
        <RegionChoice regions={query.data} />
      ) : (
        <QueryContent query={query} skeleton={<DashboardSkeleton />} />
      )}
    </ScrollView>
  );
}

/** Starts on the city that the rider is in. */
function RegionChoice({ regions }: { regions: Region[] }): ReactElement {
  const { t } = useTranslation();
  const { position } = usePositionSnapshot();
  const [chosenRegion, setChosenRegion] = useState<Region>();
  const region = chosenRegion ?? (position && findRegionAt(regions, position)) ?? regions.at(0);

  if (!region) {
    return (
      <StatusPanel
        icon="business-outline"
        title={t('community.city.noRegionTitle')}
        message={t('community.city.noRegionMessage')}
      />
    );
  }

  return (
    <>
      {regions.length > 1 ? (
        <View style={styles.regions}>
          {regions.map((each) => (
            <Chip
              key={each.id}
              label={each.name}
              isSelected={each.id === region.id}
              onPress={() => setChosenRegion(each)}
            />
          ))}
        </View>
      ) : (
        <AppText role="heading" variant="metric">
          {region.name}
        </AppText>
      )}
      <CityDashboard regionId={region.id} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.sm },
  regions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
