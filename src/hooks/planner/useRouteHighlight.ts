import { useState } from 'react';

import type { Route } from '../../../core/routing/route.ts';

/** A part of a route, as distances from its start. */
export interface RouteRange {
  startM: number;
  endM: number;
}

export interface RouteHighlight {
  /** The hard stretch or the step on which the map is zoomed in. */
  range?: RouteRange;
  isHighlighted: (range: RouteRange) => boolean;
  toggleRange: (range: RouteRange) => void;
  /** The distance under the rider's finger on the elevation chart. */
  cursorM?: number;
  setCursorM: (cursorM: number | undefined) => void;
}

/** Links the Planner's lists and chart to its map. A highlight ends when the route changes. */
export function useRouteHighlight(route: Route | undefined): RouteHighlight {
  const [state, setState] = useState<{ route?: Route; range?: RouteRange; cursorM?: number }>({});
  const { range, cursorM }: typeof state = state.route === route ? state : {};
  const isHighlighted = ({ startM, endM }: RouteRange): boolean =>
    startM === range?.startM && endM === range.endM;

  return {
    range,
    isHighlighted,
    toggleRange: (newRange) => setState(isHighlighted(newRange) ? {} : { route, range: newRange }),
    cursorM,
    setCursorM: (newCursorM) => setState({ route, cursorM: newCursorM }),
  };
}
