import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapPadding } from '../../services/map/map-adapter.ts';
import { sizes, spacing } from '../../theme/metrics.ts';
import { useBackButton } from '../common/useBackButton.ts';

export const SHEET_HANDLE_HEIGHT = 18;

/** Some map stays above the expanded sheet, to show the stretch or the point that is touched. */
const EXPANDED_HEIGHT_FRACTION = 0.74;
const MAX_COLLAPSED_HEIGHT_FRACTION = 0.66;

/** Estimates that hold until the first layout. */
const INITIAL_HEIGHTS = { endpoints: 96, overview: 224 };

type Part = 'container' | keyof typeof INITIAL_HEIGHTS;

export interface PlannerLayout {
  isExpanded: boolean;
  setIsExpanded: (isExpanded: boolean) => void;
  /** The sheet's collapsed and expanded heights. */
  snapPoints: [number, number];
  /** The parts of the map under the endpoints, the back button and the sheet. */
  mapPadding: Partial<MapPadding>;
  measurePart: (part: Part, event: LayoutChangeEvent) => void;
}

/** Fits the collapsed sheet to its content, at any font size, and the map between the overlays. */
export function usePlannerLayout(canExpand: boolean): PlannerLayout {
  const topInset = useSafeAreaInsets().top;
  const windowHeight = useWindowDimensions().height;
  const [heights, setHeights] = useState({ ...INITIAL_HEIGHTS, container: windowHeight });
  // Set while the sheet is expanded, because a change of its snap points could collapse it.
  const [frozenOverviewHeight, setFrozenOverviewHeight] = useState<number>();
  const isExpanded = canExpand && frozenOverviewHeight !== undefined;
  const overviewHeight = isExpanded ? frozenOverviewHeight : heights.overview;
  const setIsExpanded = (shouldExpand: boolean): void =>
    setFrozenOverviewHeight(shouldExpand ? overviewHeight : undefined);
  useBackButton(isExpanded, () => setIsExpanded(false));

  const availableHeight = heights.container - topInset;
  const expandedHeight = Math.round(availableHeight * EXPANDED_HEIGHT_FRACTION);
  const maxCollapsedHeight = availableHeight * MAX_COLLAPSED_HEIGHT_FRACTION;
  const collapsedHeight = Math.round(
    Math.min(SHEET_HANDLE_HEIGHT + overviewHeight, maxCollapsedHeight),
  );

  function measurePart(part: Part, { nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A covered screen can report an empty layout.
    if (layout.height > 0) setHeights((previous) => ({ ...previous, [part]: layout.height }));
  }

  return {
    isExpanded,
    setIsExpanded,
    snapPoints: [collapsedHeight, expandedHeight],
    mapPadding: isExpanded
      ? { top: topInset, bottom: expandedHeight, left: sizes.touchTarget }
      : { top: topInset + spacing.sm + heights.endpoints, bottom: collapsedHeight },
    measurePart,
  };
}
