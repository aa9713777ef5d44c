import { randomUUID } from 'expo-crypto';
import createClient, { type Client } from 'openapi-fetch';

import type { AppServices } from '../services/app-services.ts';
import { runWithTimeout } from '../utils/run-with-timeout.ts';
import { ApiError, NetworkError } from './api-errors.ts';
import type { components, paths } from './schema';

export const REQUEST_TIMEOUT_MS = 10_000;

export type Schemas = components['schemas'];

/** A call rejects with `ApiError` or `NetworkError`. */
export type ApiClient = Client<paths>;

interface Credentials {
  getToken: () => string | undefined;
  onTokenRejected: (token: string) => void;
}

export function createApiClient(
  services: Pick<AppServices, 'apiBaseUrl' | 'fetch'>,
  credentials: Credentials,
): ApiClient {
  return createClient<paths>({
    baseUrl: services.apiBaseUrl,
    // Random for each launch. It separates the rate limits of guests who share an IP address.
    headers: { 'X-Client-Id': randomUUID() },
    fetch: async (request) => {
      const token = credentials.getToken();
      if (token) request.headers.set('Authorization', `Bearer ${token}`);

      const response = await fetchWithTimeout(services.fetch, request);
      if (response.ok) return response;

      if (token && response.status === 401) credentials.onTokenRejected(token);
      throw await readApiError(response);
    },
  });
}

/** Returns the body of a call, which is defined because a failed call rejects. */
export async function readData<T>(call: Promise<{ data?: T }>): Promise<T> {
  return (await call).data as T;
}

/** The timeout covers the body too, so the returned response is fully buffered. */
async function fetchWithTimeout(fetch: AppServices['fetch'], request: Request): Promise<Response> {
  const limits = { signal: request.signal, timeoutMs: REQUEST_TIMEOUT_MS };
  try {
    return await runWithTimeout(limits, async (signal) => {
      const response = await fetch(request.url, {
        method: request.method,
        headers: Object.fromEntries(request.headers),
        body: (await request.text()) || undefined,
        signal,
      });
      return bufferResponse(response);
    });
  } catch (cause) {
    throw new NetworkError(`The ${request.method} request received no full response`, { cause });
  }
}

async function bufferResponse(response: Response): Promise<Response> {
  const { status, headers } = response;
  const text = await response.text();
  // Throws on a truncated body, which is all that Android reports of a connection lost midway.
  if (hasJsonBody(response)) JSON.parse(text);
  return new Response(text || null, { status, headers });
}

function hasJsonBody({ status, headers }: Response): boolean {
  return status !== 204 && (headers.get('Content-Type') ?? '').includes('json');
}

async function readApiError(response: Response): Promise<ApiError> {
  // A proxy in front of the server answers with HTML or text.
  const body: Partial<Schemas['ErrorDto']> = hasJsonBody(response) ? await response.json() : {};
  return new ApiError(
    response.status,
    body.code ?? (response.status === 429 ? 'TOO_MANY_REQUESTS' : 'UNKNOWN'),
    body.message ?? `HTTP status ${response.status}`,
    Number(response.headers.get('Retry-After')) || undefined,
  );
}
