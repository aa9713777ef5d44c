import { Injectable, ServiceUnavailableException } from '@nestjs/common';

import { Database } from '../database/database.ts';
import type { HealthDto } from './dto/health.dto.ts';

@Injectable()
export class HealthService {
  constructor(private readonly database: Database) {}

  async checkHealth(): Promise<HealthDto> {
    await this.database.checkConnection().catch((cause: unknown) => {
      throw new ServiceUnavailableException('The database is unavailable', { cause });
    });
    return { status: 'ok' };
  }
}
