import { randomUUID } from 'expo-crypto';

import type { LocationFix } from '../../../core/track/location-fix.ts';
import type { RuntimeBase, RuntimeProcess } from '../../runtime/runtime-base.ts';
import { setActiveRide } from '../../store/ride/ride-slice.ts';
import { logError } from '../../utils/log-error.ts';
import type { RoutePlanner } from '../routing/route-planner.ts';
import type { TripLibrary } from '../trips/trip-library.ts';
import type { RidePlan } from './ride-plan.ts';
import type { RideUpdate } from './ride-update.ts';

interface Dependencies extends RuntimeBase {
  router: RoutePlanner;
  trips: TripLibrary;
}

export class RideController implements RuntimeProcess {
  private readonly listeners = new Set<(update: RideUpdate) => void>();
  private readonly alertedIds = new Set<string>();
  private lastFix?: LocationFix;

  constructor(private readonly dependencies: Dependencies) {}

  async start(): Promise<void> {}

  stop(): void {}

  async startRide(plan?: RidePlan): Promise<void> {
    const rideId = randomUUID();
    this.dependencies.store.dispatch(setActiveRide({ id: rideId, plan }));
    await this.dependencies.services.location.startTracking((fix) => {
      this.lastFix = fix;
      this.listeners.forEach((listener) => listener({ rideId, fix, heading: fix.heading }));
    });
  }

  subscribe(listener: (update: RideUpdate) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  getLastFix(): LocationFix | undefined {
    return this.lastFix;
  }

  speak(text: string): void {
    const { store, services } = this.dependencies;
    if (store.getState().settings.voice) services.speech.speak(text).catch(logError);
  }

  hasAlerted(id: string): boolean {
    return this.alertedIds.has(id);
  }

  recordAlert(id: string): void {
    this.alertedIds.add(id);
  }
}
