import { useState } from 'react';

import { logError } from '../../utils/log-error.ts';
import { useBackButton } from '../common/useBackButton.ts';
import { useUpdateSettings } from '../common/useSettings.ts';
import { useLocationPermission } from '../location/useLocationPermission.ts';

export const ONBOARDING_STEPS = ['welcome', 'location', 'theme', 'account'] as const;
export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

export interface Onboarding {
  step: OnboardingStep;
  stepIndex: number;
  goBack: () => void;
  goForward: () => void;
  /** Goes forward whatever the rider answers. */
  requestLocation: () => void;
  finish: () => void;
}

export function useOnboarding(): Onboarding {
  const updateSettings = useUpdateSettings();
  const permission = useLocationPermission();
  const [stepIndex, setStepIndex] = useState(0);
  const goBack = (): void => setStepIndex(stepIndex - 1);
  const goForward = (): void => setStepIndex(stepIndex + 1);
  useBackButton(stepIndex > 0, goBack);

  return {
    step: ONBOARDING_STEPS[stepIndex],
    stepIndex,
    goBack,
    goForward,
    requestLocation: () => void permission.request().catch(logError).then(goForward),
    finish: () => updateSettings({ isOnboarded: true }),
  };
}
