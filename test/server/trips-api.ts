import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { orderBy, range, sumBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';

import { createGridTrack } from '../../core/testing/timed-tracks.ts';
import { measureTrack } from '../../core/track/measure-track.ts';
import { createOutline } from '../../core/trips/outline.ts';
import { computeTripXp } from '../../core/trips/xp.ts';
import type { Schemas } from '../../src/api/api-client.ts';
import type { User } from '../../src/store/session/session-slice.ts';
import type { AccountsApi } from './accounts-api.ts';
import { createPage } from './create-page.ts';
import { Refusal, type RequestRouter } from './request-router.ts';

type Trip = Schemas['TripDto'];

const formatDate = (time: Date | number): string => formatISO(time, { representation: 'date' });

/** Trips, progress and the account. Every signed-in rider sees the same trips. */
export class TripsApi {
  readonly tripsById = new Map<string, Trip>();

  constructor(router: RequestRouter, accounts: AccountsApi) {
    router.handle('get', '/v1/trips', ({ query }) => createPage(this.listTrips(), query));
    router.handle('get', '/v1/trips/{id}', ({ params }) => this.getTrip(params.id));
    router.handle('get', '/v1/trips/{id}/shared-ride', ({ params }) => this.getTrip(params.id));
    router.handle('get', '/v1/trips/totals', ({ query }) => ({
      items: range(7).map((index) =>
        this.totalDay(formatDate(addDays(parseISO(query.get('startDate') ?? ''), index))),
      ),
    }));
    router.handle('put', '/v1/trips/{id}', ({ params: { id }, body, token }) => {
      const user = accounts.requireUser(token);
      if (!this.tripsById.has(id))
        user.xp += computeTripXp(this.addTrip({ id, ...body }).distanceM);
      return this.getTrip(id);
    });
    router.handle(
      'delete',
      '/v1/trips/{id}',
      ({ params }) => void this.tripsById.delete(params.id),
    );

    router.handle('get', '/v1/me/progress', ({ token }) =>
      this.getProgress(accounts.requireUser(token)),
    );
    router.handle('patch', '/v1/me', ({ token, body }) =>
      Object.assign(accounts.requireUser(token), body),
    );
    router.handle('delete', '/v1/me', ({ token = '' }) => {
      accounts.usersByEmail.delete(accounts.requireUser(token).email);
      accounts.usersByToken.delete(token);
    });
    router.handle('get', '/v1/me/export', ({ token }) => ({
      formatVersion: 1,
      user: accounts.requireUser(token),
      activity: {},
    }));
    router.handle('get', '/v1/me/export/trips', ({ query }) => createPage(this.listTrips(), query));
  }

  /** The default trip is 2 km long, takes 400 s and starts now. */
  addTrip({ track = createGridTrack('0,0 2000,0'), ...fields }: Partial<Trip> = {}): Trip {
    const { distanceM, durationS } = measureTrack(track);
    const trip: Trip = {
      id: randomUUID(),
      userId: randomUUID(),
      mode: 'safe',
      routeId: null,
      startedAt: new Date(track[0].t).toISOString(),
      endedAt: new Date(track[track.length - 1].t).toISOString(),
      timeZone: 'UTC',
      localDate: formatDate(track[0].t),
      distanceM,
      countedDistanceM: distanceM,
      durationS,
      climbM: 14,
      safetyScore: 84,
      shared: false,
      outline: createOutline([track]),
      track,
      stretches: [{ startM: 0, endM: distanceM, riskBand: 0 }],
      elevation: null,
      ...fields,
    };
    this.tripsById.set(trip.id, trip);
    return trip;
  }

  getTrip(id: string): Trip {
    const trip = this.tripsById.get(id);
    if (!trip) throw new Refusal(404, 'TRIP_NOT_FOUND');
    return trip;
  }

  private listTrips(): Trip[] {
    return orderBy([...this.tripsById.values()], ['startedAt'], ['desc']);
  }

  private totalDay(date: string): Schemas['DayTotalDto'] {
    const trips = this.listTrips().filter(({ localDate }) => localDate === date);
    return { date, rideCount: trips.length, distanceM: sumBy(trips, (trip) => trip.distanceM) };
  }

  private getProgress({ xp, streakDays }: User): Schemas['ProgressDto'] {
    const trips = this.listTrips();
    const firstTrip = trips.at(-1);
    const badge: Schemas['BadgeDto'] = {
      code: 'first-ride',
      title: 'First ride',
      measure: 'rides',
      target: 1,
      progress: firstTrip ? 1 : 0,
      earnedAt: firstTrip?.endedAt ?? null,
      tripId: firstTrip?.id ?? null,
    };
    const distanceM = sumBy(trips, (trip) => trip.distanceM);
    return {
      xp,
      streakDays,
      rideCount: trips.length,
      distanceM,
      neighbourhoodName: null,
      badges: [badge],
    };
  }
}
