import type { RuntimeBase, RuntimeProcess } from '../../runtime/runtime-base.ts';
import type { SessionManager } from '../../services/session/session-manager.ts';

interface Dependencies extends RuntimeBase {
  session: SessionManager;
}

export class WriteQueue implements RuntimeProcess {
  constructor(private readonly dependencies: Dependencies) {}

  async start(): Promise<void> {}

  stop(): void {}
}
