import { clamp } from 'es-toolkit';

import type { RouteStep } from '../routing/route.ts';
import { findNextStepIndex, MANEUVER_EXIT_M, type GuidedRoute } from './guided-route.ts';
import type { RoutePosition, RouteStatus } from './route-position.ts';
import { findActiveWarning, type StretchWarning } from './stretch-warnings.ts';

/** How long before a maneuver a prompt is due, within bounds on the distance. */
const EARLY_LEAD = { durationS: 30, minM: 150, maxM: 250 };
const FINAL_LEAD = { durationS: 9, minM: 45, maxM: 80 };
/** On a shorter way, the early prompt would follow right after the previous maneuver. */
const MIN_EARLY_PROMPT_STEP_M = 350;
const MAX_MERGED_GAP_M = 50;
const MAX_MERGED_STEP_COUNT = 3;

export type Prompt =
  | { kind: 'status'; status: Exclude<RouteStatus, 'on-route'> }
  | { kind: 'follow' | 'early'; step: RouteStep; distanceM: number }
  | { kind: 'maneuver'; steps: RouteStep[] }
  | { kind: 'stretch'; warning: StretchWarning };

/** What has been said since the status last changed. */
export interface PromptHistory {
  status?: RouteStatus;
  /** The index of the last step that got each kind of prompt. */
  earlyStepIndex?: number;
  finalStepIndex?: number;
  warningStartM?: number;
}

interface PromptResult {
  history: PromptHistory;
  prompt?: Prompt;
}

/** Returns the prompt that is due for the next maneuver, if any. */
export function findManeuverPrompt(
  { steps }: GuidedRoute,
  history: PromptHistory,
  progressM: number,
  speedMps: number,
): PromptResult {
  const index = findNextStepIndex(steps, progressM);
  const distanceM = steps[index].startM - progressM;
  const isDue = ({ durationS, minM, maxM }: typeof FINAL_LEAD): boolean =>
    distanceM <= clamp(speedMps * durationS, minM, maxM);
  const { earlyStepIndex, finalStepIndex = 0 } = history;

  if (isDue(FINAL_LEAD)) {
    const mergedSteps = listMergedSteps(steps, index);
    // The last step of a merged prompt is repeated when a further one follows closely.
    if (finalStepIndex >= (mergedSteps.length > 1 ? index + 1 : index)) return { history };
    const lastIndex = index + mergedSteps.length - 1;
    return {
      history: { ...history, earlyStepIndex: lastIndex, finalStepIndex: lastIndex },
      prompt: { kind: 'maneuver', steps: mergedSteps },
    };
  }

  if (earlyStepIndex === undefined) {
    const isNear = distanceM < MIN_EARLY_PROMPT_STEP_M;
    return {
      history: { ...history, earlyStepIndex: isNear ? index : index - 1 },
      prompt: isNear
        ? { kind: 'early', step: steps[index], distanceM }
        : { kind: 'follow', step: steps[index - 1], distanceM },
    };
  }

  const needsEarlyPrompt =
    earlyStepIndex < index && steps[index - 1].distM >= MIN_EARLY_PROMPT_STEP_M;
  if (!needsEarlyPrompt || !isDue(EARLY_LEAD)) return { history };
  return {
    history: { ...history, earlyStepIndex: index },
    prompt: { kind: 'early', step: steps[index], distanceM },
  };
}

export function findStretchPrompt(
  { warnings }: GuidedRoute,
  history: PromptHistory,
  progressM: number,
): PromptResult {
  const warning = findActiveWarning(warnings, progressM);
  if (!warning || warning.startM <= (history.warningStartM ?? -1)) return { history };
  return {
    history: { ...history, warningStartM: warning.startM },
    prompt: { kind: 'stretch', warning },
  };
}

/** Returns false once speaking the prompt would mislead the rider. */
export function isPromptCurrent(prompt: Prompt, { status, progressM }: RoutePosition): boolean {
  if (prompt.kind === 'status') return prompt.status === status;
  if (status !== 'on-route') return false;

  switch (prompt.kind) {
    case 'follow':
      return progressM < prompt.step.startM + prompt.step.distM;
    case 'early':
      return progressM < prompt.step.startM;
    case 'maneuver':
      return prompt.steps.some(({ startM }) => progressM < startM + MANEUVER_EXIT_M);
    case 'stretch':
      return progressM < prompt.warning.endM;
  }
}

function listMergedSteps(steps: readonly RouteStep[], index: number): RouteStep[] {
  const candidates = steps.slice(index, index + MAX_MERGED_STEP_COUNT);
  const gapIndex = candidates.findIndex(({ distM }) => distM > MAX_MERGED_GAP_M);
  return gapIndex === -1 ? candidates : candidates.slice(0, gapIndex + 1);
}
