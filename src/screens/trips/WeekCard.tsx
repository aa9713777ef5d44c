import { sumBy } from 'es-toolkit';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { WeekChart } from '../../components/trips/WeekChart.tsx';
import { AppText } from '../../components/ui/AppText.tsx';
import { Card } from '../../components/ui/Card.tsx';
import { useSettings } from '../../hooks/common/useSettings.ts';
import { spacing } from '../../theme/metrics.ts';
import { formatDistance } from '../../utils/format-distance.ts';

export function WeekCard({ days, today }: ComponentProps<typeof WeekChart>): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const distanceM = sumBy(days, (day) => day.distanceM);

  return (
    <Card style={styles.card}>
      <View accessible style={styles.total}>
        <AppText variant="section" color="textSecondary">
          {t('trips.week.title')}
        </AppText>
        <AppText variant="title">{formatDistance(distanceM, units)}</AppText>
        <AppText variant="detail" color="textSecondary">
          {t('trips.week.rideCount', { count: sumBy(days, (day) => day.rideCount) })}
        </AppText>
      </View>
      <View style={styles.chart}>
        <WeekChart days={days} today={today} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  total: { flexGrow: 1, gap: spacing.xxs },
  chart: { flexGrow: 1, flexBasis: 150 },
});
