import { Controller, Get } from '@nestjs/common';

import { Public } from '../auth/auth.decorators.ts';
import { HealthDto } from './dto/health.dto.ts';
import { HealthService } from './health.service.ts';

@Public()
@Controller('health')
export class HealthController {
  constructor(private readonly health: HealthService) {}

  @Get()
  checkHealth(): Promise<HealthDto> {
    return this.health.checkHealth();
  }
}
