import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';

import type { AccountsApi } from './accounts-api.ts';
import type { RequestRouter } from './request-router.ts';

export class EntitlementsApi {
  /** Set a past date to lock Cool. */
  freeUntil = formatISO(addDays(new Date(), 90), { representation: 'date' });

  constructor(router: RequestRouter, accounts: AccountsApi) {
    router.handle('get', '/v1/entitlements/cool', ({ token }) => ({
      feature: 'cool',
      freeUntil: this.freeUntil,
      requiresPlan: 'plus',
      plan: token ? accounts.requireUser(token).plan : 'free',
    }));
  }
}
