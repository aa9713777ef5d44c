import type { LocationFix } from '../../../core/track/location-fix.ts';

/** `disabled` means that the app has permission but the phone's location is switched off. */
export type LocationPermission = 'undetermined' | 'granted' | 'approximate' | 'denied' | 'disabled';

export type FixListener = (fix: LocationFix) => void;

export type TrackingMode = 'background' | 'foreground';

export interface LocationService {
  getPermission: () => Promise<LocationPermission>;
  requestPermission: () => Promise<LocationPermission>;
  /** Rejects without permission. */
  getCurrentPosition: () => Promise<LocationFix>;
  /** Reports the position while the app is visible. Returns the unsubscribe function. */
  watchPosition: (listener: FixListener) => () => void;
  /** Reports a fix each second, in time order. Resolves to whether a locked screen stops them. */
  startTracking: (listener: FixListener) => Promise<TrackingMode>;
  /** Also stops tracking that an earlier process started. */
  stopTracking: () => Promise<void>;
}
