import type { RuntimeBase, RuntimeProcess } from '../../runtime/runtime-base.ts';
import type { SessionManager } from '../session/session-manager.ts';
import type { WriteQueue } from '../../api/write-queue/write-queue.ts';

interface Dependencies extends RuntimeBase {
  session: SessionManager;
  writeQueue: WriteQueue;
}

export class TripLibrary implements RuntimeProcess {
  constructor(private readonly dependencies: Dependencies) {}

  async start(): Promise<void> {}

  stop(): void {}
}
