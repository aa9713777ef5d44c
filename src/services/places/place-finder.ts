import type { RuntimeBase } from '../../runtime/runtime-base.ts';
import type { PackManager } from '../packs/pack-manager.ts';

interface Dependencies extends RuntimeBase {
  packs: PackManager;
}

export class PlaceFinder {
  constructor(private readonly dependencies: Dependencies) {}
}
