import type { Schemas } from '../api-client.ts';

type SyncedTrip = Schemas['TripDto'];

/** What the phone knows of a trip before the server has measured it. */
export type TripBasics = Pick<SyncedTrip, 'id' | 'mode' | 'startedAt' | 'distanceM' | 'durationS'>;

/** The server's figures are absent until the trip has synced. */
export type Trip = TripBasics & Pick<SyncedTrip, 'track'> & Partial<SyncedTrip>;

export type TripOverview = Schemas['TripOverviewDto'];
export type SharedRide = Schemas['SharedRideDto'];
export type DayTotal = Schemas['DayTotalDto'];
