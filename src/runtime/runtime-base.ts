import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '../api/api-client.ts';
import type { AppServices } from '../services/app-services.ts';
import type { AppStore } from '../store/store.ts';

/** The objects on which every long-lived part of the app depends. */
export interface RuntimeBase {
  services: AppServices;
  store: AppStore;
  queryClient: QueryClient;
  api: ApiClient;
}

/** A long-lived part of the app, which works whether or not a screen is mounted. */
export interface RuntimeProcess {
  /** Restores stored state and subscribes. The first screen waits, so it awaits no request. */
  start(): Promise<void>;
  /** Cancels timers and subscriptions. */
  stop(): void;
}
