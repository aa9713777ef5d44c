import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifier } from './device-notifier.ts';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  scheduleNotificationAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('device notifier', () => {
  it('creates a channel on Android only', async () => {
    await createDeviceNotifier().registerDevice();

    const expected = Platform.OS === 'android' ? 1 : 0;
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(expected);
  });

  it('reports a refused permission', async () => {
    expect(await createDeviceNotifier().registerDevice()).toBe(false);
  });

  it('identifies a notification by its local date', async () => {
    const date = new Date(2026, 5, 1, 0, 30);
    const content = { title: 'Clear', body: 'No rain' };

    await createDeviceNotifier().schedule(date, content);

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'daily-weather-2026-06-01',
      content,
      trigger: { type: 'date', date, channelId: 'daily-weather' },
    });
  });

  it('shows a notification that is due while the app is open', async () => {
    createDeviceNotifier();

    const [handler] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
  });
});
