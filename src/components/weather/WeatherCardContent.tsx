import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { WeatherSummary } from '../../hooks/weather/useWeatherSummary.ts';
import { radii, spacing } from '../../theme/metrics.ts';
import { AIR_COLORS } from '../../theme/weather-colors.ts';
import { AppText } from '../ui/AppText.tsx';
import { WeatherIcon } from './WeatherIcon.tsx';

/** The card shares its row with a button. Its sheet shows the same at any font size. */
const MAX_FONT_SCALE = 1.3;

interface Props extends WeatherSummary {
  isStale: boolean;
  isWide: boolean;
}

export function WeatherCardContent({
  snapshot,
  temperature,
  headline,
  air,
  isStale,
  isWide,
}: Props): ReactElement {
  return (
    <>
      <View style={isWide ? styles.wideRow : styles.stack}>
        <WeatherIcon snapshot={snapshot} size={isWide ? 26 : 20} />
        <AppText variant={isWide ? 'title' : 'heading'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {temperature}
        </AppText>
      </View>
      <View style={styles.text}>
        <AppText
          variant={isWide ? 'label' : 'caption'}
          weight="600"
          color={isStale ? 'warning' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {headline}
        </AppText>
        <View style={styles.row}>
          {snapshot.eaqi !== null && (
            <View style={[styles.dot, { backgroundColor: AIR_COLORS[snapshot.eaqi - 1] }]} />
          )}
          <AppText
            variant="caption"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.text}
          >
            {air}
          </AppText>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  wideRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stack: { alignItems: 'center' },
  text: { flex: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.full },
});
