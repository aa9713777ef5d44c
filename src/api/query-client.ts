import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { AppServices } from '../services/app-services.ts';

const STALE_TIME_MS = 30_000;

/** Creates the cache of server data, which refetches on reconnection and on foregrounding. */
export function createQueryClient({ connectivity }: AppServices): QueryClient {
  onlineManager.setEventListener((setOnline) => {
    setOnline(connectivity.isOnline());
    return connectivity.subscribe(() => setOnline(connectivity.isOnline()));
  });
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });

  return new QueryClient({
    defaultOptions: {
      // Offline, a query fails at once, so its screen shows the last value or a retry button.
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
        staleTime: STALE_TIME_MS,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
