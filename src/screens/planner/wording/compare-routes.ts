import type { Route } from '../../../../core/routing/route.ts';
import { i18n } from '../../../i18n/i18n.ts';
import type { Units } from '../../../store/settings/settings.ts';
import type { Tone } from '../../../theme/palettes.ts';
import { formatDistance, formatElevation } from '../../../utils/format-distance.ts';

const MIN_BUSY_ROAD_GAIN_M = 100;
const MIN_CLIMB_GAIN_M = 2;

/** A shorter distance would be shown as zero. */
const MIN_DISPLAYED_DISTANCE_M = 5;

interface RouteComparison {
  message: string;
  tone: Tone;
}

/** States what `route` gains over `fastRoute`. Without one, it states its own busy roads. */
export function compareRoutes(
  route: Route,
  fastRoute: Route | undefined,
  units: Units,
): RouteComparison {
  if (!fastRoute) return describeBusyRoads(route, units);
  switch (route.mode) {
    case 'safe':
      return compareBusyRoads(route, fastRoute, units);
    case 'fast':
      return describeBusyRoads(route, units);
    case 'flat':
      return compareClimb(route, fastRoute, units);
    case 'cool':
      return compareShade(route, fastRoute);
  }
}

function compareBusyRoads(route: Route, fastRoute: Route, units: Units): RouteComparison {
  const gainM = fastRoute.busyRoadM - route.busyRoadM;
  const distance = formatDistance(gainM, units);
  return gainM >= MIN_BUSY_ROAD_GAIN_M
    ? { message: i18n.t('planner.comparison.lessBusy', { distance }), tone: 'primary' }
    : { message: i18n.t('planner.comparison.similar'), tone: 'neutral' };
}

function describeBusyRoads({ busyRoadM }: Route, units: Units): RouteComparison {
  const distance = formatDistance(busyRoadM, units);
  return busyRoadM >= MIN_DISPLAYED_DISTANCE_M
    ? { message: i18n.t('planner.comparison.busy', { distance }), tone: 'warning' }
    : { message: i18n.t('planner.comparison.noBusy'), tone: 'primary' };
}

function compareClimb(route: Route, fastRoute: Route, units: Units): RouteComparison {
  if (route.elevationProfile.length === 0) {
    return { message: i18n.t('planner.elevation.noData'), tone: 'neutral' };
  }
  const gainM = fastRoute.climbM - route.climbM;
  const climb = formatElevation(gainM, units);
  return gainM >= MIN_CLIMB_GAIN_M
    ? { message: i18n.t('planner.comparison.lessClimb', { climb }), tone: 'primary' }
    : { message: i18n.t('planner.comparison.sameClimb'), tone: 'neutral' };
}

function compareShade({ shadePct }: Route, { shadePct: fastShadePct }: Route): RouteComparison {
  return shadePct === undefined || fastShadePct === undefined
    ? { message: i18n.t('planner.comparison.noTreeData'), tone: 'neutral' }
    : { message: i18n.t('planner.comparison.shade', { shadePct, fastShadePct }), tone: 'primary' };
}
