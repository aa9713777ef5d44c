import type { ReactElement } from 'react';

import { Screen } from '../../components/ui/Screen.tsx';

export function OnboardingScreen(): ReactElement {
  return (
    <Screen isTab title="Onboarding">
      {null}
    </Screen>
  );
}
