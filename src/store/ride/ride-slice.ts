import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import type { RiderPose, RouteProgress } from '../../../core/guidance/route-progress.ts';
import type { TrackMeasures } from '../../../core/track/measure-track.ts';
import type { TrackPoint } from '../../../core/track/track-point.ts';
import type { TrackingMode } from '../../services/location/location-service.ts';
import type { RidePlan } from '../../services/ride/ride-plan.ts';

export type RerouteStatus = 'pending' | 'offline' | 'failed';

export interface ActiveRide {
  id: string;
  /** Absent in a ride without a destination, as is `progress`. */
  plan?: RidePlan;
  progress?: RouteProgress;
  rerouteStatus?: RerouteStatus;
  /** The position of the first fix, however inaccurate. */
  firstPosition?: LatLng;
  /** Absent until the first accurate fix, as is `fixTime`. */
  pose?: RiderPose;
  fixTime?: number;
  speedMps: number;
  track: TrackPoint[];
  distanceM: number;
}

/** A ride that an earlier process did not end. */
interface InterruptedRide extends TrackMeasures {
  destinationName?: string;
}

interface RideState {
  active?: ActiveRide;
  trackingMode?: TrackingMode;
  interrupted?: InterruptedRide;
  /** The trip of the last ride. Absent if that ride was too short to save. */
  savedTripId?: string;
}

const initialState: RideState = {};

/** What the screens show of a ride. Only `RideController` changes it. */
export const rideSlice = createSlice({
  name: 'ride',
  initialState,
  reducers: {
    setActiveRide: ({ trackingMode }, action: PayloadAction<ActiveRide>) => ({
      trackingMode,
      active: action.payload,
    }),
    setTrackingMode: (state, action: PayloadAction<TrackingMode>) => {
      state.trackingMode = action.payload;
    },
    setInterruptedRide: (_, action: PayloadAction<InterruptedRide>) => ({
      interrupted: action.payload,
    }),
    finishRide: (_, action: PayloadAction<{ savedTripId?: string }>) => action.payload,
  },
  selectors: { selectIsRiding: (state) => state.active !== undefined },
});

export const { setActiveRide, setTrackingMode, setInterruptedRide, finishRide } = rideSlice.actions;
export const { selectIsRiding } = rideSlice.selectors;
