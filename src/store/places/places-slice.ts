import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';

import { showErrorToast } from '../../components/feedback/show-toast.ts';
import type { AppStore } from '../store.ts';
import { createStoredValue } from '../stored-value.ts';
import { watchState } from '../watch-state.ts';
import {
  MAX_RECENT_PLACE_COUNT,
  PLACES_STORAGE_KEY,
  placesSchema,
  type NamedPlace,
  type Places,
  type SavedPlace,
} from './places.ts';

const storedPlaces = createStoredValue(PLACES_STORAGE_KEY, placesSchema);

const initialState: Places = { saved: [], recent: [] };

export const placesSlice = createSlice({
  name: 'places',
  initialState,
  reducers: {
    setPlaces: (_, action: PayloadAction<Places>) => action.payload,
    /** Replaces the place with the same `id`, and an earlier Home or Work. */
    savePlace: {
      prepare: (fields: Omit<SavedPlace, 'id'> & { id?: string }) => ({
        payload: { ...fields, id: fields.id ?? nanoid() },
      }),
      reducer: (places, { payload }: PayloadAction<SavedPlace>) => {
        const isReplaced = ({ id, kind }: SavedPlace): boolean =>
          id === payload.id || (kind === payload.kind && kind !== 'other');
        places.saved = [payload, ...places.saved.filter((saved) => !isReplaced(saved))];
      },
    },
    removeSavedPlace: (places, { payload: id }: PayloadAction<string>) => {
      places.saved = places.saved.filter((saved) => saved.id !== id);
    },
    addRecentPlace: (places, { payload }: PayloadAction<NamedPlace>) => {
      const otherPlaces = places.recent.filter(
        ({ name, context }) => name !== payload.name || context !== payload.context,
      );
      places.recent = [payload, ...otherPlaces].slice(0, MAX_RECENT_PLACE_COUNT);
    },
    clearRecentPlaces: (places) => {
      places.recent = [];
    },
  },
});

export const { savePlace, removeSavedPlace, addRecentPlace, clearRecentPlaces } =
  placesSlice.actions;

/** Loads the stored places, and stores each later change. */
export async function restorePlaces(store: AppStore): Promise<void> {
  store.dispatch(placesSlice.actions.setPlaces((await storedPlaces.read()) ?? initialState));
  watchState(
    store,
    (state) => state.places,
    (places) => void storedPlaces.write(places).catch(showErrorToast),
  );
}

/** Removes saved and recent places from the phone. */
export async function erasePlaces(store: AppStore): Promise<void> {
  store.dispatch(placesSlice.actions.setPlaces(initialState));
  await storedPlaces.remove();
}
