import { createSlice } from '@reduxjs/toolkit';

export const writeQueueSlice = createSlice({ name: 'writeQueue', initialState: {}, reducers: {} });
