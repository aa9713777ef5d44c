import { Injectable } from '@nestjs/common';

import { SignInCodesService } from '../auth/sign-in-codes.service.ts';
import { Database } from '../database/database.ts';
import { HazardsService } from '../hazards/hazards.service.ts';
import { HeatmapRepository } from '../heatmap/heatmap.repository.ts';
import { NeighbourhoodsService } from '../neighbourhoods/neighbourhoods.service.ts';
import type { UserChangesDto } from '../users/dto/user-changes.dto.ts';
import type { UserDto } from '../users/dto/user.dto.ts';
import { UsersRepository } from '../users/users.repository.ts';
import { UsersService } from '../users/users.service.ts';

@Injectable()
export class AccountService {
  constructor(
    private readonly database: Database,
    private readonly hazards: HazardsService,
    private readonly heatmap: HeatmapRepository,
    private readonly neighbourhoods: NeighbourhoodsService,
    private readonly signInCodes: SignInCodesService,
    private readonly users: UsersService,
    private readonly usersRepository: UsersRepository,
  ) {}

  async updateAccount(userId: string, changes: UserChangesDto): Promise<UserDto> {
    const { neighbourhoodId } = changes;
    if (typeof neighbourhoodId === 'string')
      await this.neighbourhoods.assertExists(neighbourhoodId);
    await this.usersRepository.updateUser(userId, changes);
    return this.users.getUser(userId);
  }

  /** Corrects what counts the rider, then lets the foreign keys delete the rider's rows. */
  deleteAccount(userId: string): Promise<void> {
    return this.database.runTransaction(async () => {
      await this.usersRepository.lockUser(userId);
      await this.heatmap.removeRides(userId);
      await this.hazards.removeRiderData(userId);
      await this.signInCodes.deleteCodesOfUser(userId);
      await this.usersRepository.deleteUser(userId);
    });
  }
}
