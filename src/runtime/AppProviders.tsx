import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { CrashBoundary } from '../components/feedback/CrashBoundary.tsx';
import { DialogProvider } from '../components/feedback/DialogProvider.tsx';
import { ToastHost } from '../components/feedback/ToastHost.tsx';
import { RuntimeContext } from '../hooks/common/useRuntime.ts';
import { i18n } from '../i18n/i18n.ts';
import { AppTheme } from '../theme/AppTheme.tsx';
import type { AppRuntime } from './app-runtime.ts';

interface Props {
  runtime: AppRuntime;
  children: ReactNode;
}

export function AppProviders({ runtime, children }: Props): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <QueryClientProvider client={runtime.queryClient}>
          <I18nextProvider i18n={i18n}>
            <GestureHandlerRootView>
              <SafeAreaProvider>
                <AppTheme>
                  <CrashBoundary>
                    <DialogProvider>{children}</DialogProvider>
                  </CrashBoundary>
                  <ToastHost />
                </AppTheme>
              </SafeAreaProvider>
            </GestureHandlerRootView>
          </I18nextProvider>
        </QueryClientProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
