import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { measurePolyline, slicePolyline } from '../../../../core/geo/polyline.ts';
import { MAX_AVOIDED_POINT_COUNT } from '../../../../core/routing/route-request.ts';
import type { HardStretch, Route } from '../../../../core/routing/route.ts';
import { Notice } from '../../../components/feedback/Notice.tsx';
import { AppText } from '../../../components/ui/AppText.tsx';
import { SwitchRow } from '../../../components/ui/SwitchRow.tsx';
import type { Planner } from '../../../hooks/planner/usePlanner.ts';
import type { RouteHighlight } from '../../../hooks/planner/useRouteHighlight.ts';
import { spacing } from '../../../theme/metrics.ts';
import { getHardStretchName } from '../wording/describe-hard-stretch.ts';
import { ElevationSection } from './ElevationSection.tsx';
import { HardStretchCard } from './HardStretchCard.tsx';
import { RiskChart } from './RiskChart.tsx';
import { RouteNotes } from './RouteNotes.tsx';

interface Props {
  planner: Planner;
  route: Route;
  highlight: RouteHighlight;
}

export function RouteDetails({ planner, route, highlight }: Props): ReactElement {
  const { t } = useTranslation();
  const { draft, dispatch, plans } = planner;

  function avoidStretch(stretch: HardStretch): void {
    const points = slicePolyline(measurePolyline(route.polyline), stretch.startM, stretch.endM);
    const polyline = points.slice(0, MAX_AVOIDED_POINT_COUNT);
    dispatch({ type: 'addAvoidance', avoidance: { name: getHardStretchName(stretch), polyline } });
  }

  return (
    <View style={styles.details}>
      <RiskChart riskBandsM={route.riskBandsM} />
      <View style={styles.cards}>
        <RouteNotes route={route} />
        {draft.avoidances.map((avoidance, index) => (
          <Notice
            key={index}
            icon="remove-circle-outline"
            message={t('planner.stretches.avoided', { name: avoidance.name })}
            action={{
              label: t('planner.stretches.undo'),
              onPress: () => dispatch({ type: 'removeAvoidance', avoidance }),
            }}
          />
        ))}
        {route.hardStretches.map((stretch) => (
          <HardStretchCard
            key={`${stretch.startM}-${stretch.endM}`}
            stretch={stretch}
            isHighlighted={highlight.isHighlighted(stretch)}
            canAvoid={!plans.isReplanning}
            onPress={() => highlight.toggleRange(stretch)}
            onAvoid={() => avoidStretch(stretch)}
          />
        ))}
      </View>
      <ElevationSection route={route} highlight={highlight} />
      <SwitchRow
        title={t('planner.avoidUnpaved')}
        value={draft.avoidUnpaved}
        onChange={(avoidUnpaved) => dispatch({ type: 'setAvoidUnpaved', avoidUnpaved })}
        style={styles.switch}
      />
      <AppText role="heading" variant="heading">
        {t('planner.directions')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md, paddingBottom: spacing.xs },
  cards: { gap: spacing.sm },
  switch: { paddingHorizontal: 0 },
});
