import { Linking } from 'react-native';

import type { AppServices } from './app-services.ts';
import { deviceBackgroundTask } from './background-task/device-background-task.ts';
import { createServerBilling } from './billing/server-billing.ts';
import { createDeviceConnectivity } from './connectivity/device-connectivity.ts';
import { deviceFileStorage } from './files/device-file-storage.ts';
import { deviceHaptics } from './haptics/device-haptics.ts';
import { createDeviceLocation } from './location/device-location.ts';
import { DeviceMapView } from './map/DeviceMapView.tsx';
import { createDeviceNotifier } from './notifier/device-notifier.ts';
import { deviceSharing } from './sharing/device-sharing.ts';
import { deviceSpeech } from './speech/device-speech.ts';
import { DeviceTimePicker } from './time-picker/DeviceTimePicker.tsx';
import { deviceTokenStorage } from './token-storage/device-token-storage.ts';

export function createDeviceServices(apiBaseUrl: string): AppServices {
  return {
    apiBaseUrl,
    fetch: (url, init) => fetch(url, init),
    connectivity: createDeviceConnectivity(),
    files: deviceFileStorage,
    tokenStorage: deviceTokenStorage,
    location: createDeviceLocation(),
    speech: deviceSpeech,
    sharing: deviceSharing,
    haptics: deviceHaptics,
    notifier: createDeviceNotifier(),
    backgroundTask: deviceBackgroundTask,
    TimePicker: DeviceTimePicker,
    createBilling: createServerBilling,
    MapView: DeviceMapView,
    openSystemSettings: () => Linking.openSettings(),
  };
}
