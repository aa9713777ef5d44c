import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Route } from '../../../../core/routing/route.ts';
import { Notice } from '../../../components/feedback/Notice.tsx';
import { ElevationChart } from '../../../components/route/ElevationChart.tsx';
import { AppText } from '../../../components/ui/AppText.tsx';
import { useSettings } from '../../../hooks/common/useSettings.ts';
import type { RouteHighlight } from '../../../hooks/planner/useRouteHighlight.ts';
import { spacing } from '../../../theme/metrics.ts';
import { formatElevation } from '../../../utils/format-distance.ts';

interface Props {
  route: Route;
  highlight: RouteHighlight;
}

export function ElevationSection({ route, highlight }: Props): ReactElement {
  const { t } = useTranslation();
  const { units } = useSettings();
  const hasElevation = route.elevationProfile.length > 0;
  const totals = {
    climb: formatElevation(route.climbM, units),
    descent: formatElevation(route.descentM, units),
    gradient: route.maxGradientPct,
  };

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <AppText role="heading" variant="heading">
          {t('planner.elevation.title')}
        </AppText>
        {hasElevation && (
          <AppText
            aria-label={t('planner.elevation.spokenTotals', totals)}
            variant="label"
            color="textSecondary"
          >
            {t('planner.elevation.totals', totals)}
          </AppText>
        )}
      </View>
      {hasElevation ? (
        <ElevationChart
          profile={route.elevationProfile}
          cursorM={highlight.cursorM}
          onScrub={highlight.setCursorM}
        />
      ) : (
        <Notice icon="analytics-outline" tone="neutral" message={t('planner.elevation.noData')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
