import type { RuntimeBase } from '../../runtime/runtime-base.ts';
import type { PackManager } from '../packs/pack-manager.ts';
import type { HazardFeed } from '../hazards/hazard-feed.ts';

interface Dependencies extends RuntimeBase {
  packs: PackManager;
  hazards: HazardFeed;
}

export class RoutePlanner {
  constructor(private readonly dependencies: Dependencies) {}
}
