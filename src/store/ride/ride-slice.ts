import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RidePlan } from '../../services/ride/ride-plan.ts';

interface RideState {
  active?: { id: string; plan?: RidePlan };
}

const initialState: RideState = {};

export const rideSlice = createSlice({
  name: 'ride',
  initialState,
  reducers: {
    setActiveRide: (_, action: PayloadAction<RideState['active']>) => ({ active: action.payload }),
  },
  selectors: { selectIsRiding: (state) => state.active !== undefined },
});

export const { setActiveRide } = rideSlice.actions;
export const { selectIsRiding } = rideSlice.selectors;
