import { sumBy } from 'es-toolkit';

import type { Route } from '../../../../core/routing/route.ts';
import type { IconName } from '../../../components/ui/Icon.tsx';
import { i18n } from '../../../i18n/i18n.ts';
import type { Units } from '../../../store/settings/settings.ts';
import type { ColorName } from '../../../theme/palettes.ts';
import { formatDistance } from '../../../utils/format-distance.ts';

/** Less is about the width of the busy roads that a calm route crosses. */
const MIN_NOTED_BUSY_ROAD_M = 100;

/** Less is the pavement between a door and the street. */
const MIN_NOTED_PUSH_M = 20;

interface RouteNote {
  icon: IconName;
  message: string;
  color: ColorName;
}

/** Returns what a rider should know about `route` beyond its figures. */
export function listRouteNotes(
  { mode, busyRoadM, isAfterDusk, stretches }: Route,
  units: Units,
): RouteNote[] {
  const pushedM = sumBy(stretches, ({ isPushed, startM, endM }) => (isPushed ? endM - startM : 0));
  const notes: RouteNote[] = [];

  if (mode === 'safe' && busyRoadM >= MIN_NOTED_BUSY_ROAD_M) {
    const distance = formatDistance(busyRoadM, units);
    const message = i18n.t('planner.notes.noCalmRoute', { distance });
    notes.push({ icon: 'car-outline', message, color: 'warning' });
  }
  if (mode === 'safe' && isAfterDusk) {
    const message = i18n.t('planner.notes.litStreets');
    notes.push({ icon: 'moon-outline', message, color: 'textSecondary' });
  }
  if (pushedM >= MIN_NOTED_PUSH_M) {
    const message = i18n.t('planner.notes.push', { distance: formatDistance(pushedM, units) });
    notes.push({ icon: 'walk-outline', message, color: 'textSecondary' });
  }
  return notes;
}
