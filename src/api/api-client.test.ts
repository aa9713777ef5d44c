import { createApiClient, readData, REQUEST_TIMEOUT_MS } from './api-client.ts';
import { NetworkError } from './api-errors.ts';

function createClient(fetch) {
  const onTokenRejected = jest.fn();
  const api = createApiClient(
    { apiBaseUrl: 'https://api.test', fetch },
    { getToken: () => 'token', onTokenRejected },
  );
  return { api, onTokenRejected };
}

const respondWith = (status, body) => jest.fn(async () => Response.json(body, { status }));

afterEach(() => jest.useRealTimers());

describe('API client', () => {
  it('returns the body of a successful response', async () => {
    const { api } = createClient(respondWith(200, { status: 'ok' }));

    expect(await readData(api.GET('/health'))).toEqual({ status: 'ok' });
  });

  it('sends the session token as a bearer header', async () => {
    const fetch = respondWith(200, {});

    await createClient(fetch).api.GET('/v1/me');

    expect(fetch.mock.calls[0][1].headers.authorization).toBe('Bearer token');
  });

  it('rejects with the code of a refusal', async () => {
    const { api } = createClient(respondWith(403, { code: 'PLUS_REQUIRED', message: 'refused' }));

    await expect(api.GET('/v1/me')).rejects.toMatchObject({ status: 403, code: 'PLUS_REQUIRED' });
  });

  it('reports the token that a 401 rejected', async () => {
    const { api, onTokenRejected } = createClient(respondWith(401, {}));

    await expect(api.GET('/v1/me')).rejects.toThrow();

    expect(onTokenRejected).toHaveBeenCalledWith('token');
  });

  it('keeps the token after a network failure', async () => {
    const { api, onTokenRejected } = createClient(() => Promise.reject(new TypeError('offline')));

    await expect(api.GET('/v1/me')).rejects.toThrow(NetworkError);

    expect(onTokenRejected).not.toHaveBeenCalled();
  });

  it.each(['{"status":', ''])('treats the truncated body %j as a network failure', async (body) => {
    const headers = { 'Content-Type': 'application/json' };
    const { api } = createClient(async () => new Response(body, { headers }));

    await expect(api.GET('/health')).rejects.toThrow(NetworkError);
  });

  it('sends no request whose signal is already aborted', async () => {
    const fetch = respondWith(200, {});

    const call = createClient(fetch).api.GET('/health', { signal: AbortSignal.abort() });

    await expect(call).rejects.toThrow(NetworkError);
    expect(fetch).not.toHaveBeenCalled();
  });

  it('aborts a request at the timeout', async () => {
    jest.useFakeTimers();
    const { api } = createClient(
      (_url, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );

    const outcome = api.GET('/v1/me').catch((error) => error);
    await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

    expect(await outcome).toBeInstanceOf(NetworkError);
  });
});
