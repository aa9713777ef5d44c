import { createFakeWeather } from '../../../test/fakes/fake-weather.ts';
import { startTestRuntime } from '../../../test/test-runtime.ts';
import { updateSettings } from '../../store/settings/settings-slice.ts';

const HOUR_MS = 3_600_000;
const POSITION = { lat: 52.51234, lng: 13.41234 };

/** Lets the pending requests, storage writes and scheduling calls finish. */
const flushTasks = () => jest.advanceTimersByTimeAsync(2_000);

async function startReminder(changesByHour = {}) {
  const testRuntime = await startTestRuntime();
  const { runtime, server } = testRuntime;
  server.weather.forecast = createFakeWeather(changesByHour);
  await runtime.weatherReminder.setPosition(POSITION);

  async function setTime(weatherNotifyTime: string | null) {
    runtime.store.dispatch(updateSettings({ weatherNotifyTime }));
    await flushTasks();
  }
  return { ...testRuntime, ...testRuntime.services, setTime };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2026, 5, 1, 0), doNotFake: ['nextTick', 'queueMicrotask'] });
});
afterEach(() => jest.useRealTimers());

describe('WeatherReminder', () => {
  it('schedules temperature, rain and the air quality index for 07:30', async () => {
    const { notifier, setTime } = await startReminder({
      7: { tempC: 11, eaqi: 3 },
      15: { precipMm: 1.2 },
    });

    await setTime('07:30');

    expect(notifier.scheduled[0]).toEqual({
      time: new Date(2026, 5, 1, 7, 30),
      title: 'Partly cloudy, 11° now, up to 14°',
      body: 'Rain from 15:00, 1.2 mm in all. Air moderate (index 3 of 6).',
    });
  });

  it('does nothing while the setting is off', async () => {
    const { notifier, server } = await startReminder();

    expect(notifier.calls).toEqual([]);
    expect(server.weather.queries).toEqual([]);
  });

  it("drops today's notification when the new time has passed", async () => {
    const { notifier, setTime } = await startReminder();
    await setTime('07:30');
    jest.advanceTimersByTime(7 * HOUR_MS);

    await setTime('06:00');

    expect(notifier.scheduled[0].time).toEqual(new Date(2026, 5, 2, 6));
  });

  it('stops the notifications and the background task when turned off', async () => {
    const { notifier, backgroundTask, setTime } = await startReminder();
    await setTime('07:30');

    await setTime(null);

    expect(notifier.scheduled).toEqual([]);
    expect(backgroundTask.isEnabled).toBe(false);
  });

  it('leaves nothing scheduled when turned off during scheduling', async () => {
    const { notifier, runtime, setTime } = await startReminder();
    jest.spyOn(notifier, 'schedule').mockImplementationOnce(async () => {
      runtime.store.dispatch(updateSettings({ weatherNotifyTime: null }));
    });

    await setTime('07:30');

    expect(notifier.scheduled).toEqual([]);
  });

  it('takes a newer forecast from the background task', async () => {
    const { notifier, backgroundTask, server, setTime } = await startReminder();
    await setTime('07:30');
    jest.advanceTimersByTime(5 * HOUR_MS);
    server.weather.forecast = createFakeWeather({ 2: { tempC: 25 } });

    await backgroundTask.runTask();

    expect(notifier.scheduled[0].title).toContain('25° now');
  });

  it('keeps the last forecast when the refresh fails', async () => {
    const { notifier, backgroundTask, connectivity, setTime } = await startReminder();
    await setTime('07:30');
    jest.advanceTimersByTime(HOUR_MS);
    connectivity.setOnline(false);

    await backgroundTask.runTask();

    expect(notifier.scheduled[0].title).toContain('14° now');
  });

  it('requests the stored grid cell after a restart', async () => {
    const { runtime, setTime } = await startReminder();
    await setTime('07:30');
    runtime.stop();

    const { server } = await startTestRuntime();
    await flushTasks();

    expect(server.weather.queries).toEqual(['lat=52.5&lng=13.4']);
  });
});
