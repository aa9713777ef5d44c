import { Injectable } from '@nestjs/common';

import { TripsRepository } from '../trips/trips.repository.ts';
import { UsersService } from '../users/users.service.ts';
import { AccountExportRepository } from './account-export.repository.ts';
import type { AccountExportDto, TripExportDto } from './dto/account-export.dto.ts';

const FORMAT_VERSION = 1;

@Injectable()
export class AccountExportService {
  constructor(
    private readonly repository: AccountExportRepository,
    private readonly trips: TripsRepository,
    private readonly users: UsersService,
  ) {}

  async exportAccount(userId: string): Promise<AccountExportDto> {
    return {
      formatVersion: FORMAT_VERSION,
      user: await this.users.getUser(userId),
      activity: await this.repository.readActivity(userId),
    };
  }

  exportTrips(userId: string, cursor?: string): Promise<TripExportDto> {
    return this.trips.listTrips(userId, cursor);
  }
}
