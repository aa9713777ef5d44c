import { randomUUID } from 'node:crypto';

import { TZDate } from '@date-fns/tz';
import type { INestApplicationContext } from '@nestjs/common';
import { set, subDays, subMinutes } from 'date-fns';
import { range, rangeRight } from 'es-toolkit';

import type { LatLng } from '../../../core/geo/lat-lng.ts';
import type { RouteMode } from '../../../core/routing/route-request.ts';
import type { Route } from '../../../core/routing/route.ts';
import { createTimedTrack } from '../../../core/testing/timed-tracks.ts';
import { RoutesService } from '../../src/routes/routes.service.ts';
import type { TripDto } from '../../src/trips/dto/trip.dto.ts';
import { TripsService } from '../../src/trips/trips.service.ts';
import { UsersRepository } from '../../src/users/users.repository.ts';
import { SAMPLE_ACCOUNTS } from './sample-accounts.ts';
import { seedFeed } from './seed-feed.ts';

const TIME_ZONE = 'Europe/Helsinki';
const NEIGHBOURHOOD_ID = 'helsinki.kluuvi';
const DAY_COUNT = 8;

const BULEVARDI = { lat: 60.1648, lng: 24.9385 };
const ESPLANADI = { lat: 60.1676, lng: 24.9515 };
const KIASMA = { lat: 60.1722, lng: 24.9375 };
const TOOLONLAHTI = { lat: 60.1772, lng: 24.9385 };
const HAKANIEMI = { lat: 60.1785, lng: 24.9505 };
const KAISANIEMI = { lat: 60.1742, lng: 24.9485 };

const ITINERARIES: { mode: RouteMode; waypoints: LatLng[] }[] = [
  { mode: 'safe', waypoints: [BULEVARDI, KIASMA, TOOLONLAHTI, HAKANIEMI, ESPLANADI, BULEVARDI] },
  { mode: 'safe', waypoints: [HAKANIEMI, TOOLONLAHTI, KIASMA, BULEVARDI, ESPLANADI, HAKANIEMI] },
  { mode: 'fast', waypoints: [ESPLANADI, KAISANIEMI, TOOLONLAHTI, KIASMA, BULEVARDI] },
  { mode: 'safe', waypoints: [TOOLONLAHTI, KAISANIEMI, ESPLANADI, BULEVARDI] },
  { mode: 'flat', waypoints: [BULEVARDI, KIASMA, KAISANIEMI, HAKANIEMI] },
];

/** Rides real routes of the sample region on each of the last days, then fills the feed. */
export async function seedRides(app: INestApplicationContext): Promise<void> {
  const riderIds = await prepareRiders(app);
  const routes = await Promise.all(planRoutes(app));

  const trips: TripDto[] = [];
  for (const daysAgo of rangeRight(DAY_COUNT)) {
    const uploads = riderIds.flatMap((riderId, riderIndex) => {
      // The first rider rides daily and has a streak; the others ride every second or third day.
      const intervalDays = riderIndex === 0 ? 1 : 2 + (riderIndex % 2);
      if ((daysAgo + riderIndex) % intervalDays !== 0) return [];

      const { mode, polyline } = routes[(daysAgo + riderIndex) % routes.length];
      const track = createTimedTrack(polyline, {
        startTime: getStartTime(daysAgo, riderIndex),
        speedMps: 4.2 + 0.2 * riderIndex,
      });
      return app
        .get(TripsService)
        .saveTrip(riderId, randomUUID(), { mode, timeZone: TIME_ZONE, track });
    });
    trips.push(...(await Promise.all(uploads)));
  }
  await seedFeed(app, riderIds, trips);
}

async function prepareRiders(app: INestApplicationContext): Promise<string[]> {
  const users = app.get(UsersRepository);
  const furtherAccounts = range(2, 8).map((number) => ({
    email: `rider${number}@example.com`,
    displayName: `Sample Rider ${number}`,
  }));
  return Promise.all(
    [...Object.values(SAMPLE_ACCOUNTS), ...furtherAccounts].map(async ({ email, displayName }) => {
      const { id } =
        (await users.findByEmail(email)) ?? (await users.insertUser(email, displayName));
      await users.updateUser(id, { neighbourhoodId: NEIGHBOURHOOD_ID });
      return id;
    }),
  );
}

function planRoutes(app: INestApplicationContext): Promise<Route>[] {
  return ITINERARIES.map(({ mode, waypoints }) =>
    app.get(RoutesService).planRoute({
      origin: waypoints[0],
      stops: waypoints.slice(1, -1),
      destination: waypoints[waypoints.length - 1],
      mode,
      avoidUnpaved: false,
    }),
  );
}

/** Today's rides have just ended. Earlier ones are at commuting hours. */
function getStartTime(daysAgo: number, riderIndex: number): number {
  const now = TZDate.tz(TIME_ZONE);
  const minutes = 3 * (riderIndex + daysAgo);
  if (daysAgo === 0) return subMinutes(now, 30 + minutes).getTime();
  return set(subDays(now, daysAgo), { hours: daysAgo % 2 === 0 ? 8 : 17, minutes }).getTime();
}
