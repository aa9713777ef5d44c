import { Injectable } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import { minutesToMilliseconds } from 'date-fns';

import { SessionsService } from './sessions.service.ts';
import { SignInCodesService } from './sign-in-codes.service.ts';

@Injectable()
export class AuthCleanupJob {
  constructor(
    private readonly codes: SignInCodesService,
    private readonly sessions: SessionsService,
  ) {}

  @Interval(minutesToMilliseconds(10))
  async deleteExpiredRecords(currentTime = new Date()): Promise<void> {
    await this.codes.deleteExpiredCodes(currentTime);
    await this.sessions.deleteExpiredSessions(currentTime);
  }
}
