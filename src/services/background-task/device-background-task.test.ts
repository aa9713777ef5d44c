import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { deviceBackgroundTask } from './device-background-task.ts';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

const [taskName, runTask] = defineTask.mock.lastCall;

describe('device background task', () => {
  it('runs a handler that is set after the system started the task', async () => {
    const handler = jest.fn();
    const run = runTask();

    deviceBackgroundTask.setHandler(handler);
    await run;

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('registers the defined task when enabled', async () => {
    await deviceBackgroundTask.setEnabled(true);
    expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 180 });
  });

  it('unregisters it when disabled', async () => {
    await deviceBackgroundTask.setEnabled(false);
    expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
  });
});
