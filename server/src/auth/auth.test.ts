import { addDays, addHours } from 'date-fns';
import { countBy, range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { setUpTestServer, type TestRider } from '../../test/test-server.ts';
import { AuthCleanupJob } from './auth-cleanup.job.ts';

const NEW_EMAIL = 'new@example.com';

const server = setUpTestServer({
  environment: { SIGN_IN_CODES_PER_ADDRESS_PER_HOUR: '3', SIGN_IN_CODES_PER_IP_PER_HOUR: '5' },
});
let rider: TestRider;

beforeEach(async () => {
  await server.database.query('DELETE FROM sign_in_codes');
  await server.database.query('DELETE FROM users');
  rider = await server.createRider();
});

const requestCode = (email = rider.email) => server.request.post('/v1/auth/codes').send({ email });

const signIn = (code: string, email = rider.email) =>
  server.request.post('/v1/auth/sessions').send({ email, code });

const createAccount = (code: string, displayName: string) =>
  server.request.post('/v1/auth/accounts').send({ email: NEW_EMAIL, code, displayName });

async function receiveCode(email = rider.email) {
  await requestCode(email).expect(204);
  return server.mailServer.findLatestMessage(email)?.subject.match(/\d{6}/)?.[0] ?? '';
}

function guessConcurrently(code: string, count: number) {
  const wrongCode = code === '000000' ? '000001' : '000000';
  return Promise.all(range(count).map(() => signIn(wrongCode)));
}

describe('a code request', () => {
  it('gets the same answer for a known and an unknown address', async () => {
    await requestCode(rider.email).expect(204, '');
    await requestCode(NEW_EMAIL).expect(204, '');
  });

  it('ignores the invisible marks around a pasted address', async () => {
    const code = await receiveCode(`\u202a${rider.email}\u202c\u200b`);

    await signIn(code).expect(201);
  });

  it.each(['', 'rider', 'a@example.com, b@example.com', '"a\nb"@example.com'])(
    'is refused for the address %j',
    async (email) => {
      await requestCode(email).expect(400);
    },
  );

  it('is limited per address, also when concurrent', async () => {
    const responses = await Promise.all(range(5).map(() => requestCode()));
    expect(countBy(responses, ({ status }) => status)).toEqual({ 204: 3, 429: 2 });
  });

  it('is limited per IP address, also when concurrent', async () => {
    const responses = await Promise.all(
      range(7).map((index) => requestCode(`${index}@example.com`)),
    );
    expect(countBy(responses, ({ status }) => status)).toEqual({ 204: 5, 429: 2 });
  });
});

describe('a code', () => {
  it('opens a session for its account', async () => {
    const { body } = await signIn(await receiveCode()).expect(201);

    const response = await server.request.get('/v1/me').auth(body.token, { type: 'bearer' });
    expect(response.body.id).toBe(rider.id);
  });

  it("ignores the address's case and surrounding spaces", async () => {
    const code = await receiveCode(` ${rider.email.toUpperCase()} `);
    await signIn(code).expect(201);
  });

  it('may be pasted with spaces', async () => {
    const code = await receiveCode();
    await signIn(` ${code.slice(0, 3)} ${code.slice(3)}\n`).expect(201);
  });

  it('is stored only as a hash', async () => {
    const code = await receiveCode();
    const [row] = await server.database.query<{ code_hash: Buffer }>('TABLE sign_in_codes');
    expect(row.code_hash.toString()).not.toContain(code);
  });

  it('works for exactly one of several concurrent requests', async () => {
    const code = await receiveCode();
    const responses = await Promise.all(range(6).map(() => signIn(code)));
    expect(countBy(responses, ({ status }) => status)).toEqual({ 201: 1, 401: 5 });
  });

  it('does not work for another address', async () => {
    await signIn(await receiveCode(NEW_EMAIL), rider.email).expect(401);
  });

  it('works at the fifth attempt', async () => {
    const code = await receiveCode();
    await guessConcurrently(code, 4);
    await signIn(code).expect(201);
  });

  it('stops working after five wrong attempts', async () => {
    const code = await receiveCode();
    await guessConcurrently(code, 5);
    expect((await signIn(code)).body.code).toBe('CODE_EXPIRED');
  });

  it('is compared with only five of many concurrent attempts', async () => {
    const responses = await guessConcurrently(await receiveCode(), 9);
    expect(countBy(responses, ({ body }) => body.code)).toEqual({
      CODE_INVALID: 5,
      CODE_EXPIRED: 4,
    });
  });

  it('expires after ten minutes', async () => {
    const code = await receiveCode();
    await server.database.query(`UPDATE sign_in_codes SET created_at = now() - interval '601 s'`);
    expect((await signIn(code)).body.code).toBe('CODE_EXPIRED');
  });

  it('stays revoked after the next code is used', async () => {
    const firstCode = await receiveCode();
    await signIn(await receiveCode()).expect(201);
    await signIn(firstCode).expect(401);
  });
});

describe('an address without an account', () => {
  it('is told so only with a valid code', async () => {
    const { body } = await signIn(await receiveCode(NEW_EMAIL), NEW_EMAIL).expect(404);
    expect(body.code).toBe('ACCOUNT_NOT_FOUND');
  });

  it('creates one with the same code', async () => {
    const code = await receiveCode(NEW_EMAIL);
    await signIn(code, NEW_EMAIL);

    const { body } = await createAccount(code, ' Tester ').expect(201);

    expect(body.user).toMatchObject({ email: NEW_EMAIL, displayName: 'Tester', role: 'rider' });
  });

  it('cannot create one without a code', async () => {
    await createAccount('123456', 'Tester').expect(401);
  });

  it.each(['  Al  ', 'x'.repeat(31)])('cannot take the display name %j', async (displayName) => {
    const { body } = await createAccount('123456', displayName).expect(400);
    expect(body.message).toContain('displayName');
  });
});

describe('signing out', () => {
  it('revokes the token', async () => {
    await rider.request.delete('/v1/auth/sessions/current').expect(204);
    await rider.request.get('/v1/me').expect(401);
  });

  it("keeps the account's other sessions", async () => {
    const { token } = (await signIn(await receiveCode())).body;
    await server.request.delete('/v1/auth/sessions/current').auth(token, { type: 'bearer' });
    await rider.request.get('/v1/me').expect(200);
  });
});

describe('the scheduled cleanup', () => {
  const runCleanup = (time: Date) => server.app.get(AuthCleanupJob).deleteExpiredRecords(time);

  it('keeps a usable code', async () => {
    const code = await receiveCode();
    await runCleanup(new Date());
    await signIn(code).expect(201);
  });

  it('deletes codes after an hour', async () => {
    await receiveCode();
    await runCleanup(addHours(new Date(), 1));
    expect(await server.database.query('TABLE sign_in_codes')).toEqual([]);
  });

  it.each([
    [364, 200],
    [366, 401],
  ])('leaves a session of %i days answering %i', async (dayCount, status) => {
    await runCleanup(addDays(new Date(), dayCount));
    await rider.request.get('/v1/me').expect(status);
  });
});
