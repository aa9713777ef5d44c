import './preview.css';
import './text-input-shim.ts';

import { delMany, get, keys, update } from 'idb-keyval';

import { showToast } from '../../src/components/feedback/show-toast.ts';
import type { AppServices } from '../../src/services/app-services.ts';
import { createConnectivity } from '../../src/services/connectivity/connectivity.ts';
import { createFakeFileStorage } from '../../test/fakes/fake-file-storage.ts';
import { FakeLocation } from '../../test/fakes/fake-location.ts';
import { fakeTokenStorage } from '../../test/fakes/fake-token-storage.ts';
import { createDevelopmentBilling } from '../billing/development-billing.ts';
import { FakeBackgroundTask } from '../notifications/fake-background-task.ts';
import { FakeNotifier } from '../notifications/fake-notifier.ts';
import { browserSharing } from './browser-sharing.ts';
import { browserSpeech } from './browser-speech.ts';
import { BrowserTimePicker } from './BrowserTimePicker.tsx';
import { BrowserMapView } from './map/BrowserMapView.tsx';

/** Stand-ins for what a browser lacks. The `api` query parameter selects another server. */
export function createServices(): AppServices {
  const parameters = new URLSearchParams(location.search);
  const apiBaseUrl =
    parameters.get('api') ?? `http://127.0.0.1:${process.env.EXPO_PUBLIC_API_PORT}`;

  return {
    apiBaseUrl,
    fetch: (url, init) => fetch(url, init),
    connectivity: createConnectivity(),
    files: createFakeFileStorage({ get, update, delMany, keys }),
    tokenStorage: fakeTokenStorage,
    location: new FakeLocation(),
    speech: browserSpeech,
    sharing: browserSharing,
    haptics: { playAlert: () => undefined },
    notifier: new FakeNotifier(parameters.has('denyNotifications') ? 'denied' : 'granted'),
    backgroundTask: new FakeBackgroundTask(),
    TimePicker: BrowserTimePicker,
    createBilling: createDevelopmentBilling,
    MapView: BrowserMapView,
    openSystemSettings: async () =>
      showToast('On a phone, this opens the system settings.', 'info'),
  };
}
