import { createApiClient } from '../api/api-client.ts';
import { registerCommentWrites } from '../api/community/comment-write.ts';
import { createQueryClient } from '../api/query-client.ts';
import { QueryPersister } from '../api/query-persister.ts';
import { WriteQueue } from '../api/write-queue/write-queue.ts';
import type { AppServices } from '../services/app-services.ts';
import type { Billing } from '../services/billing/billing.ts';
import { HazardAlerter } from '../services/hazards/hazard-alerter.ts';
import { HazardFeed } from '../services/hazards/hazard-feed.ts';
import { PackManager } from '../services/packs/pack-manager.ts';
import { PlaceFinder } from '../services/places/place-finder.ts';
import { RideController } from '../services/ride/ride-controller.ts';
import { RoutePlanner } from '../services/routing/route-planner.ts';
import { SessionManager } from '../services/session/session-manager.ts';
import { TripLibrary } from '../services/trips/trip-library.ts';
import { WeatherReminder } from '../services/weather/weather-reminder.ts';
import { erasePlaces, restorePlaces } from '../store/places/places-slice.ts';
import { restoreSettings } from '../store/settings/settings-slice.ts';
import { createAppStore } from '../store/store.ts';
import type { RuntimeBase, RuntimeProcess } from './runtime-base.ts';

/** Everything that outlives a screen. */
export interface AppRuntime extends RuntimeBase {
  billing: Billing;
  session: SessionManager;
  writeQueue: WriteQueue;
  packs: PackManager;
  hazards: HazardFeed;
  router: RoutePlanner;
  places: PlaceFinder;
  trips: TripLibrary;
  ride: RideController;
  hazardAlerter: HazardAlerter;
  weatherReminder: WeatherReminder;
  /** Resolves when the stored state is restored. */
  startup: Promise<void>;
  stop: () => void;
}

const runtimes = new WeakMap<AppServices, AppRuntime>();

/** Returns the one runtime of `services`. Android remounts the app while a ride keeps running. */
export function getAppRuntime(services: AppServices): AppRuntime {
  const runtime = runtimes.get(services) ?? startAppRuntime(services);
  runtimes.set(services, runtime);
  return runtime;
}

function startAppRuntime(services: AppServices): AppRuntime {
  const api = createApiClient(services, {
    getToken: () => session.getToken(),
    onTokenRejected: (token) => session.handleRejectedToken(token),
  });
  const store = createAppStore();
  const base: RuntimeBase = { services, store, api, queryClient: createQueryClient(services) };

  const session: SessionManager = new SessionManager(base);
  const writeQueue = new WriteQueue({ ...base, session });
  const packs = new PackManager(base);
  const hazards = new HazardFeed({ ...base, session, writeQueue });
  const router = new RoutePlanner({ ...base, packs, hazards });
  const places = new PlaceFinder({ ...base, packs });
  const trips = new TripLibrary({ ...base, writeQueue });
  const ride = new RideController({ ...base, router, trips });
  const hazardAlerter = new HazardAlerter({ ...base, hazards, ride });
  const weatherReminder = new WeatherReminder(base);

  registerCommentWrites(writeQueue, base);
  session.registerCleanup(async ({ isDeleted }) => {
    if (isDeleted) await erasePlaces(store);
  });

  const processes: RuntimeProcess[] = [
    new QueryPersister(base),
    session,
    writeQueue,
    packs,
    hazards,
    ride,
    hazardAlerter,
    weatherReminder,
  ];

  async function startProcesses(): Promise<void> {
    await Promise.all([restoreSettings(store), restorePlaces(store)]);
    for (const process of processes) await process.start();
  }

  return {
    ...base,
    billing: services.createBilling(api),
    session,
    writeQueue,
    packs,
    hazards,
    router,
    places,
    trips,
    ride,
    hazardAlerter,
    weatherReminder,
    startup: startProcesses(),
    stop: () => processes.forEach((process) => process.stop()),
  };
}
