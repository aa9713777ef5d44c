import { millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { measureDistanceM } from '../../../../core/geo/distance.ts';
import { createGridTrack } from '../../../../core/testing/timed-tracks.ts';
import {
  createResource,
  createRiders,
  createSampleTrack,
  uploadTrip,
} from '../../../test/test-rides.ts';
import { setUpTestServer, type TestRider } from '../../../test/test-server.ts';
import type { DashboardDto } from '../dto/dashboard.dto.ts';

const WEDNESDAY_NOON = Date.parse('2026-05-13T12:00+03:00');

const server = setUpTestServer({ hasSampleRegion: true });

beforeEach(async () => {
  await server.database.query('DELETE FROM users; DELETE FROM heatmap_streets');
  vi.spyOn(Date, 'now').mockReturnValue(WEDNESDAY_NOON);
});

afterEach(() => vi.restoreAllMocks());

const getDashboard = async (): Promise<DashboardDto> =>
  (await server.request.get('/v1/regions/helsinki/dashboard')).body;
const listLeaders = async (rider: TestRider, period = 'week') =>
  (await rider.request.get('/v1/leaderboard').query({ period })).body.items;
const uploadSampleTrip = async (rider: TestRider, startTime?: number) =>
  uploadTrip(rider, { track: await createSampleTrack(server, { startTime }) });

async function createResident(distanceM: number, neighbourhoodId = 'helsinki.kluuvi') {
  const rider = await server.createRider();
  await rider.request.patch('/v1/me').send({ neighbourhoodId }).expect(200);
  if (distanceM > 0) await uploadTrip(rider, { track: createGridTrack(`0,0 ${distanceM},0`) });
  return rider;
}

async function uploadGroupRide(riderCount: number) {
  const riders = await createRiders(server, riderCount);
  const [trip] = await Promise.all(riders.map((rider) => uploadSampleTrip(rider)));
  return { rider: riders[0], trip };
}

describe('GET /v1/neighbourhoods', () => {
  it('lists the nearest neighbourhood first', async () => {
    const [{ id, ...position }] = await server.database.query<{ id: string }>(
      'SELECT id, lat, lng FROM neighbourhoods ORDER BY name DESC',
    );

    const response = await server.request.get('/v1/neighbourhoods').query(position);

    expect(response.body.items[0].id).toBe(id);
  });

  it('finds a name whatever its case and accents', async () => {
    const response = await server.request.get('/v1/neighbourhoods').query({ query: ' KLÜU' });

    expect(response.body.items).toMatchObject([{ name: 'Kluuvi', regionName: 'Helsinki' }]);
  });
});

describe('GET /v1/leaderboard', () => {
  it('has no neighbourhood for a rider who picked none', async () => {
    const response = await (await server.createRider()).request.get('/v1/leaderboard');

    expect(response.body).toEqual({ neighbourhood: null, items: [] });
  });

  it('ranks only the neighbourhood’s riders, by distance', async () => {
    const [second, first] = await Promise.all([createResident(1000), createResident(3000)]);
    await createResident(5000, 'helsinki.kaisaniemi');

    expect(await listLeaders(second)).toEqual([
      { userId: first.id, displayName: 'Test Rider', distanceM: 3000, rank: 1 },
      { userId: second.id, displayName: 'Test Rider', distanceM: 1000, rank: 2 },
    ]);
  });

  it.each([
    ['week', 1000],
    ['month', 2000],
  ])('starts the %s at midnight in the region', async (period, expectedDistanceM) => {
    const rider = await createResident(0);
    for (const time of ['04-30T23:30', '05-10T23:30', '05-11T00:30']) {
      const startTime = Date.parse(`2026-${time}+03:00`);
      await uploadTrip(rider, {
        timeZone: 'UTC',
        track: createGridTrack('0,0 1000,0', { startTime }),
      });
    }

    expect(await listLeaders(rider, period)).toMatchObject([{ distanceM: expectedDistanceM }]);
  });

  it('gives a distance no more exactly than a shared ride does', async () => {
    expect(await listLeaders(await createResident(3037))).toMatchObject([{ distanceM: 3000 }]);
  });

  it('appends the rider’s own row after the 50 leaders', async () => {
    await Promise.all(range(52).map(() => createResident(600)));

    const items = await listLeaders(await createResident(400));

    expect(items.slice(50)).toMatchObject([{ distanceM: 400, rank: 53 }]);
  });

  it('shows a rider without rides unranked', async () => {
    expect(await listLeaders(await createResident(0))).toMatchObject([
      { distanceM: 0, rank: null },
    ]);
  });

  it('leaves out a blocked rider', async () => {
    const [rider, blockedRider] = await Promise.all([createResident(1000), createResident(3000)]);

    await rider.request.put(`/v1/blocks/${blockedRider.id}`);

    expect(await listLeaders(rider)).toMatchObject([{ userId: rider.id, rank: 2 }]);
  });
});

describe('GET /v1/regions/{id}/dashboard', () => {
  it('counts two recordings of one ride once in the heatmap', async () => {
    const { rider } = await uploadGroupRide(5);
    const { heatmap } = await getDashboard();

    await uploadSampleTrip(rider);

    expect((await getDashboard()).heatmap[0]).toEqual(heatmap[0]);
  });

  it('counts the region’s rides by its own days', async () => {
    const rider = await server.createRider();
    await uploadTrip(rider);
    await uploadSampleTrip(rider, Date.parse('2026-05-10T23:30+03:00'));
    await uploadSampleTrip(rider, Date.parse('2026-05-12T23:30+03:00'));
    const { distanceM } = await uploadSampleTrip(rider, Date.parse('2026-05-13T00:30+03:00'));

    expect(await getDashboard()).toMatchObject({
      rideCountToday: 1,
      distanceThisWeekM: 2 * 100 * Math.round(distanceM / 100),
    });
  });

  it('counts two recordings of one ride once', async () => {
    const { rider } = await uploadGroupRide(1);

    await uploadSampleTrip(rider);

    expect((await getDashboard()).rideCountToday).toBe(1);
  });

  it('subtracts a deleted trip', async () => {
    const { rider, trip } = await uploadGroupRide(1);

    await rider.request.delete(`/v1/trips/${trip.id}`);

    expect(await getDashboard()).toMatchObject({ rideCountToday: 0, distanceThisWeekM: 0 });
  });

  it('subtracts the trips of a deleted account', async () => {
    const { rider } = await uploadGroupRide(3);

    await rider.request.delete('/v1/me');

    expect((await getDashboard()).rideCountToday).toBe(2);
  });

  it('counts the region’s active hazards', async () => {
    const rider = await server.createRider();
    await createResource(rider, 'hazards', { type: 'glass', lat: 60.17, lng: 24.945 });
    await createResource(rider, 'hazards', { type: 'glass', lat: 52.5, lng: 13.4 });

    expect((await getDashboard()).activeHazardCount).toBe(1);
  });

  it('answers 404 for an unknown region', async () => {
    expect((await server.request.get('/v1/regions/atlantis/dashboard')).status).toBe(404);
  });
});

describe('heatmap', () => {
  it('hides a street of four riders, however often they ride it', async () => {
    const { rider } = await uploadGroupRide(4);
    await uploadSampleTrip(rider, WEDNESDAY_NOON - millisecondsInHour);

    expect((await getDashboard()).heatmap).toEqual([]);
  });

  it('shows a street of five riders', async () => {
    await uploadGroupRide(5);

    expect((await getDashboard()).heatmap[0]).toMatchObject({ rideCount: 5 });
  });

  it('holds no point within 200 m of a start or an end', async () => {
    const { track } = (await uploadGroupRide(5)).trip;

    const distancesM = (await getDashboard()).heatmap
      .flatMap(({ polyline }) => polyline)
      .flatMap((point) =>
        [track[0], track[track.length - 1]].map((end) => measureDistanceM(end, point)),
      );

    expect(Math.min(...distancesM)).toBeGreaterThan(200);
  });

  it('hides a street again when the fifth rider deletes the trip', async () => {
    const { rider, trip } = await uploadGroupRide(5);

    await rider.request.delete(`/v1/trips/${trip.id}`);

    expect((await getDashboard()).heatmap).toEqual([]);
  });

  it('keeps a street while the fifth rider has another trip on it', async () => {
    const { rider, trip } = await uploadGroupRide(5);
    await uploadSampleTrip(rider, WEDNESDAY_NOON - millisecondsInHour);

    await rider.request.delete(`/v1/trips/${trip.id}`);

    expect((await getDashboard()).heatmap[0]).toMatchObject({ rideCount: 5 });
  });

  it('hides a street again when the fifth rider deletes the account', async () => {
    const { rider } = await uploadGroupRide(5);
    await uploadSampleTrip(rider, WEDNESDAY_NOON - millisecondsInHour);

    await rider.request.delete('/v1/me');

    expect((await getDashboard()).heatmap).toEqual([]);
  });
});
