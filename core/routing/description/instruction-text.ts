import type { WayKind } from '../../graph/street-network.ts';
import type { Maneuver, RouteStep } from '../route.ts';

const MANEUVER_PHRASES: Record<Maneuver, string> = {
  depart: 'Start on',
  continue: 'Continue onto',
  'slight-left': 'Bear left onto',
  left: 'Turn left onto',
  'sharp-left': 'Turn sharp left onto',
  'slight-right': 'Bear right onto',
  right: 'Turn right onto',
  'sharp-right': 'Turn sharp right onto',
  'keep-left': 'Keep left onto',
  'keep-right': 'Keep right onto',
  'u-turn': 'Turn around onto',
  roundabout: 'At the roundabout, take exit',
  stop: 'Arrive at your stop, then follow',
  arrive: 'Arrive at your destination',
};

const UNNAMED_WAYS: Record<WayKind, string> = {
  street: 'the street',
  cycleway: 'the cycleway',
  path: 'the path',
  footway: 'the footway',
  steps: 'the steps',
  ferry: 'the ferry',
};

export function formatInstruction({
  maneuver,
  wayKind,
  streetName,
  exitNumber,
}: Pick<RouteStep, 'maneuver' | 'wayKind' | 'streetName' | 'exitNumber'>): string {
  if (maneuver === 'arrive') return MANEUVER_PHRASES.arrive;
  const exit = exitNumber === undefined ? '' : ` ${exitNumber} onto`;
  return `${MANEUVER_PHRASES[maneuver]}${exit} ${streetName ?? UNNAMED_WAYS[wayKind]}`;
}
