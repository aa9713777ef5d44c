import type { AccountsApi } from './accounts-api.ts';
import type { TripsApi } from './trips-api.ts';
import type { RequestRouter } from './request-router.ts';

export class CommunityApi {
  constructor(
    readonly router: RequestRouter,
    readonly accounts: AccountsApi,
    readonly trips: TripsApi,
  ) {}
}
