import type { RuntimeBase, RuntimeProcess } from '../../runtime/runtime-base.ts';
import type { RoutePlanner } from '../routing/route-planner.ts';
import type { TripLibrary } from '../trips/trip-library.ts';

interface Dependencies extends RuntimeBase {
  router: RoutePlanner;
  trips: TripLibrary;
}

export class RideController implements RuntimeProcess {
  constructor(private readonly dependencies: Dependencies) {}

  async start(): Promise<void> {}

  stop(): void {}
}
