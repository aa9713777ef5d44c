import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { computeBoundingBox } from '../../../core/geo/bounding-box.ts';
import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { getPointAtOffset, measurePolyline, slicePolyline } from '../../../core/geo/polyline.ts';
import type { Route } from '../../../core/routing/route.ts';
import { CityMap } from '../../components/map/CityMap.tsx';
import { MapPin } from '../../components/map/MapPin.tsx';
import { createRouteLines, ROUTE_LINE_WIDTH } from '../../components/route/route-lines.ts';
import {
  createDestinationMarker,
  createOriginMarker,
  createStopMarkers,
  WAYPOINT_Z_INDEX,
} from '../../components/route/route-markers.tsx';
import type { ResolvedEndpoints } from '../../hooks/planner/route-draft.ts';
import type { RouteRange } from '../../hooks/planner/useRouteHighlight.ts';
import { i18n } from '../../i18n/i18n.ts';
import type { MapEvents, MapLine, MapMarker, MapPadding } from '../../services/map/map-adapter.ts';
import { MAP_PALETTES, MARKER_COLORS } from '../../theme/map-palettes.ts';
import { PALETTES, type ColorScheme } from '../../theme/palettes.ts';
import { useScheme } from '../../theme/usePalette.ts';

const HIGHLIGHT_LINE_WIDTH = 15;

interface Props extends MapEvents {
  endpoints: ResolvedEndpoints;
  stops: readonly LatLng[];
  route?: Route;
  /** Drawn in grey under `route`. */
  fastRoute?: Route;
  highlightedRange?: RouteRange;
  cursorM?: number;
  padding: Partial<MapPadding>;
}

export function PlannerMap({
  endpoints: { origin, destination },
  stops,
  route,
  fastRoute,
  highlightedRange,
  cursorM,
  ...mapProps
}: Props): ReactElement | null {
  const scheme = useScheme();
  const polyline = route && measurePolyline(route.polyline);
  const fastPoints = fastRoute && route?.mode !== 'fast' ? fastRoute.polyline : [];
  const highlightedPoints =
    polyline &&
    highlightedRange &&
    slicePolyline(polyline, highlightedRange.startM, highlightedRange.endM);
  const fittedPoints = highlightedPoints ?? [
    ...compact([origin, destination]),
    ...stops,
    ...(route?.polyline ?? []),
    ...fastPoints,
  ];

  const markers = compact([
    origin && createOriginMarker(origin),
    ...createStopMarkers(stops),
    destination && createDestinationMarker(destination),
    polyline && cursorM !== undefined && createCursorMarker(getPointAtOffset(polyline, cursorM)),
  ]);

  if (fittedPoints.length === 0) return null;
  return (
    <CityMap
      {...mapProps}
      camera={{ bounds: computeBoundingBox(fittedPoints) }}
      lines={route && createLines(route, fastPoints, highlightedPoints ?? [], scheme)}
      markers={markers}
    />
  );
}

function createLines(
  route: Route,
  fastPoints: LatLng[],
  highlightedPoints: LatLng[],
  scheme: ColorScheme,
): MapLine[] {
  return [
    {
      id: 'fast-route',
      points: fastPoints,
      color: MAP_PALETTES[scheme].inactiveRoute,
      width: ROUTE_LINE_WIDTH,
    },
    {
      id: 'highlight',
      points: highlightedPoints,
      color: PALETTES[scheme].text,
      width: HIGHLIGHT_LINE_WIDTH,
    },
    ...createRouteLines(route, scheme),
  ];
}

function createCursorMarker(position: LatLng): MapMarker {
  return {
    id: 'elevation-cursor',
    position,
    view: <MapPin color={MARKER_COLORS.poi} icon="bicycle" size={28} />,
    accessibilityLabel: i18n.t('planner.elevation.cursor'),
    zIndex: WAYPOINT_Z_INDEX + 1,
  };
}
