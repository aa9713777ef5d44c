import BottomSheet, {
  BottomSheetFlatList,
  type BottomSheetFlatListMethods,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Route, RouteStep } from '../../../../core/routing/route.ts';
import { useSheetAppearance } from '../../../components/ui/useSheetAppearance.ts';
import type { Planner } from '../../../hooks/planner/usePlanner.ts';
import {
  SHEET_HANDLE_HEIGHT,
  type PlannerLayout,
} from '../../../hooks/planner/usePlannerLayout.ts';
import type { PlanProblem } from '../../../hooks/planner/usePlanProblem.ts';
import type { RouteHighlight } from '../../../hooks/planner/useRouteHighlight.ts';
import { spacing } from '../../../theme/metrics.ts';
import { DetailsToggle } from './DetailsToggle.tsx';
import { DirectionRow } from './DirectionRow.tsx';
import { ModeTiles } from './ModeTiles.tsx';
import { ProblemPanel } from './ProblemPanel.tsx';
import { RouteDetails } from './RouteDetails.tsx';
import { RouteSkeleton } from './RouteSkeleton.tsx';
import { RouteSummary } from './RouteSummary.tsx';

interface Props {
  planner: Planner;
  route?: Route;
  problem?: PlanProblem;
  highlight: RouteHighlight;
  layout: PlannerLayout;
}

/** Collapsed, it shows the modes and the summary. Expanded, it adds charts and directions. */
export function RouteSheet({ planner, route, problem, highlight, layout }: Props): ReactElement {
  const appearance = useSheetAppearance();
  const sheetRef = useRef<BottomSheet>(null);
  const listRef = useRef<BottomSheetFlatListMethods>(null);
  const { isExpanded, setIsExpanded } = layout;
  const animatedIndex = useSharedValue(0);

  // The sheet's `onChange` misses a drag that ends exactly on a snap point.
  useAnimatedReaction(
    () => animatedIndex.get(),
    (index, previousIndex) => {
      const wasBetweenSnapPoints = previousIndex !== null && previousIndex > 0 && previousIndex < 1;
      if (wasBetweenSnapPoints && Number.isInteger(index)) {
        scheduleOnRN(setIsExpanded, index === 1);
      }
    },
  );

  useEffect(() => {
    // A changing `index` prop would make the sheet write a shared value while it renders.
    sheetRef.current?.snapToIndex(isExpanded ? 1 : 0);
    if (!isExpanded) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [isExpanded]);

  const header = (
    <>
      <View onLayout={(event) => layout.measurePart('overview', event)}>
        <ModeTiles
          selectedMode={planner.mode}
          routesByMode={planner.plans.routesByMode}
          isLoading={!problem && planner.plans.isPending}
          onSelect={planner.selectMode}
        />
        {problem && <ProblemPanel problem={problem} />}
        {!problem && !route && <RouteSkeleton />}
        {route && (
          <>
            <RouteSummary planner={planner} route={route} />
            <DetailsToggle
              riskBandsM={route.riskBandsM}
              isExpanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          </>
        )}
      </View>
      {route && (
        <View aria-hidden={!isExpanded}>
          <RouteDetails planner={planner} route={route} highlight={highlight} />
        </View>
      )}
    </>
  );

  return (
    <BottomSheet
      {...appearance}
      ref={sheetRef}
      accessible={false}
      snapPoints={layout.snapPoints}
      animateOnMount={false}
      enableDynamicSizing={false}
      enableHandlePanningGesture={route !== undefined}
      enableContentPanningGesture={route !== undefined}
      activeOffsetY={[-spacing.sm, spacing.sm]}
      handleStyle={styles.handle}
      animatedIndex={animatedIndex}
      onChange={(index) => setIsExpanded(index === 1)}
    >
      <BottomSheetFlatList
        ref={listRef}
        data={isExpanded ? route?.steps : []}
        contentContainerStyle={styles.content}
        ListHeaderComponent={header}
        renderItem={({ item }: { item: RouteStep }) => (
          <DirectionRow step={item} highlight={highlight} />
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  handle: { height: SHEET_HANDLE_HEIGHT, justifyContent: 'center', padding: 0 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
