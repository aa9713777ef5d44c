import { selectDownloads } from '../src/store/packs/packs-slice.ts';
import type { Pack } from '../src/store/packs/pack.ts';
import type { TestRuntime } from './test-runtime.ts';

/** Resolves when every download is ready or has failed, and the state is saved. */
export async function waitForDownloads({ runtime }: TestRuntime): Promise<void> {
  const isBusy = (): boolean =>
    selectDownloads(runtime.store.getState()).some(({ status }) => status !== 'failed');
  while (isBusy()) await new Promise(setImmediate);
  await new Promise(setImmediate);
}

export async function downloadPacks(app: TestRuntime, ...packs: Pack[]): Promise<void> {
  for (const pack of packs) await app.runtime.packs.queuePack(pack);
  await waitForDownloads(app);
}
