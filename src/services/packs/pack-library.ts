import { compact, isSubset } from 'es-toolkit';

import { FormatError } from '../../../core/binary/container.ts';
import { joinStreetGraphs } from '../../../core/graph/graph-slices.ts';
import type { PackReader } from '../../../core/packs/open-pack.ts';
import type { Poi } from '../../../core/poi/poi.ts';
import { Router } from '../../../core/routing/router.ts';
import type { PlaceIndex } from '../../../core/search/place-index.ts';
import type { RuntimeBase } from '../../runtime/runtime-base.ts';
import type { Pack } from '../../store/packs/pack.ts';
import { rejectPack, selectReadyPacks } from '../../store/packs/packs-slice.ts';
import { logError } from '../../utils/log-error.ts';
import { classifyFailure } from './pack-failure.ts';
import { openPackFile } from './pack-files.ts';

type SectionReader<Section> = (reader: PackReader) => Promise<Section>;
type SectionCache<Section> = WeakMap<Pack, Promise<Section | undefined>>;

/** Loads sections of the ready packs on first use. A damaged pack is rejected and left out. */
export class PackLibrary {
  private readonly placeIndexes: SectionCache<PlaceIndex> = new WeakMap();
  private readonly pois: SectionCache<Poi[]> = new WeakMap();
  /** A graph takes tens of megabytes, so only the latest is kept. */
  private latestRouting?: { packs: Pack[]; router: Promise<Router | undefined> };

  constructor(private readonly dependencies: RuntimeBase) {}

  listPacks(): Pack[] {
    return selectReadyPacks(this.dependencies.store.getState());
  }

  /** Rejects the packs whose file is missing, cut off or of another format version. */
  async checkPacks(): Promise<void> {
    for (const pack of this.listPacks()) await this.readSection(pack, async (reader) => reader);
  }

  loadPlaceIndexes(packs: Pack[]): Promise<PlaceIndex[]> {
    return this.loadSections(packs, this.placeIndexes, (reader) => reader.readPlaceIndex());
  }

  async loadPois(packs: Pack[]): Promise<Poi[]> {
    return (await this.loadSections(packs, this.pois, (reader) => reader.readPois())).flat();
  }

  /** Resolves to a router that covers `packs`, or to undefined if one of them cannot be read. */
  loadRouter(packs: Pack[]): Promise<Router | undefined> {
    if (!this.latestRouting || !isSubset(this.latestRouting.packs, packs)) {
      this.latestRouting = { packs, router: this.createRouter(packs) };
    }
    return this.latestRouting.router;
  }

  private async createRouter(packs: Pack[]): Promise<Router | undefined> {
    const graphs = compact(
      await Promise.all(
        packs.map((pack) => this.readSection(pack, (reader) => reader.readGraph())),
      ),
    );
    if (graphs.length === packs.length) return new Router(joinStreetGraphs(graphs));
    this.latestRouting = undefined;
    return undefined;
  }

  private async loadSections<Section extends object>(
    packs: Pack[],
    cache: SectionCache<Section>,
    read: SectionReader<Section>,
  ): Promise<Section[]> {
    for (const pack of packs) {
      if (!cache.has(pack)) cache.set(pack, this.readSection(pack, read));
    }
    return compact(await Promise.all(packs.map((pack) => cache.get(pack))));
  }

  private async readSection<Section>(
    pack: Pack,
    read: SectionReader<Section>,
  ): Promise<Section | undefined> {
    const { services, store } = this.dependencies;
    try {
      return await read(await openPackFile(services.files, pack));
    } catch (error) {
      if (error instanceof FormatError) {
        store.dispatch(rejectPack({ pack, failure: classifyFailure(error) }));
      } else {
        logError(error);
      }
      return undefined;
    }
  }
}
