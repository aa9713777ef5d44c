import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { toLatLng } from '../../../core/geo/lat-lng.ts';
import type { HazardType } from '../../../core/hazards/hazard.ts';
import { findDuplicateHazard } from '../../../core/hazards/locate-hazards.ts';
import { selectVotableHazards } from '../../store/hazards/hazard-selectors.ts';
import { useRuntime } from '../common/useRuntime.ts';

const IDLE_TIMEOUT_MS = 20_000;
const OUTCOME_DURATION_MS = 2500;

interface Outcome {
  isSaved: boolean;
  message: string;
}

interface QuickReport {
  outcome?: Outcome;
  submitReport: (type: HazardType) => Promise<void>;
}

/** Reports a hazard where the rider was at the first tap. Calls `onClose` without being asked. */
export function useQuickReport(onClose: () => void): QuickReport {
  const { t } = useTranslation();
  const { hazards, ride, services, store } = useRuntime();
  const [firstTapFix] = useState(() => ride.getLastFix());
  const [id] = useState(randomUUID);
  const [outcome, setOutcome] = useState<Outcome>();
  const closePanel = useEffectEvent(onClose);

  useEffect(() => {
    const timer = setTimeout(() => closePanel(), outcome ? OUTCOME_DURATION_MS : IDLE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [outcome]);

  async function saveReport(type: HazardType): Promise<'reported' | 'confirmed'> {
    const fix = firstTapFix ?? (await services.location.getCurrentPosition());
    const report = { id, type, ...toLatLng(fix) };
    const duplicate = findDuplicateHazard(selectVotableHazards(store.getState()), report);
    // The rider has just seen this hazard, and needs no warning of it.
    ride.recordAlert((duplicate ?? report).id);
    await (duplicate ? hazards.voteOnHazard(duplicate, 'confirm') : hazards.reportHazard(report));
    return duplicate ? 'confirmed' : 'reported';
  }

  async function submitReport(type: HazardType): Promise<void> {
    const result = await saveReport(type).catch(() => 'failed' as const);
    const message = t(`hazards.quickReport.${result}`, { type: t(`hazards.types.${type}`) });
    setOutcome({ isSaved: result !== 'failed', message });
    AccessibilityInfo.announceForAccessibility(message);
  }

  return { outcome, submitReport };
}
