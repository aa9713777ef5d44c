import { compact } from 'es-toolkit';
import type { ReactElement } from 'react';

import { computeBoundingBox } from '../../../core/geo/bounding-box.ts';
import { toLatLng, type LatLng } from '../../../core/geo/lat-lng.ts';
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

/** Shows enough around one endpoint to pick the other on the map. */
const SINGLE_POINT_ZOOM = 14;

interface Props extends MapEvents {
  endpoints: ResolvedEndpoints;
  startsAtRider: boolean;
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
  startsAtRider,
  stops,
  route,
  fastRoute,
  highlightedRange,
  cursorM,
  ...mapProps
}: Props): ReactElement | null {
  const scheme = useScheme();
  const fittedPoints =
    route && highlightedRange
      ? sliceRoute(route, highlightedRange)
      : [
          ...compact([origin, destination]),
          ...stops,
          ...compact([route, fastRoute]).flatMap(({ polyline }) => polyline),
        ];

  if (fittedPoints.length === 0) return null;
  return (
    <CityMap
      {...mapProps}
      camera={
        fittedPoints.length === 1
          ? { center: toLatLng(fittedPoints[0]), zoom: SINGLE_POINT_ZOOM }
          : { bounds: computeBoundingBox(fittedPoints) }
      }
      lines={route && createLines(route, fastRoute, highlightedRange, scheme)}
      markers={compact([
        origin && createOriginMarker(origin, startsAtRider),
        ...createStopMarkers(stops),
        destination && createDestinationMarker(destination),
        route && cursorM !== undefined && createCursorMarker(route, cursorM),
      ])}
    />
  );
}

function sliceRoute({ polyline }: Route, { startM, endM }: RouteRange): LatLng[] {
  return slicePolyline(measurePolyline(polyline), startM, endM);
}

function createLines(
  route: Route,
  fastRoute: Route | undefined,
  highlightedRange: RouteRange | undefined,
  scheme: ColorScheme,
): MapLine[] {
  return [
    {
      id: 'fast-route',
      points: fastRoute?.polyline ?? [],
      color: MAP_PALETTES[scheme].inactiveRoute,
      width: ROUTE_LINE_WIDTH,
    },
    {
      id: 'highlight',
      points: highlightedRange ? sliceRoute(route, highlightedRange) : [],
      color: PALETTES[scheme].text,
      width: HIGHLIGHT_LINE_WIDTH,
    },
    ...createRouteLines(route, scheme),
  ];
}

function createCursorMarker({ polyline }: Route, cursorM: number): MapMarker {
  return {
    id: 'elevation-cursor',
    position: getPointAtOffset(measurePolyline(polyline), cursorM),
    view: <MapPin color={MARKER_COLORS.poi} icon="bicycle" size={28} />,
    accessibilityLabel: i18n.t('planner.elevation.cursor'),
    zIndex: WAYPOINT_Z_INDEX + 1,
  };
}
