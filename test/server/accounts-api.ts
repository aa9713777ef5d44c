import { randomUUID } from 'expo-crypto';

import type { Schemas } from '../../src/api/api-client.ts';
import type { User } from '../../src/store/session/session-slice.ts';
import { Refusal, type RequestRouter } from './request-router.ts';

export class AccountsApi {
  readonly usersByToken = new Map<string, User>();
  readonly usersByEmail = new Map<string, User>();
  readonly codesByEmail = new Map<string, string>();
  private lastCode = 123_455;

  constructor(router: RequestRouter) {
    router.handle('get', '/v1/me', ({ token }) => this.requireUser(token));
    router.handle('post', '/v1/auth/codes', ({ body: { email } }) => {
      if (!email.includes('@')) throw new Refusal(400, 'VALIDATION_FAILED');
      this.lastCode += 1;
      this.codesByEmail.set(email, String(this.lastCode));
    });
    router.handle('post', '/v1/auth/sessions', ({ body }) => {
      this.verifyCode(body);
      const user = this.usersByEmail.get(body.email);
      if (!user) throw new Refusal(404, 'ACCOUNT_NOT_FOUND');
      return this.createSession(user);
    });
    router.handle('post', '/v1/auth/accounts', ({ body }) => {
      this.verifyCode(body);
      return this.createSession({ email: body.email, displayName: body.displayName });
    });
    router.handle('delete', '/v1/auth/sessions/current', ({ token = '' }) => {
      this.usersByToken.delete(token);
    });
  }

  createSession(fields: Partial<User> = {}): Schemas['SessionDto'] {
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
    this.usersByEmail.set(user.email, user);
    this.codesByEmail.delete(user.email);
    return { token, user: { ...user } };
  }

  /** Returns the server's own record, which a handler may change. */
  requireUser(token = ''): User {
    const user = this.usersByToken.get(token);
    if (!user) throw new Refusal(401, 'UNAUTHORIZED');
    return user;
  }

  private verifyCode({ email, code }: Schemas['SessionRequestDto']): void {
    if (!this.codesByEmail.has(email)) throw new Refusal(401, 'CODE_EXPIRED');
    if (this.codesByEmail.get(email) !== code) throw new Refusal(401, 'CODE_INVALID');
  }
}
