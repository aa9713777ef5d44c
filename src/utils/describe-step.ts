import type { RouteStep } from '../../core/routing/route.ts';
import { i18n } from '../i18n/i18n.ts';

/** "Turn left onto Mikonkatu". */
export function describeStep(step: RouteStep): string {
  const action = describeAction(step);
  if (step.maneuver === 'arrive' || step.maneuver === 'stop') return action;
  const way = describeWay(step);
  const isSameWay = step.maneuver === 'depart' || step.maneuver === 'u-turn';
  return i18n.t(isSameWay ? 'instructions.onWay' : 'instructions.ontoWay', { action, way });
}

/** "Mikonkatu" or "the bike path". */
export function describeWay({ streetName, wayKind }: RouteStep): string {
  return streetName ?? i18n.t(`instructions.unnamedWays.${wayKind}`);
}

/** "Turn left". */
export function describeAction({ maneuver, exitNumber }: RouteStep): string {
  return i18n.t(`instructions.actions.${maneuver}`, { exitNumber });
}
