import { uniqBy } from 'es-toolkit';

import {
  containsPoint,
  intersectsBoundingBox,
  type BoundingBox,
} from '../../../core/geo/bounding-box.ts';
import type { Poi, PoiCategory } from '../../../core/poi/poi.ts';
import { PACKS_QUERY_KEY } from '../../api/packs/packs-query.ts';
import type { RuntimeBase, RuntimeProcess } from '../../runtime/runtime-base.ts';
import { storedPacksSchema, type Pack } from '../../store/packs/pack.ts';
import {
  completeDownload,
  queueDownload,
  removeDownload,
  removePack,
  restorePacks,
  selectDownloads,
  updateDownload,
} from '../../store/packs/packs-slice.ts';
import { createStoredValue } from '../../store/stored-value.ts';
import { logError } from '../../utils/log-error.ts';
import { downloadPack } from './download-pack.ts';
import { classifyFailure } from './pack-failure.ts';
import { removeUnusedFiles } from './pack-files.ts';
import { PackLibrary } from './pack-library.ts';
import { ReachabilityMonitor } from './reachability-monitor.ts';

const storedPacks = createStoredValue('packs:v1', storedPacksSchema);

/** Downloads packs one at a time, and keeps their files in step with the store. */
export class PackManager implements RuntimeProcess {
  readonly library: PackLibrary;
  readonly reachability: ReachabilityMonitor;
  private activeDownload?: { id: string; controller: AbortController };
  private isStopped = false;

  constructor(private readonly dependencies: RuntimeBase) {
    this.library = new PackLibrary(dependencies);
    this.reachability = new ReachabilityMonitor(dependencies);
  }

  async start(): Promise<void> {
    const stored = await storedPacks.read();
    if (stored) this.dependencies.store.dispatch(restorePacks(stored));
    await this.library.checkPacks();
    this.reachability.start();
    this.startNextDownload();
  }

  stop(): void {
    this.isStopped = true;
    this.activeDownload?.controller.abort();
    this.reachability.stop();
  }

  /** Downloads, retries or updates the area of `pack`. */
  async queuePack(pack: Pack): Promise<void> {
    this.dependencies.store.dispatch(queueDownload(pack));
    this.startNextDownload();
    await this.saveState();
  }

  /** Keeps the ready pack of the area, if the download was an update. */
  async cancelDownload(id: string): Promise<void> {
    this.abortDownload(id);
    this.dependencies.store.dispatch(removeDownload(id));
    await this.saveState();
  }

  async deletePack(id: string): Promise<void> {
    this.abortDownload(id);
    this.dependencies.store.dispatch(removePack(id));
    await this.saveState();
  }

  /** Resolves to undefined when no ready pack intersects `bbox`. */
  async listPois(
    bbox: BoundingBox,
    categories: readonly PoiCategory[],
  ): Promise<Poi[] | undefined> {
    const packs = this.library.listPacks().filter((pack) => intersectsBoundingBox(pack.bbox, bbox));
    if (packs.length === 0) return undefined;
    const pois = (await this.library.loadPois(packs)).filter(
      (poi) => categories.includes(poi.category) && containsPoint(bbox, poi),
    );
    return uniqBy(pois, ({ id }) => id);
  }

  private abortDownload(id: string): void {
    if (this.activeDownload?.id === id) this.activeDownload.controller.abort();
  }

  private startNextDownload(): void {
    const downloads = selectDownloads(this.dependencies.store.getState());
    const next = downloads.find(({ status }) => status !== 'failed');
    if (!next || this.activeDownload || this.isStopped) return;

    const controller = new AbortController();
    this.activeDownload = { id: next.pack.id, controller };
    void this.runDownload(next.pack, controller.signal)
      .then(() => (this.isStopped ? undefined : this.saveState()))
      .catch(logError)
      .finally(() => {
        this.activeDownload = undefined;
        this.startNextDownload();
      });
  }

  private async runDownload(pack: Pack, signal: AbortSignal): Promise<void> {
    const { services, store, queryClient } = this.dependencies;
    const { id } = pack;
    const onProgress = (receivedBytes: number): void =>
      void store.dispatch(updateDownload({ id, receivedBytes }));

    store.dispatch(updateDownload({ id, status: 'downloading' }));
    try {
      await downloadPack(services, pack, { signal, onProgress });
      if (!signal.aborted) store.dispatch(completeDownload(pack));
    } catch (error) {
      if (signal.aborted) return;
      const failure = classifyFailure(error);
      store.dispatch(updateDownload({ id, status: 'failed', failure }));
      if (failure === 'outdated')
        await queryClient.invalidateQueries({ queryKey: PACKS_QUERY_KEY });
    }
  }

  /** Removes files first, because a full disk may have no room for the state until then. */
  private async saveState(): Promise<void> {
    const { services, store } = this.dependencies;
    await removeUnusedFiles(services.files, () => {
      const { readyPacks, downloads } = store.getState().packs;
      return [...readyPacks, ...downloads.map(({ pack }) => pack)];
    });
    const { readyPacks, downloads } = store.getState().packs;
    await storedPacks.write({ readyPacks, downloads });
  }
}
