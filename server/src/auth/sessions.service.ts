import { createHash, randomBytes } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { addDays } from 'date-fns';

import type { SessionUser } from './session-user.ts';
import { SessionsRepository } from './sessions.repository.ts';

const SESSION_LIFETIME_DAYS = 365;

@Injectable()
export class SessionsService {
  constructor(private readonly repository: SessionsRepository) {}

  /** Returns the new session's token. Only its hash is stored. */
  async createSession(userId: string): Promise<string> {
    const token = randomBytes(32).toString('base64url');
    const expiresAt = addDays(new Date(), SESSION_LIFETIME_DAYS);
    await this.repository.insertSession(hashToken(token), userId, expiresAt);
    return token;
  }

  findUser(token: string): Promise<SessionUser | undefined> {
    return this.repository.findUser(hashToken(token));
  }

  revokeSession(token: string): Promise<void> {
    return this.repository.deleteSession(hashToken(token));
  }

  deleteExpiredSessions(currentTime: Date): Promise<void> {
    return this.repository.deleteExpiredSessions(currentTime);
  }
}

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}
