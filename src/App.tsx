import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { RootNavigator } from './navigators/RootNavigator.tsx';
import { getAppRuntime } from './runtime/app-runtime.ts';
import { AppProviders } from './runtime/AppProviders.tsx';
import { StartupGate } from './runtime/StartupGate.tsx';
import type { AppServices } from './services/app-services.ts';

void preventAutoHideAsync();

interface Props {
  services: AppServices;
}

export function App({ services }: Props): ReactElement {
  return (
    <AppProviders runtime={getAppRuntime(services)}>
      <StartupGate>
        <RootNavigator />
      </StartupGate>
    </AppProviders>
  );
}
