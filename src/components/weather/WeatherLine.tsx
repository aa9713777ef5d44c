import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { useWeather } from '../../api/weather/useWeather.ts';
import { useCurrentTime } from '../../hooks/common/useCurrentTime.ts';
import { useSettings } from '../../hooks/common/useSettings.ts';
import { spacing } from '../../theme/metrics.ts';
import { describeAir } from '../../utils/weather/describe-weather.ts';
import { isWet, listHours } from '../../utils/weather/forecast.ts';
import {
  formatPrecipitation,
  formatReadingTime,
  formatTemperature,
} from '../../utils/weather/format-weather.ts';
import { SkeletonBlock } from '../feedback/Skeleton.tsx';
import { AppText } from '../ui/AppText.tsx';
import { WeatherIcon } from './WeatherIcon.tsx';

interface Props {
  position: LatLng | undefined;
  /** Epoch milliseconds. Defaults to now. */
  time?: number;
  maxFontSizeMultiplier?: number;
}

/** The weather and air of one hour, in one line. */
export function WeatherLine({ position, time, ...textProps }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const currentTime = useCurrentTime();
  const { weather, isLoading, isStale } = useWeather(position);
  const snapshot = weather && listHours(weather, time ?? currentTime, 1).at(0);

  if (isLoading) return <SkeletonBlock width={96} height={12} />;
  if (!snapshot) {
    return (
      <AppText variant="detail" color="textSecondary" {...textProps}>
        {t('weather.unavailable')}
      </AppText>
    );
  }

  const parts = [
    formatTemperature(snapshot.tempC, units),
    isWet(snapshot) && formatPrecipitation(snapshot.precipMm ?? 0, units),
    describeAir(snapshot.eaqi),
    isStale && formatReadingTime(weather.fetchedAt, currentTime),
  ].filter(Boolean);

  return (
    <View
      accessible
      aria-label={[t(`weather.codes.${snapshot.code}`), ...parts].join(', ')}
      style={styles.line}
    >
      <WeatherIcon snapshot={snapshot} size={16} />
      <AppText variant="detail" color="textSecondary" {...textProps} style={styles.text}>
        {parts.join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
