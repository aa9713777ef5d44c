import type { paths } from '../../src/api/schema';

type Method = 'get' | 'put' | 'post' | 'patch' | 'delete';

type JsonContent<T> = T extends { content: { 'application/json': infer Body } } ? Body : void;

type SuccessBody<Operation> = Operation extends { responses: infer Responses }
  ? JsonContent<Responses[keyof Responses & (200 | 201 | 202 | 204)]>
  : never;

interface RouteRequest<Operation> {
  body: Operation extends { requestBody: infer Body } ? JsonContent<Body> : undefined;
  params: Record<string, string>;
  query: URLSearchParams;
  headers: Headers;
  signal?: AbortSignal | null;
  token?: string;
}

type RouteResult<Operation> = SuccessBody<Operation> | Response;

type Handler<Operation> = (
  request: RouteRequest<Operation>,
) => RouteResult<Operation> | Promise<RouteResult<Operation>>;

/** Throw it from a handler to answer with the API's error body. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
  ) {
    super(code);
  }
}

/** Dispatches `fetch` calls to handlers that are typed from the generated API schema. */
export class RequestRouter {
  readonly requests: { method: string; path: string; body: unknown }[] = [];
  private readonly routes: {
    method: Method;
    pattern: RegExp;
    handler: (request: never) => unknown;
  }[] = [];

  /** A later handler replaces an earlier one, so a test can override a route. */
  handle<Path extends keyof paths, M extends Method>(
    method: M,
    path: Path,
    handler: Handler<paths[Path][M]>,
  ): void {
    const pattern = new RegExp(`^${path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
    this.routes.unshift({ method, pattern, handler });
  }

  refuse(method: Method, path: keyof paths, statusCode: number, code: string): void {
    this.handle(method, path, () => Promise.reject(new Refusal(statusCode, code)));
  }

  fetch(url: string, init: RequestInit = {}): Promise<Response> {
    return new Promise((resolve, reject) => {
      init.signal?.addEventListener('abort', () => reject(new Error('The request was aborted')));
      this.dispatchRequest(new URL(url), init).catch(createErrorResponse).then(resolve, reject);
    });
  }

  private async dispatchRequest(
    { pathname, searchParams }: URL,
    init: RequestInit,
  ): Promise<Response> {
    const method = (init.method ?? 'get').toLowerCase();
    const body: unknown = typeof init.body === 'string' ? JSON.parse(init.body) : undefined;
    this.requests.push({ method, path: pathname, body });

    const route = this.routes.find((item) => item.method === method && item.pattern.test(pathname));
    if (!route) throw new Refusal(404, 'NOT_FOUND');

    const headers = new Headers(init.headers);
    const result = await route.handler({
      body,
      headers,
      params: { ...route.pattern.exec(pathname)?.groups },
      query: searchParams,
      signal: init.signal,
      token: headers.get('Authorization')?.replace('Bearer ', ''),
    } as never);
    if (result instanceof Response) return result;
    return result === undefined ? new Response(null, { status: 204 }) : Response.json(result);
  }
}

function createErrorResponse(error: unknown): Response {
  if (!(error instanceof Refusal)) throw error;
  const { statusCode, code, message } = error;
  return Response.json({ statusCode, code, message }, { status: statusCode });
}
