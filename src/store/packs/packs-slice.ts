import { createSlice } from '@reduxjs/toolkit';

export const packsSlice = createSlice({ name: 'packs', initialState: {}, reducers: {} });
