import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createDeviceLocation } from './device-location.ts';

jest.mock('../../utils/log-error.ts');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));

const subscription = { remove: jest.fn() };

const createLocation = (timestamp, coords) => ({
  timestamp,
  coords: { latitude: 60, longitude: 25, accuracy: 5, heading: 90, speed: 4, ...coords },
});

/** Starts tracking, delivers one task event and returns the fixes that were reported. */
async function deliverTaskEvent(event) {
  const fixes = [];
  await createDeviceLocation().startTracking((fix) => fixes.push(fix));
  await TaskManager.defineTask.mock.lastCall[1](event);
  return fixes;
}

beforeEach(() => {
  jest.clearAllMocks();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.watchPositionAsync.mockResolvedValue(subscription);
});

describe('location permission', () => {
  it.each([
    [{ status: 'undetermined' }, 'undetermined'],
    [{ status: 'denied' }, 'denied'],
    [{ status: 'granted', ios: { accuracy: 'full' } }, 'granted'],
    [{ status: 'granted', ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ status: 'granted', android: { accuracy: 'coarse' } }, 'approximate'],
  ])('maps %j to %s', async (response, expected) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue(response);

    expect(await createDeviceLocation().getPermission()).toBe(expected);
  });

  it('is disabled while location services are off', async () => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'granted' });
    Location.hasServicesEnabledAsync.mockResolvedValue(false);

    expect(await createDeviceLocation().getPermission()).toBe('disabled');
  });
});

describe('current position', () => {
  it('is a recent fix, if the system has one', async () => {
    Location.getLastKnownPositionAsync.mockResolvedValueOnce(createLocation(1000));

    expect(await createDeviceLocation().getCurrentPosition()).toMatchObject({ t: 1000 });
  });

  it('is otherwise requested without a system dialog', async () => {
    Location.getCurrentPositionAsync.mockResolvedValueOnce(createLocation(2000));

    await createDeviceLocation().getCurrentPosition();

    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });
});

describe('location tracking', () => {
  it('starts the defined task as a foreground service that never pauses', async () => {
    await createDeviceLocation().startTracking(jest.fn());

    expect(Location.startLocationUpdatesAsync).toHaveBeenCalledWith(
      TaskManager.defineTask.mock.lastCall[0],
      expect.objectContaining({
        accuracy: Location.Accuracy.BestForNavigation,
        pausesUpdatesAutomatically: false,
        foregroundService: expect.objectContaining({ notificationTitle: 'Ride in progress' }),
      }),
    );
  });

  it('reports a batch in time order', async () => {
    const locations = [createLocation(2000), createLocation(1000)];

    expect(await deliverTaskEvent({ data: { locations } })).toMatchObject([
      { t: 1000 },
      { t: 2000 },
    ]);
  });

  it.each([-1, 0])('treats a measurement of %i as unknown', async (value) => {
    const locations = [createLocation(1000, { accuracy: value, heading: value, speed: value })];

    expect(await deliverTaskEvent({ data: { locations } })).toEqual([
      { lat: 60, lng: 25, t: 1000, accuracyM: Infinity },
    ]);
  });

  it('keeps the task running until an overdue timer has fired', async () => {
    const onTimeout = jest.fn();
    setTimeout(onTimeout, 1);

    await deliverTaskEvent({ data: { locations: [createLocation(1000)] } });

    expect(onTimeout).toHaveBeenCalled();
  });

  it('reports nothing for an error event', async () => {
    expect(await deliverTaskEvent({ data: null, error: { message: 'No fix' } })).toEqual([]);
  });

  it('watches in the foreground when background updates are refused', async () => {
    Location.startLocationUpdatesAsync.mockRejectedValueOnce(new Error('Unavailable'));
    const listener = jest.fn();

    const trackingMode = await createDeviceLocation().startTracking(listener);
    Location.watchPositionAsync.mock.lastCall[1](createLocation(1000));

    expect(trackingMode).toBe('foreground');
    expect(listener).toHaveBeenCalledWith(expect.objectContaining({ t: 1000 }));
  });

  it('stops a task that an earlier process registered', async () => {
    TaskManager.isTaskRegisteredAsync.mockResolvedValueOnce(true);

    await createDeviceLocation().stopTracking();

    expect(Location.stopLocationUpdatesAsync).toHaveBeenCalledWith('ride-tracking');
  });

  it('removes a watch that is cancelled before it has started', async () => {
    createDeviceLocation().watchPosition(jest.fn())();
    await new Promise(setImmediate);

    expect(subscription.remove).toHaveBeenCalled();
  });
});
