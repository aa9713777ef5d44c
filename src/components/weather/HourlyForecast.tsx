import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
// React Native's own ScrollView loses its sideways gesture to the sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';

import type { WeatherSnapshot } from '../../api/weather/weather-query.ts';
import { useSettings } from '../../hooks/common/useSettings.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { radii, spacing } from '../../theme/metrics.ts';
import { useScheme } from '../../theme/usePalette.ts';
import { WEATHER_COLORS } from '../../theme/weather-colors.ts';
import { isWet } from '../../utils/weather/forecast.ts';
import {
  formatHour,
  formatPrecipitation,
  formatTemperature,
} from '../../utils/weather/format-weather.ts';
import { AppText } from '../ui/AppText.tsx';
import { WeatherIcon } from './WeatherIcon.tsx';

interface Props {
  /** Starts with the present hour. */
  hours: WeatherSnapshot[];
}

export function HourlyForecast({ hours }: Props): ReactElement {
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.list}
      contentContainerStyle={styles.content}
    >
      {hours.map((hour, index) => (
        <HourColumn key={hour.at} hour={hour} isCurrent={index === 0} />
      ))}
    </ScrollView>
  );
}

interface HourColumnProps {
  hour: WeatherSnapshot;
  isCurrent: boolean;
}

function HourColumn({ hour, isCurrent }: HourColumnProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { units } = useSettings();
  const { water } = WEATHER_COLORS[useScheme()];
  const time = isCurrent ? t('weather.now') : formatHour(hour.at);
  const temperature = formatTemperature(hour.tempC, units);
  const precipitation = isWet(hour) ? formatPrecipitation(hour.precipMm ?? 0, units) : undefined;
  const labelParts = [time, t(`weather.codes.${hour.code}`), temperature, precipitation];

  return (
    <View
      accessible
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={[styles.column, isCurrent && styles.currentColumn]}
    >
      <AppText variant="caption" weight="600" color={isCurrent ? 'primary' : 'textSecondary'}>
        {time}
      </AppText>
      <View style={styles.condition}>
        <WeatherIcon snapshot={hour} size={24} />
        {precipitation !== undefined && (
          <AppText variant="caption" style={{ color: water }}>
            {precipitation}
          </AppText>
        )}
      </View>
      <AppText weight="700">{temperature}</AppText>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  list: { marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.lg },
  column: {
    minWidth: 54,
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  currentColumn: { backgroundColor: palette.primaryTint },
  condition: { flexGrow: 1, minHeight: 48, alignItems: 'center', justifyContent: 'center' },
}));
