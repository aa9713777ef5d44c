import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';

import { showErrorToast } from '../../components/feedback/show-toast.ts';
import type { AppStore } from '../store.ts';
import { createStoredValue } from '../stored-value.ts';
import { watchState } from '../watch-state.ts';
import { SETTINGS_STORAGE_KEY, settingsSchema, type Settings } from './settings.ts';

const storedSettings = createStoredValue(SETTINGS_STORAGE_KEY, settingsSchema);

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: (): Settings => {
    const { measurementSystem } = getLocales()[0];
    const usesMiles = measurementSystem === 'us' || measurementSystem === 'uk';
    return settingsSchema.parse({ units: usesMiles ? 'mi' : 'km' });
  },
  reducers: {
    updateSettings: (settings, action: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...action.payload,
    }),
  },
});

export const { updateSettings } = settingsSlice.actions;

/** Loads the stored settings, and stores each later change. */
export async function restoreSettings(store: AppStore): Promise<void> {
  store.dispatch(updateSettings((await storedSettings.read()) ?? {}));
  watchState(
    store,
    (state) => state.settings,
    (settings) => void storedSettings.write(settings).catch(showErrorToast),
  );
}
