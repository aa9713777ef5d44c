import { clamp } from 'es-toolkit';

import { measureDistanceM } from '../geo/distance.ts';
import { getPointAtOffset, type MeasuredPolyline } from '../geo/polyline.ts';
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
const MAX_MERGED_STEP_COUNT = 4;
const SPIRAL = { maxLengthM: 100, maxDiameterM: 30 };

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

interface DuePrompt {
  history: PromptHistory;
  prompt: Prompt;
}

/** Returns the prompt that is spoken at a maneuver, if one is due. */
export function findFinalPrompt(
  { line, steps }: GuidedRoute,
  history: PromptHistory,
  progressM: number,
  speedMps: number,
): DuePrompt | undefined {
  const index = findNextStepIndex(steps, progressM);
  const mergedSteps = listMergedSteps(steps, index);
  const newStep = mergedSteps.find((_, offset) => index + offset > (history.finalStepIndex ?? 0));
  if (!newStep) return undefined;

  const distanceM = newStep.startM - progressM;
  const isDue =
    distanceM <= getLeadM(FINAL_LEAD, speedMps) || isSpiral(line, progressM, newStep.startM);
  if (!isDue) return undefined;

  const lastIndex = index + mergedSteps.length - 1;
  return {
    history: { ...history, earlyStepIndex: lastIndex, finalStepIndex: lastIndex },
    prompt: { kind: 'maneuver', steps: mergedSteps },
  };
}

/** Returns the prompt that opens the guidance or prepares a maneuver, if one is due. */
export function findEarlyPrompt(
  { steps }: GuidedRoute,
  history: PromptHistory,
  progressM: number,
  speedMps: number,
): DuePrompt | undefined {
  const index = findNextStepIndex(steps, progressM);
  const distanceM = steps[index].startM - progressM;
  const { earlyStepIndex } = history;

  if (earlyStepIndex === undefined && distanceM >= MIN_EARLY_PROMPT_STEP_M) {
    return {
      history: { ...history, earlyStepIndex: index - 1 },
      prompt: { kind: 'follow', step: steps[index - 1], distanceM },
    };
  }

  const isDue =
    earlyStepIndex === undefined ||
    (earlyStepIndex < index &&
      steps[index - 1].distM >= MIN_EARLY_PROMPT_STEP_M &&
      distanceM <= getLeadM(EARLY_LEAD, speedMps));
  if (!isDue) return undefined;
  return {
    history: { ...history, earlyStepIndex: index },
    prompt: { kind: 'early', step: steps[index], distanceM },
  };
}

export function findStretchPrompt(
  { warnings }: GuidedRoute,
  history: PromptHistory,
  progressM: number,
): DuePrompt | undefined {
  const warning = findActiveWarning(warnings, progressM);
  if (!warning || warning.startM <= (history.warningStartM ?? -1)) return undefined;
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

function getLeadM({ durationS, minM, maxM }: typeof FINAL_LEAD, speedMps: number): number {
  return clamp(speedMps * durationS, minM, maxM);
}

/** GPS cannot tell the levels of a spiral ramp apart, so its exit is announced at its entry. */
function isSpiral(line: MeasuredPolyline, startM: number, endM: number): boolean {
  const diameterM = measureDistanceM(getPointAtOffset(line, startM), getPointAtOffset(line, endM));
  return endM - startM <= SPIRAL.maxLengthM && diameterM <= SPIRAL.maxDiameterM;
}
