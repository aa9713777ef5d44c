import type { Trip } from '../../api/trips/trip.ts';
import { createRouteLines, ROUTE_LINE_WIDTH } from '../../components/route/route-lines.ts';
import type { MapLine } from '../../services/map/map-adapter.ts';
import { MAP_PALETTES, MARKER_COLORS } from '../../theme/map-palettes.ts';
import type { ColorScheme } from '../../theme/palettes.ts';

/** Draws a track in risk colours. A part without a known risk never gets one of those colours. */
export function createTripLines({ track, stretches = [] }: Trip, scheme: ColorScheme): MapLine[] {
  const route = {
    polyline: track,
    stretches: stretches.map((each) => ({ ...each, isPushed: false })),
  };
  const [casing, ...riskLines] = createRouteLines(route, scheme);
  const color = stretches.length > 0 ? MAP_PALETTES[scheme].inactiveRoute : MARKER_COLORS.position;
  return [casing, { id: 'track', points: track, color, width: ROUTE_LINE_WIDTH }, ...riskLines];
}
