import type { RuntimeBase, RuntimeProcess } from '../../runtime/runtime-base.ts';
import type { HazardFeed } from './hazard-feed.ts';
import type { RideController } from '../ride/ride-controller.ts';

interface Dependencies extends RuntimeBase {
  hazards: HazardFeed;
  ride: RideController;
}

export class HazardAlerter implements RuntimeProcess {
  constructor(private readonly dependencies: Dependencies) {}

  async start(): Promise<void> {}

  stop(): void {}
}
