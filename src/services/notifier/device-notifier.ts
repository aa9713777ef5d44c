import { formatISO } from 'date-fns/formatISO';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../../i18n/i18n.ts';
import type { Notifier } from './notifier.ts';

const CHANNEL_ID = 'daily-weather';

export function createDeviceNotifier(): Notifier {
  // Without a handler, a notification that is due while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  return {
    registerDevice: async () => {
      // Android shows its permission prompt only once a channel exists.
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name: i18n.t('weather.notification.channelName'),
          importance: Notifications.AndroidImportance.DEFAULT,
        });
      }
      return (await Notifications.requestPermissionsAsync()).granted;
    },
    hasPermission: async () => (await Notifications.getPermissionsAsync()).granted,
    schedule: async (date, content) => {
      await Notifications.scheduleNotificationAsync({
        identifier: `${CHANNEL_ID}-${formatISO(date, { representation: 'date' })}`,
        content,
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    },
    cancel: () => Notifications.cancelAllScheduledNotificationsAsync(),
  };
}
