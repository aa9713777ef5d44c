import { createSlice } from '@reduxjs/toolkit';

import type { AppStore } from '../store.ts';

export const placesSlice = createSlice({ name: 'places', initialState: {}, reducers: {} });

export async function restorePlaces(_store: AppStore): Promise<void> {}
