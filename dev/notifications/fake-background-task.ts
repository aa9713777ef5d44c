import type { BackgroundTask } from '../../src/services/background-task/background-task.ts';

export class FakeBackgroundTask implements BackgroundTask {
  isEnabled = false;
  private handler?: () => Promise<void>;

  setHandler(handler: () => Promise<void>): void {
    this.handler = handler;
  }

  async setEnabled(isEnabled: boolean): Promise<void> {
    this.isEnabled = isEnabled;
  }

  /** Runs the task once, as the system would. */
  async runTask(): Promise<void> {
    if (this.isEnabled) await this.handler?.();
  }
}
