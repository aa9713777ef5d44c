import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { sortBy } from 'es-toolkit';

import { containsPoint } from '../../../core/geo/bounding-box.ts';
import { measureDistanceM } from '../../../core/geo/distance.ts';
import type { LatLng } from '../../../core/geo/lat-lng.ts';
import { DatabaseListener } from '../database/database-listener.ts';
import type { RegionDto } from './dto/region.dto.ts';
import { REGIONS_CHANNEL, RegionsRepository } from './regions.repository.ts';

/** An import notifies the servers at once. The interval only retries a load that failed. */
const RELOAD_INTERVAL_MS = 60_000;

/** Returns the decoded artifact of a region that `RegionsService` returned. */
export type ArtifactGetter<Artifact> = (region: RegionDto) => Artifact;

/** Keeps every region and its decoded artifacts in memory, and swaps them after an import. */
@Injectable()
export class RegionsService implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(RegionsService.name);
  private readonly artifactLoaders: ((region: RegionDto) => Promise<void>)[] = [];
  private regions: RegionDto[] = [];
  private pendingReload: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly repository: RegionsRepository,
    private readonly listener: DatabaseListener,
  ) {}

  async onModuleInit(): Promise<void> {
    const reload = (): Promise<void> => this.reloadRegions();
    await this.listener.subscribe(REGIONS_CHANNEL, { onNotification: reload, onReconnect: reload });
    await reload();
  }

  async onModuleDestroy(): Promise<void> {
    await this.pendingReload;
  }

  listRegions(): RegionDto[] {
    return this.regions;
  }

  findRegionAt(point: LatLng): RegionDto | undefined {
    return this.listRegionsAt([point]).at(0);
  }

  /** Returns the regions whose box contains every point, by distance from the first point. */
  listRegionsAt(points: readonly LatLng[]): RegionDto[] {
    return sortBy(
      this.regions.filter(({ bbox }) => points.every((point) => containsPoint(bbox, point))),
      [({ center }) => measureDistanceM(center, points[0])],
    );
  }

  /**
   * Decodes the artifact `kind` of every region before the region is served. Call it in a
   * constructor. A request that holds a replaced region keeps that region's artifacts.
   */
  registerArtifact<Artifact extends object>(
    kind: string,
    decode: (bytes: Uint8Array) => Artifact,
  ): ArtifactGetter<Artifact> {
    const artifacts = new WeakMap<RegionDto, Artifact>();
    this.artifactLoaders.push(async (region) => {
      artifacts.set(region, decode(await this.repository.readArtifact(region.id, kind)));
    });
    return (region) => {
      const artifact = artifacts.get(region);
      if (!artifact) throw new Error(`Artifact ${kind} of region ${region.id} is not loaded`);
      return artifact;
    };
  }

  /** Loads the imports that this instance has not seen. Concurrent calls run in order. */
  @Interval(RELOAD_INTERVAL_MS)
  reloadRegions(): Promise<void> {
    const reload = this.pendingReload.then(() => this.loadChangedRegions());
    this.pendingReload = Promise.allSettled([reload]);
    return reload;
  }

  private async loadChangedRegions(): Promise<void> {
    const regions: (RegionDto | undefined)[] = [];
    for (const stored of await this.repository.listRegions()) {
      const current = this.regions.find(({ id }) => id === stored.id);
      const isCurrent = current?.importId === stored.importId;
      regions.push(!isCurrent && (await this.loadArtifacts(stored)) ? stored : current);
    }
    this.regions = regions.filter((region) => region !== undefined);
  }

  /** Returns false on failure, so that one unreadable region does not stop the others. */
  private async loadArtifacts(region: RegionDto): Promise<boolean> {
    try {
      for (const loadArtifact of this.artifactLoaders) await loadArtifact(region);
      return true;
    } catch (error) {
      this.logger.error(`Region ${region.id} failed to load; import it again. ${String(error)}`);
      return false;
    }
  }
}
