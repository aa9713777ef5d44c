import { useNavigation } from '@react-navigation/native';
import { range } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import { measureDistanceM } from '../../../core/geo/distance.ts';
import type { LatLng } from '../../../core/geo/lat-lng.ts';
import type { Place } from '../../../core/search/place.ts';
import { NetworkError } from '../../api/api-errors.ts';
import { usePlaceResults } from '../../api/places/usePlaceResults.ts';
import { useSettings } from '../../hooks/common/useSettings.ts';
import { radii, spacing } from '../../theme/metrics.ts';
import { formatDistance } from '../../utils/format-distance.ts';
import { ErrorPanel } from '../feedback/ErrorPanel.tsx';
import { Skeleton, SkeletonBlock } from '../feedback/Skeleton.tsx';
import { StatusPanel } from '../feedback/StatusPanel.tsx';
import { Button } from '../ui/Button.tsx';
import { ListRow } from '../ui/ListRow.tsx';
import { PLACE_ICONS } from './place-icons.ts';

const SKELETON_ROW_COUNT = 4;

interface Props {
  query: string;
  near?: LatLng;
  riderPosition?: LatLng;
  onSelect: (place: Place) => void;
}

export function PlaceResults({ query, near, riderPosition, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const navigation = useNavigation();
  const { data: places, error, isFetching, refetch } = usePlaceResults(query, near);

  function describePlace({ context, isApproximate }: Place): string | undefined {
    if (!isApproximate) return context;
    return context ? t('search.approximateIn', { area: context }) : t('search.approximate');
  }

  function renderEmptyState(): ReactElement {
    if (isFetching) return <ResultsSkeleton />;
    if (!error) {
      return (
        <StatusPanel
          icon="search"
          tone="neutral"
          title={t('search.noResultsTitle')}
          message={t('search.noResultsMessage')}
        />
      );
    }
    return (
      <View>
        <ErrorPanel error={error} onRetry={refetch} />
        {error instanceof NetworkError && (
          <Button
            variant="text"
            label={t('map.offlineMaps')}
            onPress={() => navigation.navigate('OfflineMaps')}
          />
        )}
      </View>
    );
  }

  return (
    <FlatList
      role={places?.length ? 'list' : undefined}
      aria-label={t('search.results')}
      data={places}
      keyboardShouldPersistTaps="handled"
      ListEmptyComponent={renderEmptyState()}
      renderItem={({ item: place }) => (
        <ListRow
          icon={PLACE_ICONS[place.kind]}
          title={place.name}
          subtitle={describePlace(place)}
          value={riderPosition && formatDistance(measureDistanceM(riderPosition, place), units)}
          accessory={null}
          onPress={() => onSelect(place)}
        />
      )}
    />
  );
}

function ResultsSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.skeleton}>
      {range(SKELETON_ROW_COUNT).map((index) => (
        <View key={index} style={styles.skeletonRow}>
          <SkeletonBlock width={34} height={34} borderRadius={radii.full} />
          <View style={styles.skeletonText}>
            <SkeletonBlock width="65%" height={14} />
            <SkeletonBlock width="40%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl, padding: spacing.lg },
  skeletonRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  skeletonText: { flex: 1, gap: spacing.sm },
});
