import { randomUUID } from 'node:crypto';

import { millisecondsInHour } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { createGridTrack } from '../../../core/testing/timed-tracks.ts';
import { createUpload, shareTrip, uploadTrip } from '../../test/test-rides.ts';
import { setUpTestServer, type TestRider } from '../../test/test-server.ts';
import { MAX_TRACK_POINT_COUNT } from './trip-upload.pipe.ts';

const MONDAY_MORNING = Date.parse('2026-05-04T06:00Z');

const server = setUpTestServer();
let rider: TestRider;

beforeEach(async () => {
  rider = await server.createRider();
});

const getXp = async () => (await rider.request.get('/v1/me')).body.xp;
const putTrip = (body: object, id = randomUUID()) =>
  rider.request.put(`/v1/trips/${id}`).send(body);
const uploadAt = (startTime: number) =>
  uploadTrip(rider, { track: createGridTrack('0,0 2000,0', { startTime }) });

describe('PUT /v1/trips/{id}', () => {
  it('derives the figures from the track, not from the client', async () => {
    const response = await putTrip({ ...createUpload(), distanceM: 99_000, durationS: 1 });

    expect(response.body).toMatchObject({ distanceM: 2000, durationS: 400 });
  });

  it('keeps a ride outside coverage, without score or climb', async () => {
    expect(await uploadTrip(rider)).toMatchObject({ safetyScore: null, climbM: null });
  });

  it('pays 20 XP for 2 km once, however often the upload repeats', async () => {
    const [upload, id] = [createUpload(), randomUUID()];

    await Promise.all(range(3).map(() => putTrip(upload, id).expect(200)));

    expect(await getXp()).toBe(20);
  });

  it('pays no XP at motor speed', async () => {
    await uploadTrip(rider, { track: createGridTrack('0,0 5000,0', { speedMps: 20 }) });

    expect(await getXp()).toBe(0);
  });

  it('counts the shared half of two overlapping trips once', async () => {
    await Promise.all([uploadAt(MONDAY_MORNING), uploadAt(MONDAY_MORNING + 200_000)]);

    expect(await getXp()).toBe(30);
  });

  it('accepts ten hours at one point a second', async () => {
    const track = createGridTrack('0,0 180000,0', { spacingM: 5, startTime: MONDAY_MORNING });

    expect((await uploadTrip(rider, { track })).durationS).toBeGreaterThan(35_990);
  });

  const point = { lat: 60, lng: 25, t: MONDAY_MORNING };
  it.each([
    ['under 200 m', { track: createGridTrack('0,0 150,0', { speedMps: 1 }) }, 'TRIP_TOO_SHORT'],
    ['under 60 s', { track: createGridTrack('0,0 250,0') }, 'TRIP_TOO_SHORT'],
    ['without points', { track: [] }, 'TRIP_TOO_SHORT'],
    [
      'above the point limit',
      { track: Array(MAX_TRACK_POINT_COUNT + 1).fill(point) },
      'TRIP_TOO_LONG',
    ],
    [
      'above the distance limit',
      { track: createGridTrack('0,0 1001000,0', { spacingM: 50_000, startTime: MONDAY_MORNING }) },
      'TRIP_TOO_LONG',
    ],
    ['with bulk data outside its track', { extra: Array(50_000).fill({}) }, 'VALIDATION_FAILED'],
    ['without a track', { track: undefined }, 'VALIDATION_FAILED'],
    ['with a null point', { track: [null] }, 'VALIDATION_FAILED'],
    ['with a latitude out of range', { track: [{ ...point, lat: 91 }] }, 'VALIDATION_FAILED'],
    ['timed in seconds', { track: [{ ...point, t: point.t / 1000 }] }, 'VALIDATION_FAILED'],
    ['from the future', { track: [{ ...point, t: Date.now() * 2 }] }, 'VALIDATION_FAILED'],
    ['in an unknown time zone', { timeZone: 'Mars/Olympus' }, 'VALIDATION_FAILED'],
  ])('refuses a trip %s', async (_, fields, expectedCode) => {
    expect((await putTrip({ ...createUpload(), ...fields })).body.code).toBe(expectedCode);
  });
});

describe('GET /v1/trips', () => {
  it('pages through every trip once, newest first', async () => {
    const trips = await Promise.all(
      range(22).map((index) => uploadAt(MONDAY_MORNING - index * millisecondsInHour)),
    );

    const { items, nextCursor } = (await rider.request.get('/v1/trips')).body;
    const lastPage = (await rider.request.get('/v1/trips').query({ cursor: nextCursor })).body;

    expect([...items, ...lastPage.items].map(({ id }) => id)).toEqual(trips.map(({ id }) => id));
    expect(lastPage.nextCursor).toBeUndefined();
  });

  it('refuses a malformed cursor', async () => {
    expect((await rider.request.get('/v1/trips?cursor=next')).status).toBe(400);
  });
});

describe('GET /v1/trips/totals', () => {
  it('totals each day of the week by the local date', async () => {
    await uploadAt(Date.parse('2026-05-03T20:30Z'));
    await uploadAt(Date.parse('2026-05-03T21:30Z'));
    await uploadAt(MONDAY_MORNING);

    const { items } = (await rider.request.get('/v1/trips/totals?startDate=2026-05-04')).body;

    expect(items.slice(0, 2)).toEqual([
      { date: '2026-05-04', rideCount: 2, distanceM: 4000 },
      { date: '2026-05-05', rideCount: 0, distanceM: 0 },
    ]);
  });
});

describe('DELETE /v1/trips/{id}', () => {
  it('takes back the XP', async () => {
    await rider.request.delete(`/v1/trips/${(await uploadTrip(rider)).id}`);

    expect(await getXp()).toBe(0);
  });

  it('lets the trip that it overlapped count instead', async () => {
    const firstTrip = await uploadAt(MONDAY_MORNING);
    await uploadAt(MONDAY_MORNING);

    await rider.request.delete(`/v1/trips/${firstTrip.id}`);

    expect(await getXp()).toBe(20);
  });

  it('removes its post', async () => {
    const post = await shareTrip(rider);

    await rider.request.delete(`/v1/trips/${post.tripId}`);

    expect((await rider.request.get(`/v1/posts/${post.id}`)).status).toBe(404);
  });
});
