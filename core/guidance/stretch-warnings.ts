import { sortBy } from 'es-toolkit';

import { BUSY_RISK_BAND } from '../graph/risk.ts';
import type { RouteStretch } from '../routing/route.ts';

const WARNING_DISTANCE_M = 80;
/** Stretches of one kind with a shorter gap between them get one warning. */
const MIN_GAP_M = 60;
const MIN_LENGTHS_M = { busy: 60, pushed: 10 };

export interface StretchWarning {
  kind: 'busy' | 'pushed';
  startM: number;
  endM: number;
}

export function listStretchWarnings(stretches: readonly RouteStretch[]): StretchWarning[] {
  const busyStretches = stretches.filter(({ riskBand }) => riskBand >= BUSY_RISK_BAND);
  const pushedStretches = stretches.filter(({ isPushed }) => isPushed);
  return sortBy(
    [...mergeStretches('busy', busyStretches), ...mergeStretches('pushed', pushedStretches)],
    ['startM'],
  );
}

/** Returns the warning for the stretch that the rider is about to enter, or else is on. */
export function findActiveWarning(
  warnings: readonly StretchWarning[],
  progressM: number,
): StretchWarning | undefined {
  return warnings
    .filter(({ startM, endM }) => progressM >= startM - WARNING_DISTANCE_M && progressM < endM)
    .at(-1);
}

function mergeStretches(
  kind: StretchWarning['kind'],
  stretches: readonly RouteStretch[],
): StretchWarning[] {
  const warnings: StretchWarning[] = [];
  for (const { startM, endM } of stretches) {
    const previous = warnings.at(-1);
    if (previous && startM - previous.endM < MIN_GAP_M) previous.endM = endM;
    else warnings.push({ kind, startM, endM });
  }
  return warnings.filter(({ startM, endM }) => endM - startM >= MIN_LENGTHS_M[kind]);
}
