import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { unionBy } from 'es-toolkit';

import { containsPoint, type BoundingBox } from '../../../core/geo/bounding-box.ts';
import { hasHazardExpired, type HazardVote } from '../../../core/hazards/hazard.ts';
import type { Schemas } from '../../api/api-client.ts';

const MAX_KNOWN_HAZARD_COUNT = 3000;

export type Hazard = Schemas['HazardDto'];

export interface KnownHazards {
  /** Most recently received first. An inactive one stays, to outrank its own older copies. */
  items: Hazard[];
  /** Epoch milliseconds at which `items` was last known to be current. */
  updatedAt?: number;
  /** The votes made on this phone, by hazard id. */
  ownVotes: Record<string, HazardVote>;
}

interface HazardsState extends KnownHazards {
  isStale: boolean;
  /** The hazard in the Navigation banner. */
  alert?: { hazard: Hazard; distanceM: number };
}

type ReceivedList = Schemas['HazardListDto'] & { bbox: BoundingBox };

const initialState: HazardsState = { items: [], ownVotes: {}, isStale: false };

export const hazardsSlice = createSlice({
  name: 'hazards',
  initialState,
  reducers: {
    restoreHazards: (state, action: PayloadAction<KnownHazards | undefined>) => ({
      ...state,
      ...action.payload,
    }),
    receiveHazardList: (state, { payload: list }: PayloadAction<ReceivedList>) => {
      const keptItems = list.isTruncated
        ? state.items
        : state.items.filter((hazard) => !containsPoint(list.bbox, hazard));
      state.items = unionBy(list.items, keptItems, ({ id }) => id).slice(0, MAX_KNOWN_HAZARD_COUNT);
    },
    receiveHazard: (state, { payload: hazard }: PayloadAction<Hazard>) => {
      const index = state.items.findIndex(({ id }) => id === hazard.id);
      if (index === -1) state.items.unshift(hazard);
      else if (hazard.revision > state.items[index].revision) state.items[index] = hazard;
    },
    removeExpiredHazards: (state, { payload: currentTime }: PayloadAction<number>) => {
      const items = state.items.filter((hazard) => !hasHazardExpired(hazard, currentTime));
      if (items.length < state.items.length) state.items = items;
    },
    markHazardsCurrent: (state, { payload: currentTime }: PayloadAction<number>) => {
      state.updatedAt = currentTime;
      state.isStale = false;
    },
    markHazardsStale: (state) => {
      state.isStale = true;
    },
    recordOwnVote: (state, { payload }: PayloadAction<{ id: string; vote: HazardVote }>) => {
      state.ownVotes[payload.id] = payload.vote;
    },
    clearOwnVotes: (state) => {
      state.ownVotes = {};
    },
    setHazardAlert: (state, action: PayloadAction<HazardsState['alert']>) => {
      state.alert = action.payload;
    },
  },
});

export const {
  restoreHazards,
  receiveHazardList,
  receiveHazard,
  removeExpiredHazards,
  markHazardsCurrent,
  markHazardsStale,
  recordOwnVote,
  clearOwnVotes,
  setHazardAlert,
} = hazardsSlice.actions;
