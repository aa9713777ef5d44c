import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';

import { hazardsSlice } from './hazards/hazards-slice.ts';
import { packsSlice } from './packs/packs-slice.ts';
import { placesSlice } from './places/places-slice.ts';
import { rideSlice } from './ride/ride-slice.ts';
import { sessionSlice } from './session/session-slice.ts';
import { settingsSlice } from './settings/settings-slice.ts';
import { writeQueueSlice } from './write-queue/write-queue-slice.ts';

const reducer = combineSlices(
  hazardsSlice,
  packsSlice,
  placesSlice,
  rideSlice,
  sessionSlice,
  settingsSlice,
  writeQueueSlice,
);

export type AppState = ReturnType<typeof reducer>;
export type AppStore = Store<AppState>;

/** Creates the store of client state. React Query holds server data. */
export function createAppStore(): AppStore {
  return configureStore({
    reducer,
    // These checks would walk the active route's polyline on every location fix.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}
