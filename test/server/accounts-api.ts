import { randomUUID } from 'expo-crypto';

import type { User } from '../../src/store/session/session-slice.ts';
import { Refusal, type RequestRouter } from './request-router.ts';

export class AccountsApi {
  readonly usersByToken = new Map<string, User>();

  constructor(router: RequestRouter) {
    router.handle('get', '/v1/me', ({ token }) => this.requireUser(token));
  }

  createSession(fields: Partial<User> = {}): { token: string; user: User } {
    const token = randomUUID();
    const user: User = {
      id: randomUUID(),
      email: 'rider@example.com',
      displayName: 'Test Rider',
      neighbourhoodId: null,
      role: 'rider',
      plan: 'free',
      xp: 0,
      streakDays: 0,
      lastRideDate: null,
      createdAt: new Date().toISOString(),
      ...fields,
    };
    this.usersByToken.set(token, user);
    return { token, user: { ...user } };
  }

  /** Returns the server's own record, which a handler may change. */
  requireUser(token = ''): User {
    const user = this.usersByToken.get(token);
    if (!user) throw new Refusal(401, 'UNAUTHORIZED');
    return user;
  }
}
