import type { LatLng } from '../../core/geo/lat-lng.ts';
import type { LocationFix } from '../../core/track/location-fix.ts';
import type {
  FixListener,
  LocationPermission,
  LocationService,
  TrackingMode,
} from '../../src/services/location/location-service.ts';

/** On Mikonkatu, in the sample region. */
export const SAMPLE_POSITION: LatLng = { lat: 60.1694, lng: 24.9454 };

/** A location service whose permission and fixes the caller sets. */
export class FakeLocation implements LocationService {
  permission: LocationPermission = 'granted';
  /** The rider's answer when an undetermined permission is requested. */
  requestAnswer: LocationPermission = 'granted';
  trackingMode: TrackingMode = 'background';
  lastFix: LocationFix = { ...SAMPLE_POSITION, t: Date.now(), accuracyM: 5 };

  private readonly watchListeners = new Set<FixListener>();
  private trackingListener?: FixListener;

  get isTracking(): boolean {
    return this.trackingListener !== undefined;
  }

  emitFix(fix: LocationFix): void {
    this.lastFix = fix;
    this.watchListeners.forEach((listener) => listener(fix));
    this.trackingListener?.(fix);
  }

  async getPermission(): Promise<LocationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<LocationPermission> {
    if (this.permission === 'undetermined') this.permission = this.requestAnswer;
    return this.permission;
  }

  async getCurrentPosition(): Promise<LocationFix> {
    if (this.permission !== 'granted' && this.permission !== 'approximate') {
      throw new Error(`The location permission is "${this.permission}"`);
    }
    return this.lastFix;
  }

  watchPosition(listener: FixListener): () => void {
    this.watchListeners.add(listener);
    listener(this.lastFix);
    return () => this.watchListeners.delete(listener);
  }

  async startTracking(listener: FixListener): Promise<TrackingMode> {
    this.trackingListener = listener;
    return this.trackingMode;
  }

  async stopTracking(): Promise<void> {
    this.trackingListener = undefined;
  }
}
