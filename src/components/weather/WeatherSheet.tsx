import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { WeatherState } from '../../api/weather/useWeather.ts';
import type { Weather } from '../../api/weather/weather-query.ts';
import { useCurrentTime } from '../../hooks/common/useCurrentTime.ts';
import { radii, sizes, spacing } from '../../theme/metrics.ts';
import { describeRidingRisk } from '../../utils/weather/describe-weather.ts';
import { listKnownHours } from '../../utils/weather/forecast.ts';
import { Notice } from '../feedback/Notice.tsx';
import { Skeleton, SkeletonBlock } from '../feedback/Skeleton.tsx';
import { StaleNotice } from '../feedback/StaleNotice.tsx';
import { StatusPanel } from '../feedback/StatusPanel.tsx';
import { openCreditLink } from '../settings/open-credit-link.ts';
import { AppText } from '../ui/AppText.tsx';
import { Sheet } from '../ui/Sheet.tsx';
import { Touchable } from '../ui/Touchable.tsx';
import { AirQualityCard } from './AirQualityCard.tsx';
import { CurrentConditions } from './CurrentConditions.tsx';
import { HourlyForecast } from './HourlyForecast.tsx';

const FORECAST_HOUR_COUNT = 24;

interface Props {
  state: WeatherState;
  onClose: () => void;
}

export function WeatherSheet({ state, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const { weather, isLoading, isStale, refresh } = state;

  return (
    <Sheet title={t('weather.title')} onClose={onClose}>
      {weather && isStale && (
        <StaleNotice updatedAt={Date.parse(weather.fetchedAt)} onRetry={refresh} />
      )}
      {weather && <Forecast weather={weather} />}
      {isLoading && (
        <Skeleton>
          <SkeletonBlock height={52} width="70%" />
          <SkeletonBlock height={104} borderRadius={radii.card} />
          <SkeletonBlock height={190} borderRadius={radii.card} />
        </Skeleton>
      )}
      {!weather && !isLoading && (
        <StatusPanel
          icon="cloud-offline-outline"
          tone="warning"
          title={t('weather.unavailable')}
          message={t('weather.unavailableMessage')}
          action={{ label: t('actions.retry'), onPress: refresh }}
        />
      )}
    </Sheet>
  );
}

function Forecast({ weather }: { weather: Weather }): ReactElement {
  const { t } = useTranslation();
  const hours = listKnownHours(weather, useCurrentTime(), FORECAST_HOUR_COUNT);
  const ridingRisk = describeRidingRisk(hours[0]);

  return (
    <>
      <CurrentConditions hours={hours} />
      {ridingRisk !== undefined && <Notice icon="warning" tone="warning" message={ridingRisk} />}
      {hours.length > 1 && <HourlyForecast hours={hours} />}
      <AirQualityCard snapshot={hours[0]} />
      <Touchable role="link" onPress={() => openCreditLink('weather')} style={styles.credit}>
        <AppText variant="caption" color="textSecondary" isCentered>
          {t('weather.credit')}
        </AppText>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  credit: {
    minHeight: sizes.touchTarget,
    alignSelf: 'center',
    justifyContent: 'center',
    marginVertical: -spacing.md,
  },
});
