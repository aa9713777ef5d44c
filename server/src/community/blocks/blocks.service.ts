import { BadRequestException, Injectable } from '@nestjs/common';

import type { BlockedRiderDto } from '../dto/blocked-rider.dto.ts';
import { BlocksRepository } from './blocks.repository.ts';

@Injectable()
export class BlocksService {
  constructor(private readonly repository: BlocksRepository) {}

  listBlockedRiders(blockerId: string): Promise<BlockedRiderDto[]> {
    return this.repository.listBlockedRiders(blockerId);
  }

  async blockRider(blockerId: string, blockedId: string): Promise<void> {
    if (blockedId.toLowerCase() === blockerId) {
      throw new BadRequestException('id must be the id of another rider');
    }
    await this.repository.insertBlock(blockerId, blockedId);
  }

  unblockRider(blockerId: string, blockedId: string): Promise<void> {
    return this.repository.deleteBlock(blockerId, blockedId);
  }
}
