import { isSameDay } from 'date-fns/isSameDay';

import type { NotificationContent, Notifier } from '../../src/services/notifier/notifier.ts';

/** Records its calls and the schedule that they leave. */
export class FakeNotifier implements Notifier {
  readonly calls: (keyof Notifier)[] = [];
  scheduled: (NotificationContent & { time: Date })[] = [];

  constructor(private readonly permission: 'granted' | 'denied' = 'granted') {}

  async registerDevice(): Promise<boolean> {
    this.calls.push('registerDevice');
    return this.hasPermission();
  }

  async hasPermission(): Promise<boolean> {
    return this.permission === 'granted';
  }

  async schedule(time: Date, content: NotificationContent): Promise<void> {
    this.calls.push('schedule');
    const otherDays = this.scheduled.filter((notification) => !isSameDay(notification.time, time));
    this.scheduled = [...otherDays, { time, ...content }];
  }

  async cancel(): Promise<void> {
    this.calls.push('cancel');
    this.scheduled = [];
  }
}
