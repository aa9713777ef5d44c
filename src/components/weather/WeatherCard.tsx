import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { useWeather } from '../../api/weather/useWeather.ts';
import { useWeatherSummary } from '../../hooks/weather/useWeatherSummary.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { radii, shadows, sizes, spacing } from '../../theme/metrics.ts';
import { usePalette } from '../../theme/usePalette.ts';
import { SkeletonBlock } from '../feedback/Skeleton.tsx';
import { AppText } from '../ui/AppText.tsx';
import { Icon } from '../ui/Icon.tsx';
import { Touchable } from '../ui/Touchable.tsx';
import { ReminderPositionTracker } from './ReminderPositionTracker.tsx';
import { WeatherCardContent } from './WeatherCardContent.tsx';
import { WeatherSheet } from './WeatherSheet.tsx';

/** Below this width, the icon sits above the temperature. */
const MIN_WIDE_LAYOUT_WIDTH = 205;

interface Props {
  position: LatLng | undefined;
}

/** The Map's weather and air at a glance. A press opens the forecast. */
export function WeatherCard({ position }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const styles = useStyles();
  const state = useWeather(position);
  const summary = useWeatherSummary(state);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isWide, setIsWide] = useState(false);
  const emptyLabel = t(state.isLoading ? 'weather.loading' : 'weather.unavailable');

  return (
    <>
      <Touchable
        aria-label={summary ? t('weather.cardLabel', { ...summary }) : emptyLabel}
        onPress={() => setIsSheetOpen(true)}
        onLayout={(event) => setIsWide(event.nativeEvent.layout.width >= MIN_WIDE_LAYOUT_WIDTH)}
        style={styles.card}
      >
        {summary && <WeatherCardContent {...summary} isStale={state.isStale} isWide={isWide} />}
        {state.isLoading && (
          <>
            <SkeletonBlock width={30} height={30} borderRadius={radii.full} />
            <View style={styles.lines}>
              <SkeletonBlock width="90%" height={10} />
              <SkeletonBlock width="60%" height={10} />
            </View>
          </>
        )}
        {!summary && !state.isLoading && (
          <>
            <Icon name="cloud-offline-outline" color={palette.textSecondary} size={24} />
            <AppText
              variant="label"
              color="textSecondary"
              maxFontSizeMultiplier={1.3}
              style={styles.lines}
            >
              {emptyLabel}
            </AppText>
          </>
        )}
      </Touchable>
      <ReminderPositionTracker fallbackPosition={position} />
      {isSheetOpen && <WeatherSheet state={state} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: palette.surface,
    boxShadow: shadows.floating,
  },
  lines: { flex: 1, gap: 6 },
}));
