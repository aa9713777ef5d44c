import { lowerFirst } from 'es-toolkit';

import type { Prompt } from '../../../core/guidance/prompts.ts';
import type { RouteStep } from '../../../core/routing/route.ts';
import { i18n } from '../../i18n/i18n.ts';
import type { Units } from '../../store/settings/settings.ts';
import { describeAction, describeStep, describeWay } from '../../utils/describe-step.ts';
import { formatSpokenDistance } from '../../utils/format-spoken-distance.ts';

/** Returns the words to speak. */
export function describePrompt(prompt: Prompt, units: Units): string {
  switch (prompt.kind) {
    case 'status':
      return i18n.t(`ride.voice.status.${prompt.status}`);
    case 'follow':
      return i18n.t('ride.voice.follow', {
        way: describeWay(prompt.step),
        distance: formatSpokenDistance(prompt.distanceM, units),
      });
    case 'early':
      return i18n.t('ride.voice.early', {
        instruction: lowerFirst(describeStep(prompt.step)),
        distance: formatSpokenDistance(prompt.distanceM, units),
      });
    case 'maneuver':
      return describeManeuvers(prompt.steps);
    case 'stretch': {
      const { kind, startM, endM } = prompt.warning;
      const distance = formatSpokenDistance(endM - startM, units);
      return i18n.t(`ride.stretches.${kind}.ahead`, { distance });
    }
  }
}

/** Only the first maneuver names its street, so that the prompt ends before the junction. */
function describeManeuvers([firstStep, ...laterSteps]: RouteStep[]): string {
  const { maneuver } = firstStep;
  const isWaypoint = maneuver === 'arrive' || maneuver === 'stop';
  return laterSteps.reduce(
    (first, step) => i18n.t('ride.voice.then', { first, next: lowerFirst(describeAction(step)) }),
    isWaypoint ? i18n.t(`ride.voice.waypoints.${maneuver}`) : describeStep(firstStep),
  );
}
