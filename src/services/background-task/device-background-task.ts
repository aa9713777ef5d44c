import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { logError } from '../../utils/log-error.ts';
import type { BackgroundTask } from './background-task.ts';

const TASK_NAME = 'refresh-daily-weather';
const MIN_INTERVAL_MINUTES = 180;

type Handler = () => Promise<void>;

let resolveHandler: (handler: Handler) => void;
const pendingHandler = new Promise<Handler>((resolve) => {
  resolveHandler = resolve;
});

// At module scope, because an event for an undefined task unregisters the task.
defineTask(TASK_NAME, async () => {
  try {
    const runHandler = await pendingHandler;
    await runHandler();
    return BackgroundTaskResult.Success;
  } catch (error) {
    logError(error);
    return BackgroundTaskResult.Failed;
  }
});

export const deviceBackgroundTask: BackgroundTask = {
  setHandler: (handler) => resolveHandler(handler),
  setEnabled: (isEnabled) =>
    isEnabled
      ? registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
      : unregisterTaskAsync(TASK_NAME),
};
