import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { measureDistanceM } from '../../../core/geo/distance.ts';
import type { Poi } from '../../api/pois/usePois.ts';
import { useCurrentTime } from '../../hooks/common/useCurrentTime.ts';
import { useSettings } from '../../hooks/common/useSettings.ts';
import { useCurrentPosition } from '../../hooks/location/useCurrentPosition.ts';
import { spacing } from '../../theme/metrics.ts';
import { formatDistance } from '../../utils/format-distance.ts';
import { formatAge } from '../../utils/format-time.ts';
import { Notice } from '../feedback/Notice.tsx';
import { ListRow } from '../ui/ListRow.tsx';
import { ListSection } from '../ui/ListSection.tsx';
import { Tag } from '../ui/Tag.tsx';
import { listPoiFacts } from './list-poi-facts.ts';
import { POI_ICONS } from './poi-icons.ts';

const MAX_LIVE_AGE_MS = 10 * millisecondsInMinute;

interface Props {
  poi: Poi;
}

export function PoiDetails({ poi }: Props): ReactElement {
  const { t } = useTranslation();
  const { freeBikes, freeBikesAt } = poi.extra;
  const facts = listPoiFacts(poi);

  return (
    <>
      <View style={styles.tags}>
        <Tag
          tone="primary"
          icon={POI_ICONS[poi.category]}
          label={t(`pois.chips.${poi.category}`)}
        />
        <DistanceTag poi={poi} />
      </View>
      {freeBikes !== undefined && freeBikesAt !== undefined && (
        <FreeBikesNotice count={freeBikes} countedAt={freeBikesAt} />
      )}
      {facts.length > 0 && (
        <ListSection>
          {facts.map((fact) => (
            <ListRow key={fact.title} {...fact} tone="neutral" />
          ))}
        </ListSection>
      )}
    </>
  );
}

function DistanceTag({ poi }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { units } = useSettings();
  const position = useCurrentPosition();
  if (!position) return null;

  const distance = formatDistance(measureDistanceM(position, poi), units);
  return <Tag icon="location" label={t('pois.distance', { distance })} />;
}

function FreeBikesNotice({ count, countedAt }: { count: number; countedAt: string }): ReactElement {
  const { t } = useTranslation();
  const currentTime = useCurrentTime();
  const isLive = currentTime - Date.parse(countedAt) <= MAX_LIVE_AGE_MS;
  const bikes = t('pois.freeBikes', { count });

  return (
    <Notice
      icon={isLive ? 'radio-outline' : 'cloud-offline-outline'}
      tone={isLive && count > 0 ? 'primary' : 'warning'}
      message={t('pois.freeBikesAge', { bikes, age: formatAge(countedAt, currentTime) })}
    />
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
