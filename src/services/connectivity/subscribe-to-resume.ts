import { AppState } from 'react-native';

import type { Connectivity } from './connectivity.ts';

/**
 * Calls `listener` when the network returns or the app comes to the foreground.
 * Returns the unsubscribe function.
 */
export function subscribeToResume(connectivity: Connectivity, listener: () => void): () => void {
  const unsubscribe = connectivity.subscribe(() => {
    if (connectivity.isOnline()) listener();
  });
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => {
    unsubscribe();
    subscription.remove();
  };
}
