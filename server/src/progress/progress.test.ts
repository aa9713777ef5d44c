import { millisecondsInDay } from 'date-fns/constants';
import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { createGridTrack } from '../../../core/testing/timed-tracks.ts';
import { createResource, uploadTrip } from '../../test/test-rides.ts';
import { setUpTestServer, type TestRider } from '../../test/test-server.ts';
import type { BadgeCode } from './badges.ts';
import type { ProgressDto } from './dto/progress.dto.ts';
import { computeStreakExpiry } from './streaks.ts';

const server = setUpTestServer();
let rider: TestRider;
let testStartTime: number;

beforeEach(async () => {
  rider = await server.createRider();
  testStartTime = Date.now();
});

const getProgress = async (): Promise<ProgressDto> =>
  (await rider.request.get('/v1/me/progress')).body;
const getBadge = async (code: BadgeCode) =>
  (await getProgress()).badges.find((badge) => badge.code === code);

function uploadAt(startTime: number, timeZone: string) {
  return uploadTrip(rider, { timeZone, track: createGridTrack('0,0 2000,0', { startTime }) });
}

/** Rides in the zone where it is now about noon, so that no midnight passes during a test. */
function uploadDaysAgo(dayCount: number) {
  const hoursWest = new Date(testStartTime).getUTCHours() - 12;
  const timeZone = `Etc/GMT${hoursWest < 0 ? '' : '+'}${hoursWest}`;
  return uploadAt(testStartTime - dayCount * millisecondsInDay, timeZone);
}

describe('streak', () => {
  it('counts a day with two rides once', async () => {
    for (const dayCount of [1, 0.1, 0]) await uploadDaysAgo(dayCount);

    expect((await getProgress()).streakDays).toBe(2);
  });

  it('holds on the day after the last ride', async () => {
    for (const dayCount of [2, 1]) await uploadDaysAgo(dayCount);

    expect((await getProgress()).streakDays).toBe(2);
  });

  it('shows as reset after a missed day', async () => {
    for (const dayCount of [3, 2]) await uploadDaysAgo(dayCount);

    expect((await rider.request.get('/v1/me')).body.streakDays).toBe(0);
  });

  it('closes a gap with a late upload', async () => {
    for (const dayCount of [2, 0, 1]) await uploadDaysAgo(dayCount);

    expect((await getProgress()).streakDays).toBe(3);
  });

  it('breaks where a trip is deleted', async () => {
    const trips = await Promise.all([2, 1, 0].map(uploadDaysAgo));

    await rider.request.delete(`/v1/trips/${trips[1].id}`);

    expect((await getProgress()).streakDays).toBe(1);
  });

  it.each([
    [
      'on both sides of midnight',
      2,
      '2026-05-04T23:50+02:00 Europe/Berlin',
      '2026-05-05T00:10+02:00 Europe/Berlin',
    ],
    [
      'of which the second ends after midnight',
      1,
      '2026-05-04T08:00+02:00 Europe/Berlin',
      '2026-05-04T23:58+02:00 Europe/Berlin',
    ],
    [
      'at both ends of a 25-hour day',
      1,
      '2025-10-26T00:10+02:00 Europe/Berlin',
      '2025-10-26T23:50+01:00 Europe/Berlin',
    ],
    [
      'that skip a 23-hour day',
      1,
      '2026-03-28T23:50+01:00 Europe/Berlin',
      '2026-03-30T00:10+02:00 Europe/Berlin',
    ],
    [
      '60 hours apart on a journey west',
      2,
      '2026-05-04T01:00+09:00 Asia/Tokyo',
      '2026-05-05T21:00-07:00 America/Los_Angeles',
    ],
  ])('counts rides %s as %i days', async (_, expectedDays, ...rides) => {
    for (const [time, timeZone] of rides.map((ride) => ride.split(' '))) {
      await uploadAt(Date.parse(time), timeZone);
    }

    expect((await getBadge('streak-7'))?.progress).toBe(expectedDays);
  });

  it('expires at the local midnight after a clock change', () => {
    const expiry = computeStreakExpiry({ localDate: '2026-03-28', timeZone: 'Europe/Berlin' });

    expect(expiry).toEqual(new Date('2026-03-30T00:00+02:00'));
  });
});

describe('badges', () => {
  it('credits the first ride with its badge', async () => {
    const trip = await uploadDaysAgo(1);
    await uploadDaysAgo(0);

    expect(await getBadge('first-ride')).toMatchObject({ tripId: trip.id, earnedAt: trip.endedAt });
  });

  it('shows the progress of a locked badge', async () => {
    await uploadTrip(rider);

    expect(await getBadge('distance-100')).toMatchObject({
      progress: 2000,
      target: 100_000,
      earnedAt: null,
    });
  });

  it('awards 100 km on the trip that reaches it', async () => {
    await uploadDaysAgo(1);
    const trip = await uploadTrip(rider, { track: createGridTrack('0,0 98500,0') });

    expect(await getBadge('distance-100')).toMatchObject({ progress: 100_000, tripId: trip.id });
  });

  it('keeps the 7-day streak badge after the streak ends', async () => {
    const trips = await Promise.all(range(10, 17).map(uploadDaysAgo));

    expect((await getBadge('streak-7'))?.tripId).toBe(trips[0].id);
  });

  it('awards ten hazard reports', async () => {
    for (const lng of range(10))
      await createResource(rider, 'hazards', { type: 'glass', lat: 60, lng });

    expect((await getBadge('hazards-10'))?.earnedAt).toEqual(expect.any(String));
  });
});
