import { FakeBackgroundTask } from '../dev/notifications/fake-background-task.ts';
import { FakeNotifier } from '../dev/notifications/fake-notifier.ts';
import type { AppServices } from '../src/services/app-services.ts';
import { createServerBilling } from '../src/services/billing/server-billing.ts';
import {
  createConnectivity,
  type SettableConnectivity,
} from '../src/services/connectivity/connectivity.ts';
import { DeviceTimePicker } from '../src/services/time-picker/DeviceTimePicker.tsx';
import { createFakeFileStorage, createMemoryByteStore } from './fakes/fake-file-storage.ts';
import { FakeLocation } from './fakes/fake-location.ts';
import { createFakeSpeech, type FakeSpeech } from './fakes/fake-speech.ts';
import { fakeTokenStorage } from './fakes/fake-token-storage.ts';
import { FakeMapView } from './fakes/FakeMapView.tsx';
import type { InMemoryServer } from './server/in-memory-server.ts';

export interface TestServices extends AppServices {
  location: FakeLocation;
  speech: FakeSpeech;
  notifier: FakeNotifier;
  backgroundTask: FakeBackgroundTask;
  connectivity: SettableConnectivity;
}

export function createTestServices(server: InMemoryServer): TestServices {
  const connectivity = createConnectivity();
  return {
    apiBaseUrl: 'https://api.test',
    fetch: async (url, init) => {
      if (!connectivity.isOnline()) throw new TypeError('Network request failed');
      return server.router.fetch(url, init);
    },
    connectivity,
    files: createFakeFileStorage(createMemoryByteStore()),
    tokenStorage: fakeTokenStorage,
    location: new FakeLocation(),
    speech: createFakeSpeech(),
    sharing: { shareFile: jest.fn(() => Promise.resolve()) },
    haptics: { playAlert: jest.fn() },
    notifier: new FakeNotifier(),
    backgroundTask: new FakeBackgroundTask(),
    TimePicker: DeviceTimePicker,
    createBilling: createServerBilling,
    MapView: FakeMapView,
    openSystemSettings: jest.fn(() => Promise.resolve()),
  };
}
