import { useNavigation } from '@react-navigation/native';
import { uniqBy } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { HeatmapStreet } from '../../../api/community/community-queries.ts';
import { AppText } from '../../../components/ui/AppText.tsx';
import { Button } from '../../../components/ui/Button.tsx';
import { TitledCard } from '../../../components/ui/TitledCard.tsx';
import { spacing } from '../../../theme/metrics.ts';
import { Heatmap } from './Heatmap.tsx';

const LISTED_STREET_COUNT = 5;

interface Props {
  regionId: string;
  streets: readonly HeatmapStreet[];
}

export function HeatmapCard({ regionId, streets }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const namedStreets = uniqBy(streets, ({ name }) => name).filter(({ name }) => name);

  return (
    <TitledCard title={t('community.city.heatmapTitle')}>
      <Heatmap streets={streets} isInteractive={false} />
      {namedStreets.slice(0, LISTED_STREET_COUNT).map(({ name, rideCount }) => (
        <View key={name} accessible style={styles.street}>
          <AppText weight="500" style={styles.name}>
            {name}
          </AppText>
          <AppText variant="detail" color="textSecondary">
            {t('trips.week.rideCount', { count: rideCount })}
          </AppText>
        </View>
      ))}
      {streets.length > 0 && (
        <Button
          label={t('community.city.openHeatmap')}
          icon="expand-outline"
          variant="secondary"
          size="compact"
          onPress={() => navigation.navigate('Heatmap', { regionId })}
        />
      )}
    </TitledCard>
  );
}

const styles = StyleSheet.create({
  street: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
});
