import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WeatherSnapshot } from '../../api/weather/weather-query.ts';
import { useSettings } from '../../hooks/common/useSettings.ts';
import { spacing } from '../../theme/metrics.ts';
import { formatSpeed, KPH_PER_MPS } from '../../utils/format-distance.ts';
import { describeOutlook } from '../../utils/weather/describe-weather.ts';
import { formatTemperature } from '../../utils/weather/format-weather.ts';
import { AppText } from '../ui/AppText.tsx';
import { WeatherIcon } from './WeatherIcon.tsx';

interface Props {
  hours: WeatherSnapshot[];
}

export function CurrentConditions({ hours }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const [snapshot] = hours;
  const condition = t(`weather.codes.${snapshot.code}`);
  const outlook = describeOutlook(hours);
  const details = [
    outlook !== condition && outlook,
    snapshot.windKph !== null &&
      t('weather.wind', { speed: formatSpeed(snapshot.windKph / KPH_PER_MPS, units) }),
  ].filter(Boolean);

  return (
    <View accessible style={styles.row}>
      <WeatherIcon snapshot={snapshot} size={44} />
      <AppText variant="display">{formatTemperature(snapshot.tempC, units)}</AppText>
      <View style={styles.text}>
        <AppText variant="heading">{condition}</AppText>
        <AppText variant="detail" color="textSecondary">
          {details.join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
