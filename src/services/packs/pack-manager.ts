import type { RuntimeBase, RuntimeProcess } from '../../runtime/runtime-base.ts';

export class PackManager implements RuntimeProcess {
  constructor(private readonly dependencies: RuntimeBase) {}

  async start(): Promise<void> {}

  stop(): void {}
}
