import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { addMinutes, subHours } from 'date-fns';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { setUpTestServer } from '../../test/test-server.ts';
import { UsersRepository } from '../users/users.repository.ts';

const FREE_UNTIL = '2020-08-31';
/** Midnight in the sample region. */
const FREE_PERIOD_END = new Date('2020-09-01T00:00:00+03:00');

const server = setUpTestServer({
  hasSampleRegion: true,
  environment: { COOL_FREE_UNTIL: FREE_UNTIL },
});

const requestRoute = (fields: object = {}, { request } = { request: server.request }) =>
  request.post('/v1/routes').send({
    origin: { lat: 60.168, lng: 24.942 },
    destination: { lat: 60.174, lng: 24.948 },
    mode: 'cool',
    avoidUnpaved: false,
    ...fields,
  });

async function createFormerSubscriber() {
  const rider = await server.createRider({ plan: 'plus' });
  await server.app.get(UsersRepository).updatePlan(rider.id, 'free');
  return rider;
}

afterEach(() => vi.useRealTimers());

describe('GET /v1/entitlements/cool', () => {
  it('gives a guest the date and the free plan', async () => {
    expect((await server.request.get('/v1/entitlements/cool')).body).toEqual({
      feature: 'cool',
      freeUntil: FREE_UNTIL,
      requiresPlan: 'plus',
      plan: 'free',
    });
  });

  it("reports a subscriber's plan", async () => {
    const { request } = await server.createRider({ plan: 'plus' });
    expect((await request.get('/v1/entitlements/cool')).body.plan).toBe('plus');
  });
});

describe('Cool after the free period', () => {
  it('is refused to a guest', async () => {
    expect((await requestRoute()).body).toMatchObject({ statusCode: 403, code: 'PLUS_REQUIRED' });
  });

  it('is refused to a rider on the free plan', async () => {
    expect((await requestRoute({}, await server.createRider())).status).toBe(403);
  });

  it('is computed for a subscriber', async () => {
    const rider = await server.createRider({ plan: 'plus' });
    expect((await requestRoute({}, rider)).body.mode).toBe('cool');
  });

  it('is not unlocked by an earlier departure time', async () => {
    expect((await requestRoute({ departAt: subHours(FREE_PERIOD_END, 1) })).status).toBe(403);
  });

  it.each(['safe', 'fast', 'flat'])('leaves %s free', async (mode) => {
    expect((await requestRoute({ mode })).status).toBe(200);
  });

  it.each([
    [200, -1],
    [403, 0],
  ])('has status %d at %d minutes from local midnight', async (expected, minutes) => {
    vi.setSystemTime(addMinutes(FREE_PERIOD_END, minutes));
    expect((await requestRoute()).status).toBe(expected);
  });

  it('cannot be bought from the release server', async () => {
    const { request } = await server.createRider();
    expect((await request.post('/dev/purchases')).status).toBe(404);
  });
});

describe('a reroute on Cool', () => {
  it.each([
    ['continues a ride from the free period', -20, 30, 200],
    ['is refused to a ride that began after the free period', 10, 30, 403],
    ['is refused six hours after the start', -1, 360, 403],
  ])('%s', async (_title, startMinutes, currentMinutes, expected) => {
    vi.setSystemTime(addMinutes(FREE_PERIOD_END, currentMinutes));
    const rideStartedAt = addMinutes(FREE_PERIOD_END, startMinutes);
    expect((await requestRoute({ rideStartedAt })).status).toBe(expected);
  });

  it('continues a ride during which Plus ended', async () => {
    const rideStartedAt = subHours(new Date(), 1);
    expect((await requestRoute({ rideStartedAt }, await createFormerSubscriber())).status).toBe(
      200,
    );
  });

  it('is refused to a ride that began after Plus ended', async () => {
    const rider = await createFormerSubscriber();
    const rideStartedAt = addMinutes(new Date(), 10);
    vi.setSystemTime(addMinutes(rideStartedAt, 10));
    expect((await requestRoute({ rideStartedAt }, rider)).status).toBe(403);
  });

  it('is refused to a rider who never had Plus', async () => {
    const rideStartedAt = subHours(new Date(), 1);
    expect((await requestRoute({ rideStartedAt }, await server.createRider())).status).toBe(403);
  });
});

describe('the set:plan command', () => {
  const setPlan = (email: string) =>
    promisify(execFile)(
      process.execPath,
      ['--import', './dev/preload.js', 'src/cli/set-plan.ts', '--email', email, '--plan', 'plus'],
      { env: { ...process.env, DATABASE_URL: server.databaseUrl } },
    );

  it('unlocks Cool on a running server, whatever the case of the address', async () => {
    const rider = await server.createRider();
    await setPlan(rider.email.toUpperCase());
    expect((await requestRoute({}, rider)).status).toBe(200);
  });

  it('fails for an unknown address', async () => {
    await expect(setPlan('nobody@example.com')).rejects.toThrow('No account has the email address');
  });
});
