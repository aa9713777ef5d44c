import { useSyncExternalStore } from 'react';

import { useRuntime } from './useRuntime.ts';

export function useIsOnline(): boolean {
  const { connectivity } = useRuntime().services;
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}
