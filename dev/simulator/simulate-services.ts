import type { AppServices } from '../../src/services/app-services.ts';
import {
  createConnectivity,
  type Connectivity,
} from '../../src/services/connectivity/connectivity.ts';
import type { LocationService } from '../../src/services/location/location-service.ts';
import { FakeLocation } from '../../test/fakes/fake-location.ts';
import type { Simulator } from './simulator.ts';

/** Returns `services` with the network and the location under the simulator's control. */
export function simulateServices(services: AppServices, simulator: Simulator): AppServices {
  return {
    ...services,
    fetch: async (url, init) => {
      await simulator.startup;
      if (simulator.getSettings().isAirplaneMode) throw new TypeError('Network request failed');
      return services.fetch(url, init);
    },
    connectivity: simulateConnectivity(services.connectivity, simulator),
    location: simulateLocation(services.location, simulator),
  };
}

function simulateConnectivity(original: Connectivity, simulator: Simulator): Connectivity {
  const connectivity = createConnectivity();
  const updateConnectivity = (): void =>
    connectivity.setOnline(original.isOnline() && !simulator.getSettings().isAirplaneMode);
  original.subscribe(updateConnectivity);
  simulator.subscribe(updateConnectivity);
  return connectivity;
}

function simulateLocation(original: LocationService, simulator: Simulator): LocationService {
  const isDevice = !(original instanceof FakeLocation);
  const getSource = (): LocationService =>
    isDevice && simulator.getSettings().usesDeviceLocation ? original : simulator.location;

  return {
    getPermission: () => simulator.startup.then(() => getSource().getPermission()),
    requestPermission: async () => {
      const permission = await getSource().requestPermission();
      simulator.updateSettings({ permission: simulator.location.permission });
      return permission;
    },
    getCurrentPosition: () => getSource().getCurrentPosition(),
    watchPosition: (listener) => {
      const stopFunctions = [original, simulator.location].map((source) =>
        source.watchPosition((fix) => source === getSource() && listener(fix)),
      );
      return () => stopFunctions.forEach((stopWatching) => stopWatching());
    },
    startTracking: (listener) => getSource().startTracking(listener),
    stopTracking: () => getSource().stopTracking(),
  };
}
