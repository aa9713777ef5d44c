import { LOCATION_PERMISSION_KEY } from '../../src/hooks/location/useLocationPermission.ts';
import { getAppRuntime, type AppRuntime } from '../../src/runtime/app-runtime.ts';
import type { AppServices } from '../../src/services/app-services.ts';
import { simulateServices } from './simulate-services.ts';
import { SimulatedRider } from './simulated-rider.ts';
import { Simulator } from './simulator.ts';

export interface Simulation {
  runtime: AppRuntime;
  simulator: Simulator;
  rider: SimulatedRider;
}

declare global {
  /** Lets the debugger's console and the end-to-end tests do what the development menu does. */
  var simulation: Simulation;
}

/** Starts the app's runtime on a simulated phone. */
export function startSimulation(services: AppServices): Simulation {
  const simulator = new Simulator();
  const runtime = getAppRuntime(simulateServices(services, simulator));
  const rider = new SimulatedRider(simulator, runtime);
  rider.start();

  // On a phone, the return from the system settings has this effect.
  simulator.subscribe((changes) => {
    if ('permission' in changes || 'usesDeviceLocation' in changes) {
      void runtime.queryClient.invalidateQueries({ queryKey: LOCATION_PERMISSION_KEY });
    }
  });
  return { runtime, simulator, rider };
}
