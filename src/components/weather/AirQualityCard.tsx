import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { WeatherSnapshot } from '../../api/weather/weather-query.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { radii, spacing } from '../../theme/metrics.ts';
import { AIR_COLORS } from '../../theme/weather-colors.ts';
import { AIR_LEVELS } from '../../utils/weather/describe-weather.ts';
import { Notice } from '../feedback/Notice.tsx';
import { AppText } from '../ui/AppText.tsx';
import { Card } from '../ui/Card.tsx';

const POLLUTANTS = ['pm25', 'pm10', 'no2', 'o3'] as const;
const MIN_POLLUTANT_WIDTH = 56;

interface Props {
  snapshot: WeatherSnapshot;
}

export function AirQualityCard({ snapshot }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const flexBasis = MIN_POLLUTANT_WIDTH * useWindowDimensions().fontScale;
  const { eaqi } = snapshot;

  if (eaqi === null) {
    return <Notice icon="leaf-outline" tone="neutral" message={t('weather.air.unavailable')} />;
  }

  const level = AIR_LEVELS[eaqi - 1];
  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          {t(`weather.air.levels.${level}.title`)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('weather.air.index', { eaqi })}
        </AppText>
      </View>
      <View aria-hidden style={styles.scale}>
        {AIR_COLORS.map((backgroundColor, index) => (
          <View
            key={backgroundColor}
            style={[styles.step, index === eaqi - 1 && styles.currentStep, { backgroundColor }]}
          />
        ))}
      </View>
      <AppText>{t(`weather.air.levels.${level}.advice`)}</AppText>
      <View style={styles.pollutants}>
        {POLLUTANTS.map((pollutant) => (
          <View key={pollutant} accessible style={[styles.pollutant, { flexBasis }]}>
            <AppText variant="caption" weight="600" color="textSecondary">
              {t(`weather.air.pollutants.${pollutant}`)}
            </AppText>
            <AppText variant="heading">{snapshot[pollutant]?.toFixed(0) ?? '–'}</AppText>
            <AppText variant="caption" color="textSecondary">
              {t(snapshot[pollutant] === null ? 'weather.air.noReading' : 'weather.air.unit')}
            </AppText>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = defineStyles((palette) => ({
  scale: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  step: { flex: 1, height: 6, borderRadius: radii.full, opacity: 0.45 },
  currentStep: { height: 12, opacity: 1 },
  pollutants: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  pollutant: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: palette.inset,
  },
}));
