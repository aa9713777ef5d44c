import { createContext, use } from 'react';

import type { AppRuntime } from '../../runtime/app-runtime.ts';

export const RuntimeContext = createContext<AppRuntime | undefined>(undefined);

export function useRuntime(): AppRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside AppProviders');
  return runtime;
}
