import { compact } from 'es-toolkit';

import type { GuidedRoute } from './guided-route.ts';
import type { Motion } from './motion.ts';
import {
  findEarlyPrompt,
  findFinalPrompt,
  findStretchPrompt,
  type Prompt,
  type PromptHistory,
} from './prompts.ts';
import { createRoutePosition, updateRoutePosition, type RoutePosition } from './route-position.ts';

export interface Guidance {
  position: RoutePosition;
  history: PromptHistory;
  /** The prompts that the latest fix made due. */
  prompts: Prompt[];
}

/** Pass `progressM` to resume a ride. */
export function createGuidance(progressM?: number): Guidance {
  return { position: createRoutePosition(progressM), history: {}, prompts: [] };
}

/** Advances the guidance by one fix. It reads no clock, because Android pauses background timers. */
export function updateGuidance(route: GuidedRoute, guidance: Guidance, motion: Motion): Guidance {
  const position = updateRoutePosition(route.line, guidance.position, motion);
  const { status, progressM } = position;

  if (status !== 'on-route') {
    const isAnnounced = status === guidance.history.status;
    return {
      position,
      history: { status },
      prompts: isAnnounced ? [] : [{ kind: 'status', status }],
    };
  }

  const history = { ...guidance.history, status };
  const maneuver =
    findFinalPrompt(route, history, progressM, motion.speedMps) ??
    findEarlyPrompt(route, history, progressM, motion.speedMps);
  const stretch = findStretchPrompt(route, maneuver?.history ?? history, progressM);
  return {
    position,
    history: (stretch ?? maneuver)?.history ?? history,
    prompts: compact([maneuver?.prompt, stretch?.prompt]),
  };
}
