import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { QueuedWrite } from '../../api/write-queue/queued-write.ts';
import { selectOwnerId, setUser } from '../session/session-slice.ts';

const initialState: QueuedWrite[] = [];

export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState,
  reducers: {
    appendWrites: (writes, action: PayloadAction<QueuedWrite[]>) => [...writes, ...action.payload],
    removeWrite: (writes, action: PayloadAction<string>) =>
      writes.filter(({ id }) => id !== action.payload),
    setRefusal: (writes, action: PayloadAction<Pick<QueuedWrite, 'id' | 'refusal'>>) => {
      const write = writes.find(({ id }) => id === action.payload.id);
      if (write) write.refusal = action.payload.refusal;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(setUser, (writes, { payload: user }) => {
      for (const write of writes) write.ownerId ??= user?.id;
    }),
});

export const { appendWrites, removeWrite, setRefusal } = writeQueueSlice.actions;

/** The unsent writes of the current account or guest, oldest first. */
export const selectOwnWrites = createSelector(
  [writeQueueSlice.selectSlice, selectOwnerId],
  (writes, currentId) => writes.filter(({ ownerId }) => !ownerId || ownerId === currentId),
);
