import { once } from 'node:events';
import { createServer, type AddressInfo, type Socket } from 'node:net';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../test/test-server.ts';

const silentSmtpServer = createServer();
beforeAll(() => once(silentSmtpServer.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => silentSmtpServer.close());

const server = setUpTestServer({
  environment: () => ({
    SMTP_URL: `smtp://127.0.0.1:${(silentSmtpServer.address() as AddressInfo).port}`,
    DATABASE_POOL_SIZE: '1',
    SIGN_IN_CODES_PER_ADDRESS_PER_HOUR: '1',
  }),
});

/** Requests a code, lets `handleSocket` play the SMTP server, and returns the error code. */
async function requestCode(handleSocket: (socket: Socket) => unknown) {
  const [{ body }] = await Promise.all([
    server.request.post('/v1/auth/codes').send({ email: 'rider@example.com' }),
    once(silentSmtpServer, 'connection').then(([socket]) => handleSocket(socket)),
  ]);
  return body.code;
}

const refuseConnection = (socket: Socket) => socket.end('421 Unavailable\r\n');

describe('a failing SMTP server', () => {
  it('does not use up the code limit', async () => {
    await requestCode(refuseConnection);
    expect(await requestCode(refuseConnection)).toBe('MAIL_UNAVAILABLE');
  });

  it('times out when it stalls', async () => {
    expect(await requestCode((socket) => socket.resume())).toBe('MAIL_UNAVAILABLE');
  });

  it('holds no database connection while it stalls', async () => {
    await requestCode(async (socket) => {
      await server.request.get('/health').expect(200);
      refuseConnection(socket);
    });
  });
});
