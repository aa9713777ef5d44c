import { Injectable } from '@nestjs/common';
import { millisecondsInMinute } from 'date-fns/constants';
import { uniqBy } from 'es-toolkit';

import { containsPoint, type BoundingBox } from '../../../core/geo/bounding-box.ts';
import { POI_CATEGORIES, type Poi, type PoiCategory } from '../../../core/poi/poi.ts';
import { summarizePois } from '../../../core/poi/summarize-pois.ts';
import { InjectConfig, type ServerConfig } from '../config/server-config.ts';
import { FeedCache } from '../feeds/feed-cache.ts';
import type { RegionDto } from '../regions/dto/region.dto.ts';
import { RegionsService } from '../regions/regions.service.ts';
import type { PoiListDto } from './dto/poi.dto.ts';
import { PoisRepository } from './pois.repository.ts';
import { fetchRentalStations, type RentalStation } from './rental/fetch-rental-stations.ts';
import { mergeRentalStations } from './rental/merge-rental-stations.ts';

@Injectable()
export class PoisService {
  /** A re-import replaces the region object, which releases its entry. */
  private readonly poisByRegion = new WeakMap<RegionDto, Poi[]>();

  private readonly rentalSystems = new FeedCache({
    name: 'GBFS',
    maxAgeMs: millisecondsInMinute,
    fetchValue: fetchRentalStations,
  });

  constructor(
    @InjectConfig() private readonly config: ServerConfig,
    private readonly regions: RegionsService,
    private readonly repository: PoisRepository,
  ) {}

  async listPois(
    bbox: BoundingBox,
    categories: readonly PoiCategory[] = POI_CATEGORIES,
  ): Promise<PoiListDto> {
    const [pois, stations] = await Promise.all([
      this.listMappedPois(bbox, categories),
      categories.includes('rental') ? this.listRentalStations(bbox) : [],
    ]);
    return summarizePois(mergeRentalStations(pois, stations));
  }

  private async listMappedPois(
    bbox: BoundingBox,
    categories: readonly PoiCategory[],
  ): Promise<Poi[]> {
    const isMatch = (poi: Poi): boolean =>
      containsPoint(bbox, poi) && categories.includes(poi.category);
    const regionPois = await Promise.all(
      this.regions.listRegions().map((region) => this.loadRegionPois(region)),
    );
    const matches = regionPois.flatMap((pois) => pois.filter(isMatch));
    // Regions can overlap.
    return uniqBy(matches, ({ id }) => id);
  }

  private async loadRegionPois(region: RegionDto): Promise<Poi[]> {
    const pois = this.poisByRegion.get(region) ?? (await this.repository.listRegionPois(region.id));
    this.poisByRegion.set(region, pois);
    return pois;
  }

  private async listRentalStations(bbox: BoundingBox): Promise<RentalStation[]> {
    const readings = await Promise.all(
      this.config.GBFS_FEED_URLS.map((url) => this.rentalSystems.getReading(url)),
    );
    return readings
      .flatMap((reading) => reading?.value ?? [])
      .filter((station) => containsPoint(bbox, station));
  }
}
