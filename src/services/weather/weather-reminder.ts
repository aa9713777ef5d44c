import { isEqual, Mutex } from 'es-toolkit';
import { z } from 'zod';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { getWeatherCell } from '../../../core/weather/weather-cell.ts';
import { createWeatherQuery, findCachedWeather } from '../../api/weather/weather-query.ts';
import { showErrorToast } from '../../components/feedback/show-toast.ts';
import type { RuntimeBase, RuntimeProcess } from '../../runtime/runtime-base.ts';
import { createStoredValue } from '../../store/stored-value.ts';
import { watchState } from '../../store/watch-state.ts';
import { logError } from '../../utils/log-error.ts';
import { subscribeToResume } from '../connectivity/subscribe-to-resume.ts';
import { planNotifications } from './plan-notifications.ts';

const storedCell = createStoredValue(
  'weather-cell:v1',
  z.object({ lat: z.number(), lng: z.number() }),
);

/**
 * Keeps the daily weather notifications scheduled. Their text is fixed when they are scheduled,
 * so they are replaced whenever a newer forecast can be fetched.
 */
export class WeatherReminder implements RuntimeProcess {
  private readonly scheduleMutex = new Mutex();
  private subscriptions: (() => void)[] = [];
  private cell?: LatLng;

  constructor(private readonly dependencies: RuntimeBase) {}

  async start(): Promise<void> {
    const { services, store } = this.dependencies;
    this.cell = await storedCell.read();

    const refresh = (): void => void this.refreshNotifications().catch(logError);
    this.subscriptions = [
      watchState(
        store,
        ({ settings }) => settings.weatherNotifyTime,
        () => void this.replaceNotifications().catch(showErrorToast),
      ),
      watchState(store, ({ settings }) => settings.units, refresh),
      subscribeToResume(services.connectivity, refresh),
    ];
    services.backgroundTask.setHandler(() => this.refreshNotifications());
    refresh();
  }

  stop(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  /** Sets the place that the notifications describe. Only its grid cell is stored. */
  async setPosition(position: LatLng): Promise<void> {
    const cell = getWeatherCell(position);
    if (isEqual(cell, this.cell)) return;
    this.cell = cell;
    await storedCell.write(cell);
    await this.refreshNotifications();
  }

  private async replaceNotifications(): Promise<void> {
    const { notifier, backgroundTask } = this.dependencies.services;
    await this.runExclusively(async () => {
      await notifier.cancel();
      if (!this.isEnabled()) await backgroundTask.setEnabled(false);
      // Schedules from the cache first, because the rider may leave before a request ends.
      await this.scheduleNotifications();
    });
    await this.refreshNotifications();
  }

  /** Cancels nothing, because Android may still be about to deliver today's notification late. */
  private async refreshNotifications(): Promise<void> {
    const { api, queryClient } = this.dependencies;
    if (!this.isEnabled()) return;
    if (this.cell) await queryClient.prefetchQuery(createWeatherQuery(api, this.cell));
    await this.runExclusively(() => this.scheduleNotifications());
  }

  private async scheduleNotifications(): Promise<void> {
    const { queryClient, services, store } = this.dependencies;
    const { weatherNotifyTime: timeOfDay, units } = store.getState().settings;
    if (timeOfDay === null || !(await services.notifier.hasPermission())) return;

    const weather = this.cell && findCachedWeather(queryClient, this.cell);
    const notifications = planNotifications({ timeOfDay, currentTime: new Date(), units, weather });
    for (const { time, content } of notifications) await services.notifier.schedule(time, content);
    await services.backgroundTask.setEnabled(true);
  }

  private isEnabled(): boolean {
    return this.dependencies.store.getState().settings.weatherNotifyTime !== null;
  }

  private async runExclusively(action: () => Promise<void>): Promise<void> {
    await this.scheduleMutex.acquire();
    await action().finally(() => this.scheduleMutex.release());
  }
}
