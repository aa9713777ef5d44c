import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Route } from '../../../../core/routing/route.ts';
import { Notice } from '../../../components/feedback/Notice.tsx';
import { SkeletonBlock } from '../../../components/feedback/Skeleton.tsx';
import { MODE_ICONS } from '../../../components/route/mode-icons.ts';
import { AppText } from '../../../components/ui/AppText.tsx';
import { ScoreRing } from '../../../components/ui/ScoreRing.tsx';
import { WeatherLine } from '../../../components/weather/WeatherLine.tsx';
import { useCurrentTime } from '../../../hooks/common/useCurrentTime.ts';
import { useSettings } from '../../../hooks/common/useSettings.ts';
import type { Planner } from '../../../hooks/planner/usePlanner.ts';
import { radii, spacing } from '../../../theme/metrics.ts';
import { formatDistance } from '../../../utils/format-distance.ts';
import { formatClockTime, formatDay, formatDuration } from '../../../utils/format-time.ts';
import { compareRoutes } from '../wording/compare-routes.ts';
import { COMPARISON_HEIGHT } from './RouteSkeleton.tsx';

/** At a higher scale, the collapsed sheet has no room for the Details button. */
const TEXT_PROPS = { maxFontSizeMultiplier: 1.3 };

interface Props {
  planner: Planner;
  route: Route;
}

export function RouteSummary({ planner: { draft, plans }, route }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const currentTime = useCurrentTime();
  const fastRoute = plans.routesByMode.fast;
  const departAt = Math.max(draft.departAt ?? 0, currentTime);
  const isScheduled = departAt > currentTime;
  const times = {
    day: formatDay(departAt, currentTime),
    departure: formatClockTime(departAt),
    arrival: formatClockTime(departAt + route.durationS * 1000),
  };

  return (
    <View aria-busy={plans.isReplanning} style={plans.isReplanning && styles.outdated}>
      <View style={styles.row}>
        <View style={styles.figures}>
          <AppText role="heading" variant="title" {...TEXT_PROPS}>
            {formatDuration(route.durationS)}
            <AppText variant="title" weight="400" color="textSecondary" {...TEXT_PROPS}>
              {` · ${formatDistance(route.distanceM, units)}`}
            </AppText>
          </AppText>
          <View style={styles.conditions}>
            <AppText variant="detail" color="textSecondary" {...TEXT_PROPS}>
              {t(isScheduled ? 'planner.summary.schedule' : 'planner.summary.arrival', times)}
            </AppText>
            <WeatherLine
              position={route.polyline[0]}
              time={isScheduled ? departAt : undefined}
              {...TEXT_PROPS}
            />
          </View>
        </View>
        <AppText
          aria-hidden
          variant="caption"
          color="textSecondary"
          allowFontScaling={false}
          style={styles.scoreLabel}
        >
          {t('safetyScore.label')}
        </AppText>
        <ScoreRing score={route.safetyScore} />
      </View>
      {!fastRoute && plans.isPending ? (
        <SkeletonBlock height={COMPARISON_HEIGHT} borderRadius={radii.control} />
      ) : (
        <Notice
          icon={MODE_ICONS[route.mode]}
          {...compareRoutes(route, fastRoute, units)}
          textProps={TEXT_PROPS}
          style={styles.comparison}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  outdated: { opacity: 0.5 },
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.md },
  figures: { flex: 1 },
  comparison: { paddingRight: spacing.xs },
  conditions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  scoreLabel: { width: 42, marginRight: spacing.sm, textAlign: 'right' },
});
