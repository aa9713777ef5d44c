import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../test/test-server.ts';

const server = setUpTestServer({ environment: { REQUESTS_PER_CLIENT_PER_MINUTE: '2' } });

describe('error responses', () => {
  it('describe an unknown route', async () => {
    const response = await server.request.get('/v1/unknown');

    expect(response.body).toMatchObject({ statusCode: 404, code: 'NOT_FOUND' });
  });

  it('describe malformed JSON', async () => {
    const response = await server.request.post('/v1/routes').type('json').send('{');

    expect(response.body).toMatchObject({ statusCode: 400, code: 'BAD_REQUEST' });
  });

  it('describe an oversized body', async () => {
    const response = await server.request.post('/v1/routes').send({ mode: 'x'.repeat(200_000) });

    expect(response.body).toMatchObject({ statusCode: 413, code: 'PAYLOAD_TOO_LARGE' });
  });
});

describe('request bodies', () => {
  it('are refused with thousands of properties in one object', async () => {
    const extra = Object.fromEntries(range(5000).map((index) => [`key${index}`, 0]));

    const response = await server.request
      .post('/v1/auth/codes')
      .send({ email: 'rider@example.com', extra });

    expect(response.body.message).toBe('An object has more than 100 properties');
  });
});

describe('a rider’s own data', () => {
  it('may not be stored by an HTTP cache', async () => {
    const response = await (await server.createRider()).request.get('/v1/me');

    expect(response.headers['cache-control']).toBe('no-store');
  });
});

describe('throttling', () => {
  const requestAs = (clientId) => server.request.get('/health').set('X-Client-Id', clientId);

  it('refuses a client above its limit', async () => {
    await requestAs('first');
    await requestAs('first');

    expect((await requestAs('first')).body.code).toBe('TOO_MANY_REQUESTS');
  });

  it('counts the clients of one IP address separately', async () => {
    await Promise.all([requestAs('second'), requestAs('second'), requestAs('second')]);

    expect((await requestAs('third')).status).toBe(200);
  });
});
