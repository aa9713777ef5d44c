import type { ApiClient } from '../api/api-client.ts';
import type { BackgroundTask } from './background-task/background-task.ts';
import type { Billing } from './billing/billing.ts';
import type { Connectivity } from './connectivity/connectivity.ts';
import type { FileStorage } from './files/file-storage.ts';
import type { Haptics } from './haptics/haptics.ts';
import type { LocationService } from './location/location-service.ts';
import type { MapAdapter } from './map/map-adapter.ts';
import type { Notifier } from './notifier/notifier.ts';
import type { Sharing } from './sharing/sharing.ts';
import type { SpeechService } from './speech/speech-service.ts';
import type { TimePicker } from './time-picker/time-picker.ts';
import type { TokenStorage } from './token-storage/token-storage.ts';

/** The capabilities that an entry point hands to the app. */
export interface AppServices {
  apiBaseUrl: string;
  fetch: (url: string, init?: RequestInit) => Promise<Response>;
  connectivity: Connectivity;
  files: FileStorage;
  tokenStorage: TokenStorage;
  location: LocationService;
  speech: SpeechService;
  sharing: Sharing;
  haptics: Haptics;
  notifier: Notifier;
  backgroundTask: BackgroundTask;
  TimePicker: TimePicker;
  createBilling: (api: ApiClient) => Billing;
  MapView: MapAdapter;
  openSystemSettings: () => Promise<void>;
}
