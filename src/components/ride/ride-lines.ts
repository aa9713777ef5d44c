import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { slicePolyline, type MeasuredPolyline } from '../../../core/geo/polyline.ts';
import type { RouteStretch } from '../../../core/routing/route.ts';
import type { MapLine } from '../../services/map/map-adapter.ts';
import { MAP_PALETTES } from '../../theme/map-palettes.ts';
import { NAVIGATION_COLORS, NAVIGATION_RISK_COLORS } from '../../theme/navigation-colors.ts';
import { PALETTES } from '../../theme/palettes.ts';

const ROUTE_WIDTH = 9;
const TRACK_WIDTH = 6;

/** Returns the whole route faded, and over it the part ahead in its risk colours. */
export function createProgressLines(
  line: MeasuredPolyline,
  stretches: readonly RouteStretch[],
  progressM: number,
): MapLine[] {
  const fadedRoute: MapLine = {
    id: 'route',
    points: line.points,
    color: NAVIGATION_COLORS.travelledRoute,
    casingColor: MAP_PALETTES.dark.routeCasing,
    width: ROUTE_WIDTH,
  };
  const linesAhead = stretches
    .filter(({ endM }) => endM > progressM)
    .map(({ startM, endM, riskBand, isPushed }) => ({
      id: `stretch-${startM}-${endM}`,
      points: slicePolyline(line, Math.max(startM, progressM), endM),
      color: NAVIGATION_RISK_COLORS[riskBand],
      width: ROUTE_WIDTH,
      isDashed: isPushed,
    }));
  return [fadedRoute, ...linesAhead];
}

export function createTrackLine(points: readonly LatLng[]): MapLine {
  return { id: 'track', points, color: PALETTES.dark.primary, width: TRACK_WIDTH };
}

/** Points a rider who is not on the route towards it. */
export function createConnectorLine(position: LatLng, routePoint: LatLng): MapLine {
  return {
    id: 'connector',
    points: [position, routePoint],
    color: PALETTES.dark.textSecondary,
    width: TRACK_WIDTH,
    isDashed: true,
  };
}
