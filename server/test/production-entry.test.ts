import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import supertest from 'supertest';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createDatabase } from '../dev/development-database.ts';
import { MailServer } from '../dev/mail/mail-server.ts';
import { SAMPLE_ACCOUNTS } from '../dev/seed/sample-accounts.ts';
import { buildServer, runCommand, startServerProcess } from './server-process.ts';
import { createTestDatabaseUrl, dropTestDatabase } from './test-database.ts';

const mailServer = new MailServer();
const environment = { DATABASE_URL: createTestDatabaseUrl() };

beforeAll(async () => {
  await buildServer();
  await createDatabase(environment.DATABASE_URL);
  await runCommand(process.execPath, ['dist/server/src/cli/migrate.js'], { env: environment });
  environment.SMTP_URL = await mailServer.start();
}, 300_000);

afterAll(async () => {
  await mailServer.close();
  await dropTestDatabase(environment.DATABASE_URL);
});

describe('the build', () => {
  it('holds nothing from dev/ or test/', async () => {
    expect(await readdir('dist/server')).toEqual(['src']);
  });

  it('refuses to start without TLS or a trusted proxy', async () => {
    await expect(startServerProcess(environment)).rejects.toThrow('TLS_CERT_FILE: is required');
  });
});

describe('the production entry with TLS', () => {
  let server, request;

  beforeAll(async () => {
    const directory = await mkdtemp(join(tmpdir(), 'calmlane-'));
    const files = { TLS_CERT_FILE: join(directory, 'cert'), TLS_KEY_FILE: join(directory, 'key') };
    await runCommand('openssl', [
      ...'req -x509 -newkey rsa:2048 -nodes -subj /CN=calmlane'.split(' '),
      ...['-addext', 'subjectAltName=IP:127.0.0.1'],
      ...['-out', files.TLS_CERT_FILE, '-keyout', files.TLS_KEY_FILE],
    ]);
    server = await startServerProcess({ ...environment, ...files });
    request = supertest.agent(server.url).ca(await readFile(files.TLS_CERT_FILE));
    await rm(directory, { recursive: true });
  });

  afterAll(() => server.stop());

  async function requestCode(email) {
    await request.post('/v1/auth/codes').send({ email });
    return /\d{6}/.exec(mailServer.findLatestMessage(email).text)[0];
  }

  async function createAccount(email) {
    const code = await requestCode(email);
    const { body } = await request
      .post('/v1/auth/accounts')
      .send({ email, code, displayName: 'Test Rider' });
    return body.token;
  }

  it('creates an account with a code sent over SMTP', async () => {
    const token = await createAccount('new@example.com');

    const response = await request.get('/v1/me').auth(token, { type: 'bearer' });

    expect(response.body.email).toBe('new@example.com');
  });

  it('logs no address or token', async () => {
    const token = await createAccount('private@example.com');

    expect(server.getOutput()).not.toMatch(new RegExp(`private@|${token}`));
  });

  it.each([
    ['get', '/dev/mail'],
    ['post', '/dev/purchases'],
  ])('has no route %s %s', async (method, path) => {
    const response = await request[method](path);

    expect(response.body.message).toBe(`Cannot ${method.toUpperCase()} ${path}`);
  });

  it.each(Object.values(SAMPLE_ACCOUNTS))('has no account for $email', async ({ email }) => {
    const code = await requestCode(email);

    const response = await request.post('/v1/auth/sessions').send({ email, code });

    expect(response.body.code).toBe('ACCOUNT_NOT_FOUND');
  });
});

describe('the production entry behind a proxy', () => {
  const headers = { 'X-Forwarded-Proto': 'https' };
  const startBehindProxy = () =>
    startServerProcess({ ...environment, TRUSTED_PROXIES: 'loopback' });
  let server;

  beforeAll(async () => {
    server = await startBehindProxy();
  });

  afterAll(() => server.stop());

  it('refuses a request that reached the proxy without TLS', async () => {
    const response = await supertest(server.url).get('/v1/regions');

    expect(response.body.code).toBe('HTTPS_REQUIRED');
  });

  it('serves a request that reached the proxy with TLS', async () => {
    const response = await supertest(server.url).get('/v1/regions').set(headers);

    expect(response.body).toEqual({ items: [] });
  });

  it('ends an open event stream on SIGTERM', async () => {
    const instance = await startBehindProxy();
    const streamUrl = `${instance.url}/v1/hazards/events?bbox=24,60,24.1,60.1`;
    const [response] = await once(get(streamUrl, { headers }), 'response');

    await Promise.all([text(response), instance.stop('SIGTERM')]);

    expect(response.complete).toBe(true);
  });
});
