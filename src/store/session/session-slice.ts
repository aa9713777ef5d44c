import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Schemas } from '../../api/api-client.ts';

export type User = Schemas['UserDto'];

interface SessionState {
  /** Undefined for a guest. */
  user?: User;
}

const initialState: SessionState = {};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    setUser: (state, action: PayloadAction<User | undefined>) => {
      state.user = action.payload;
    },
  },
});

export const { setUser } = sessionSlice.actions;
