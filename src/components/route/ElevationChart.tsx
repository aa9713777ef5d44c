import { clamp } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import type { ElevationSample } from '../../../core/routing/route.ts';
import { useSettings } from '../../hooks/common/useSettings.ts';
import { defineStyles } from '../../theme/define-styles.ts';
import { radii, spacing } from '../../theme/metrics.ts';
import { usePalette } from '../../theme/usePalette.ts';
import { formatDistance, formatElevation } from '../../utils/format-distance.ts';
import { AppText } from '../ui/AppText.tsx';
import { createElevationPlot } from './elevation-plot.ts';

const PLOT_HEIGHT = 96;
const SCRUB_THRESHOLD = 4;
const SCROLL_THRESHOLD = 10;
const AXIS_TEXT = {
  variant: 'caption',
  color: 'textSecondary',
  maxFontSizeMultiplier: 1.3,
} as const;

interface Props {
  /** At least two samples. */
  profile: readonly ElevationSample[];
  /** The distance from the start at which the cursor stands. */
  cursorM?: number;
  /** Receives the distance under the rider's finger, and undefined when it lifts. */
  onScrub?: (offsetM: number | undefined) => void;
}

export function ElevationChart({ profile, cursorM, onScrub }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const palette = usePalette();
  const styles = useStyles();
  const [width, setWidth] = useState(1);
  const plot = createElevationPlot(profile, width, PLOT_HEIGHT);
  const lowest = formatElevation(plot.minElevationM, units);
  const highest = formatElevation(plot.maxElevationM, units);
  const cursor = cursorM === undefined ? undefined : plot.getPoint(cursorM);

  const moveCursor = ({ x }: { x: number }): void =>
    onScrub?.(clamp(x / width, 0, 1) * plot.lengthM);
  // A vertical drag is left to the list around the chart.
  const scrubGesture = Gesture.Pan()
    .withTestId('elevation-scrub')
    .enabled(onScrub !== undefined)
    .runOnJS(true)
    .activeOffsetX([-SCRUB_THRESHOLD, SCRUB_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onBegin(moveCursor)
    .onUpdate(moveCursor)
    .onFinalize(() => onScrub?.(undefined));

  return (
    <View accessible role="img" aria-label={t('planner.elevation.chart', { lowest, highest })}>
      <GestureDetector gesture={scrubGesture} touchAction="pan-y">
        <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
          <Svg width="100%" height={PLOT_HEIGHT}>
            <Path d={plot.areaPath} fill={palette.primaryTint} />
            <Path
              d={plot.linePath}
              fill="none"
              stroke={palette.primary}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {cursor && (
              <>
                <Line
                  x1={cursor.x}
                  x2={cursor.x}
                  y1={cursor.y}
                  y2={PLOT_HEIGHT}
                  stroke={palette.primary}
                />
                <Circle
                  cx={cursor.x}
                  cy={cursor.y}
                  r={6}
                  fill={palette.primary}
                  stroke={palette.surface}
                  strokeWidth={2}
                />
              </>
            )}
          </Svg>
          <View style={styles.elevationAxis}>
            <AppText {...AXIS_TEXT}>{highest}</AppText>
            <AppText {...AXIS_TEXT}>{lowest}</AppText>
          </View>
          {cursorM !== undefined && (
            <AppText {...AXIS_TEXT} color="surface" weight="600" style={styles.readout}>
              {t('planner.elevation.readout', {
                elevation: formatElevation(plot.getElevationM(cursorM), units),
                distance: formatDistance(cursorM, units),
              })}
            </AppText>
          )}
        </View>
      </GestureDetector>
      <View style={styles.distanceAxis}>
        <AppText {...AXIS_TEXT} style={styles.axisStart}>
          0
        </AppText>
        <AppText {...AXIS_TEXT}>{formatDistance(plot.lengthM / 2, units)}</AppText>
        <AppText {...AXIS_TEXT} style={styles.axisEnd}>
          {formatDistance(plot.lengthM, units)}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  plot: { height: PLOT_HEIGHT },
  elevationAxis: {
    position: 'absolute',
    top: 0,
    bottom: spacing.xxs,
    left: spacing.xs,
    justifyContent: 'space-between',
  },
  readout: {
    position: 'absolute',
    right: 0,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.small,
    backgroundColor: palette.text,
    overflow: 'hidden',
  },
  distanceAxis: { flexDirection: 'row', marginTop: spacing.xs },
  axisStart: { flex: 1 },
  axisEnd: { flex: 1, textAlign: 'right' },
}));
