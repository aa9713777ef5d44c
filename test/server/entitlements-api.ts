import type { AccountsApi } from './accounts-api.ts';
import type { RequestRouter } from './request-router.ts';

export class EntitlementsApi {
  constructor(
    readonly router: RequestRouter,
    readonly accounts: AccountsApi,
  ) {}
}
