import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/ui/IconButton.tsx';
import type { PlannerOverlay } from '../../hooks/planner/planner-overlay.ts';
import { CURRENT_LOCATION } from '../../hooks/planner/route-draft.ts';
import { usePlanner } from '../../hooks/planner/usePlanner.ts';
import { usePlannerLayout } from '../../hooks/planner/usePlannerLayout.ts';
import { usePlanProblem } from '../../hooks/planner/usePlanProblem.ts';
import { useRouteHighlight } from '../../hooks/planner/useRouteHighlight.ts';
import type { NamedPlace } from '../../store/places/places.ts';
import { spacing } from '../../theme/metrics.ts';
import { EndpointsCard } from './EndpointsCard.tsx';
import { PlannerOverlays } from './overlays/PlannerOverlays.tsx';
import { PlannerFooter } from './PlannerFooter.tsx';
import { PlannerMap } from './PlannerMap.tsx';
import { RouteSheet } from './sheet/RouteSheet.tsx';

type Props = StaticScreenProps<{ destination: NamedPlace }>;

export function RoutePlannerScreen({ route: { params } }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const top = useSafeAreaInsets().top + spacing.sm;
  const [overlay, showOverlay] = useState<PlannerOverlay>();
  const planner = usePlanner(params.destination);
  const problem = usePlanProblem(planner, showOverlay);
  const route = problem ? undefined : planner.plans.selected?.route;
  const highlight = useRouteHighlight(route);
  const layout = usePlannerLayout(route !== undefined);

  return (
    <View style={styles.fill}>
      <View style={styles.fill} onLayout={(event) => layout.measurePart('container', event)}>
        <PlannerMap
          endpoints={planner.endpoints}
          startsAtRider={planner.draft.origin === CURRENT_LOCATION}
          stops={planner.draft.stops}
          route={route}
          fastRoute={route && planner.plans.routesByMode.fast}
          highlightedRange={highlight.range}
          cursorM={highlight.cursorM}
          padding={layout.mapPadding}
          onPress={() => layout.setIsExpanded(false)}
          onLongPress={(position) => showOverlay({ kind: 'pin', position })}
        />
        {layout.isExpanded ? (
          <IconButton
            variant="floating"
            icon="chevron-back"
            label={t('actions.back')}
            onPress={navigation.goBack}
            style={[styles.back, { top }]}
          />
        ) : (
          <View
            style={[styles.endpoints, { top }]}
            onLayout={(event) => layout.measurePart('endpoints', event)}
          >
            <EndpointsCard planner={planner} showOverlay={showOverlay} />
          </View>
        )}
        <RouteSheet
          planner={planner}
          route={route}
          problem={problem}
          highlight={highlight}
          layout={layout}
        />
      </View>
      <PlannerFooter
        planner={planner}
        problem={problem}
        hasDivider={layout.isExpanded}
        onShowOptions={() => showOverlay({ kind: 'options' })}
      />
      {overlay && (
        <PlannerOverlays
          overlay={overlay}
          planner={planner}
          route={route}
          showOverlay={showOverlay}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  back: { position: 'absolute', left: spacing.lg },
  endpoints: { position: 'absolute', left: spacing.lg, right: spacing.lg },
});
