import { measurePolyline, slicePolyline } from '../../../core/geo/polyline.ts';
import type { Route } from '../../../core/routing/route.ts';
import { LINE_CASING_WIDTH, type MapLine } from '../../services/map/map-adapter.ts';
import { MAP_PALETTES } from '../../theme/map-palettes.ts';
import { RISK_COLORS, type ColorScheme } from '../../theme/palettes.ts';

export const ROUTE_LINE_WIDTH = 6;

/** Returns a casing, and over it a line per stretch in its risk colour. Pushed parts are dotted. */
export function createRouteLines(
  { polyline, stretches }: Pick<Route, 'polyline' | 'stretches'>,
  scheme: ColorScheme,
  width = ROUTE_LINE_WIDTH,
): MapLine[] {
  const measuredPolyline = measurePolyline(polyline);
  const casing: MapLine = {
    id: 'route-casing',
    points: polyline,
    color: MAP_PALETTES[scheme].routeCasing,
    width: width + 2 * LINE_CASING_WIDTH,
  };

  return [
    casing,
    ...stretches.map(({ startM, endM, riskBand, isPushed }, index) => ({
      id: `route-stretch-${index}`,
      points: slicePolyline(measuredPolyline, startM, endM),
      color: RISK_COLORS[riskBand],
      width,
      isDashed: isPushed,
    })),
  ];
}
