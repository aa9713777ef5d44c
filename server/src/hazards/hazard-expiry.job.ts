import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { minutesToMilliseconds } from 'date-fns';

import { HazardsService } from './hazards.service.ts';

@Injectable()
export class HazardExpiryJob {
  constructor(private readonly hazards: HazardsService) {}

  @Interval(minutesToMilliseconds(1))
  expireHazards(): Promise<void> {
    return this.hazards.expireUnconfirmedHazards(new Date());
  }
}
