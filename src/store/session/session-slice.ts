import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Schemas } from '../../api/api-client.ts';

export type User = Schemas['UserDto'];

export interface SessionState {
  /** Undefined for a guest. */
  user?: User;
  /** The account whose token the server rejected. It still owns the data on the phone. */
  expiredAccount?: { id: string; email: string; isPromptPending: boolean };
}

const initialState: SessionState = {};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    restoreSession: (_state, action: PayloadAction<SessionState>) => action.payload,
    setUser: (_state, action: PayloadAction<User | undefined>) => ({ user: action.payload }),
    expireSession: ({ user }) =>
      user && { expiredAccount: { id: user.id, email: user.email, isPromptPending: true } },
    dismissExpiryPrompt: ({ expiredAccount }) => {
      if (expiredAccount) expiredAccount.isPromptPending = false;
    },
  },
  selectors: {
    /** The account that owns the data on the phone, or undefined for a guest. */
    selectOwnerId: ({ user, expiredAccount }) => (user ?? expiredAccount)?.id,
  },
});

export const { restoreSession, setUser, expireSession, dismissExpiryPrompt } = sessionSlice.actions;
export const { selectOwnerId } = sessionSlice.selectors;
