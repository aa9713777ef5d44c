import { useKeepAwake } from 'expo-keep-awake';
import type { ReactElement } from 'react';

import { DialogProvider } from '../../components/feedback/DialogProvider.tsx';
import { SheetHost } from '../../components/ui/SheetHost.tsx';
import { useLeaveAfterRide } from '../../hooks/ride/useLeaveAfterRide.ts';
import { SystemBars } from '../../theme/SystemBars.tsx';
import { SchemeContext } from '../../theme/usePalette.ts';
import { NavigationLayout } from './NavigationLayout.tsx';

/** Dark in any theme, so it hosts its own dialogs and sheets. */
export function NavigationScreen(): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useLeaveAfterRide();

  return (
    <SchemeContext value="dark">
      <SystemBars />
      <DialogProvider>
        <SheetHost>
          <NavigationLayout />
        </SheetHost>
      </DialogProvider>
    </SchemeContext>
  );
}
