/** Periodic work that the system runs when it chooses, also while the app is closed. */
export interface BackgroundTask {
  /** Call once per launch. A run that the system has already started waits for it. */
  setHandler(handler: () => Promise<void>): void;
  /** The registration outlives the process. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
