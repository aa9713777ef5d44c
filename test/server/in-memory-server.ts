import { AccountsApi } from './accounts-api.ts';
import { CommunityApi } from './community-api.ts';
import { EntitlementsApi } from './entitlements-api.ts';
import { HazardsApi } from './hazards-api.ts';
import { PacksApi } from './packs-api.ts';
import { PlanningApi } from './planning-api.ts';
import { PoisApi } from './pois-api.ts';
import { RequestRouter } from './request-router.ts';
import { TripsApi } from './trips-api.ts';
import { WeatherApi } from './weather-api.ts';

/** A stand-in for the API, with the same routes. Each part exposes its state to tests. */
export interface InMemoryServer {
  router: RequestRouter;
  accounts: AccountsApi;
  community: CommunityApi;
  entitlements: EntitlementsApi;
  hazards: HazardsApi;
  packs: PacksApi;
  planning: PlanningApi;
  pois: PoisApi;
  trips: TripsApi;
  weather: WeatherApi;
}

export function createInMemoryServer(): InMemoryServer {
  const router = new RequestRouter();
  const accounts = new AccountsApi(router);
  const trips = new TripsApi(router, accounts);
  return {
    router,
    accounts,
    community: new CommunityApi(router, accounts, trips),
    entitlements: new EntitlementsApi(router, accounts),
    hazards: new HazardsApi(router, accounts),
    packs: new PacksApi(router),
    planning: new PlanningApi(router),
    pois: new PoisApi(router),
    trips,
    weather: new WeatherApi(router),
  };
}
