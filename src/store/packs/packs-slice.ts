import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Pack, PackDownload, PackFailure, StoredPacks } from './pack.ts';

interface PacksState extends StoredPacks {
  /** Turns true at once, and false only after the connection has been stable. */
  isServerUnreachable: boolean;
}

type DownloadChange = { id: string } & Partial<Omit<PackDownload, 'pack'>>;

const initialState: PacksState = { readyPacks: [], downloads: [], isServerUnreachable: false };

export const packsSlice = createSlice({
  name: 'packs',
  initialState,
  reducers: {
    restorePacks: (state, { payload }: PayloadAction<StoredPacks>) => ({ ...state, ...payload }),
    queueDownload: (state, { payload: pack }: PayloadAction<Pack>) => {
      const previous = findDownload(state, pack.id);
      const receivedBytes = previous?.pack.md5 === pack.md5 ? previous.receivedBytes : 0;
      dropDownload(state, pack.id);
      state.downloads.push({ pack, status: 'queued', receivedBytes });
    },
    updateDownload: (state, { payload: { id, ...change } }: PayloadAction<DownloadChange>) => {
      Object.assign(findDownload(state, id) ?? {}, change);
    },
    removeDownload: (state, { payload: id }: PayloadAction<string>) => dropDownload(state, id),
    completeDownload: (state, { payload: pack }: PayloadAction<Pack>) => {
      dropDownload(state, pack.id);
      dropReadyPack(state, pack.id);
      state.readyPacks.push(pack);
    },
    removePack: (state, { payload: id }: PayloadAction<string>) => {
      dropDownload(state, id);
      dropReadyPack(state, id);
    },
    /** Turns a ready pack that cannot be read into a failed download. */
    rejectPack: (state, { payload }: PayloadAction<{ pack: Pack; failure: PackFailure }>) => {
      const { id, md5 } = payload.pack;
      if (!state.readyPacks.some((pack) => pack.md5 === md5)) return;
      dropReadyPack(state, id);
      if (findDownload(state, id)) return;
      state.downloads.push({ ...payload, status: 'failed', receivedBytes: 0 });
    },
    setServerUnreachable: (state, { payload }: PayloadAction<boolean>) => {
      state.isServerUnreachable = payload;
    },
  },
  selectors: {
    selectReadyPacks: (state) => state.readyPacks,
    selectDownloads: (state) => state.downloads,
    selectIsDrawingPacks: (state) => state.isServerUnreachable && state.readyPacks.length > 0,
  },
});

export const {
  restorePacks,
  queueDownload,
  updateDownload,
  removeDownload,
  completeDownload,
  removePack,
  rejectPack,
  setServerUnreachable,
} = packsSlice.actions;

export const { selectReadyPacks, selectDownloads, selectIsDrawingPacks } = packsSlice.selectors;

function findDownload(state: PacksState, id: string): PackDownload | undefined {
  return state.downloads.find(({ pack }) => pack.id === id);
}

function dropDownload(state: PacksState, id: string): void {
  state.downloads = state.downloads.filter(({ pack }) => pack.id !== id);
}

function dropReadyPack(state: PacksState, id: string): void {
  state.readyPacks = state.readyPacks.filter((pack) => pack.id !== id);
}
