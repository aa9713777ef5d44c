import { Injectable, type OnModuleInit } from '@nestjs/common';

import { toRoutingHazard } from '../../../core/hazards/hazard.ts';
import { isRoutedHazard, type RoutingHazard } from '../../../core/routing/costs/hazard-risks.ts';
import { DatabaseListener } from '../database/database-listener.ts';
import type { HazardDto } from './dto/hazard.dto.ts';
import { HazardsRepository } from './hazards.repository.ts';
import { HAZARD_CHANNEL } from './hazards.service.ts';

/** Keeps the hazards that can raise a street's risk in memory, so that a route costs no query. */
@Injectable()
export class RoutingHazardsService implements OnModuleInit {
  private readonly hazardsById = new Map<string, RoutingHazard>();
  private cachedList?: readonly RoutingHazard[];
  private changesDuringLoad?: HazardDto[];

  constructor(
    private readonly listener: DatabaseListener,
    private readonly repository: HazardsRepository,
  ) {}

  async onModuleInit(): Promise<void> {
    await this.listener.subscribe(HAZARD_CHANNEL, {
      onNotification: (payload) => {
        const hazard = JSON.parse(payload) as HazardDto;
        this.changesDuringLoad?.push(hazard);
        this.applyChange(hazard);
      },
      onReconnect: () => this.loadHazards(),
    });
    await this.loadHazards();
  }

  /** Returns the same array until a hazard starts or stops affecting routes. */
  listRoutingHazards(): readonly RoutingHazard[] {
    this.cachedList ??= [...this.hazardsById.values()];
    return this.cachedList;
  }

  private async loadHazards(): Promise<void> {
    const changes: HazardDto[] = [];
    this.changesDuringLoad = changes;
    try {
      const hazards = await this.repository.listPeerConfirmed();
      this.hazardsById.clear();
      this.cachedList = undefined;
      for (const hazard of [...hazards, ...changes]) this.applyChange(hazard);
    } finally {
      this.changesDuringLoad = undefined;
    }
  }

  private applyChange(hazard: HazardDto): void {
    const routingHazard = toRoutingHazard(hazard);
    const isRouted = hazard.status === 'active' && isRoutedHazard(routingHazard);
    if (isRouted === this.hazardsById.has(hazard.id)) return;

    if (isRouted) this.hazardsById.set(hazard.id, routingHazard);
    else this.hazardsById.delete(hazard.id);
    this.cachedList = undefined;
  }
}
