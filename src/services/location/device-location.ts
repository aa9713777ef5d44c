import { delay, sortBy } from 'es-toolkit';
import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import type { LocationFix } from '../../../core/track/location-fix.ts';
import { i18n } from '../../i18n/i18n.ts';
import { logError } from '../../utils/log-error.ts';
import type { FixListener, LocationPermission, LocationService } from './location-service.ts';
import { toLocationFix } from './to-location-fix.ts';

const TRACKING_TASK = 'ride-tracking';

/** Above zero, because Android runs a zero delay without checking the other timers. */
const TIMER_WINDOW_MS = 20;

const RECENT_FIX_OPTIONS = { maxAge: 10_000, requiredAccuracy: 50 };
const MAP_OPTIONS = {
  accuracy: Location.Accuracy.High,
  distanceInterval: 5,
  // Declining Android's accuracy dialog foregrounds the app, which would open it again.
  mayShowUserSettingsDialog: false,
};
const RIDE_OPTIONS = {
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: 1000,
  distanceInterval: 0,
};

/** Call it while the entry file loads, because an event for an undefined task unregisters it. */
export function createDeviceLocation(): LocationService {
  let trackingListener: FixListener | undefined;
  let stopForegroundTracking: (() => void) | undefined;

  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    TRACKING_TASK,
    async ({ data, error }) => {
      if (error) return logError(error);
      for (const fix of sortBy(data.locations.map(toLocationFix), ['t'])) trackingListener?.(fix);
      // In the background, Android runs timers only during a task. This lets overdue ones fire.
      await delay(TIMER_WINDOW_MS);
    },
  );

  return {
    getPermission: async () => readPermission(await Location.getForegroundPermissionsAsync()),
    requestPermission: async () =>
      readPermission(await Location.requestForegroundPermissionsAsync()),
    getCurrentPosition,
    watchPosition: (listener) => watchPosition(MAP_OPTIONS, listener),
    startTracking: async (listener) => {
      trackingListener = listener;
      try {
        await startBackgroundUpdates();
        return 'background';
      } catch (error) {
        logError(error);
        stopForegroundTracking = watchPosition(RIDE_OPTIONS, listener);
        return 'foreground';
      }
    },
    stopTracking: async () => {
      trackingListener = undefined;
      stopForegroundTracking?.();
      stopForegroundTracking = undefined;
      if (await TaskManager.isTaskRegisteredAsync(TRACKING_TASK)) {
        await Location.stopLocationUpdatesAsync(TRACKING_TASK);
      }
    },
  };
}

/** Updates that start while the app is visible need no background permission. */
function startBackgroundUpdates(): Promise<void> {
  return Location.startLocationUpdatesAsync(TRACKING_TASK, {
    ...RIDE_OPTIONS,
    activityType: Location.ActivityType.Fitness,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: i18n.t('ride.notification.title'),
      notificationBody: i18n.t('ride.notification.body'),
    },
  });
}

/** Prefers a recent fix, because a new one can take several seconds. */
async function getCurrentPosition(): Promise<LocationFix> {
  const recentLocation = await Location.getLastKnownPositionAsync(RECENT_FIX_OPTIONS);
  return toLocationFix(recentLocation ?? (await Location.getCurrentPositionAsync(MAP_OPTIONS)));
}

function watchPosition(options: Location.LocationOptions, listener: FixListener): () => void {
  const subscription = Location.watchPositionAsync(options, (location) =>
    listener(toLocationFix(location)),
  ).catch(logError);
  return () => void subscription.then((active) => active?.remove());
}

async function readPermission({
  status,
  ios,
  android,
}: Location.LocationPermissionResponse): Promise<LocationPermission> {
  if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined';
  if (status === Location.PermissionStatus.DENIED) return 'denied';
  if (!(await Location.hasServicesEnabledAsync())) return 'disabled';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'granted';
}
