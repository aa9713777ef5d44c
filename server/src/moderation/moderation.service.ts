import { Injectable, NotFoundException } from '@nestjs/common';
import { orderBy } from 'es-toolkit';

import { findNearestStreetName } from '../../../core/graph/nearest-street.ts';
import type { HazardDto } from '../hazards/dto/hazard.dto.ts';
import { HazardsService } from '../hazards/hazards.service.ts';
import { RoutesService } from '../routes/routes.service.ts';
import type { FlaggedItemDto, FlaggedItemKeyDto } from './dto/flagged-item.dto.ts';
import { ModerationRepository } from './moderation.repository.ts';

const MIN_FLAG_COUNT = 3;
const MAX_ITEMS_PER_KIND = 100;

@Injectable()
export class ModerationService {
  constructor(
    private readonly repository: ModerationRepository,
    private readonly hazards: HazardsService,
    private readonly routes: RoutesService,
  ) {}

  async listFlaggedItems(): Promise<FlaggedItemDto[]> {
    const [hazards, posts, comments] = await Promise.all([
      this.hazards.listFlaggedHazards(MIN_FLAG_COUNT, MAX_ITEMS_PER_KIND),
      this.repository.listFlaggedPosts(MIN_FLAG_COUNT, MAX_ITEMS_PER_KIND),
      this.repository.listFlaggedComments(MIN_FLAG_COUNT, MAX_ITEMS_PER_KIND),
    ]);
    const items = [...hazards.map((hazard) => this.describeHazard(hazard)), ...posts, ...comments];
    return orderBy(items, ['isHidden', 'flags'], ['asc', 'desc']);
  }

  async setHidden({ kind, id }: FlaggedItemKeyDto, isHidden: boolean): Promise<void> {
    if (kind === 'hazard') {
      await (isHidden ? this.hazards.hideHazard(id) : this.hazards.restoreHazard(id));
    } else if (!(await this.repository.updateHidden(kind, id, isHidden))) {
      throw new NotFoundException(`No ${kind} has id ${id}`);
    }
  }

  private describeHazard(hazard: HazardDto): FlaggedItemDto {
    const graph = this.routes.findGraphAt(hazard);
    return {
      kind: 'hazard',
      id: hazard.id,
      flags: hazard.flags,
      isHidden: hazard.status === 'hidden',
      createdAt: hazard.createdAt,
      text: hazard.note ?? '',
      authorName: null,
      hazard,
      streetName: graph && findNearestStreetName(graph, hazard),
    };
  }
}
